import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { ListCard } from '@/components/molecules/ListRow';
import { QueryView } from '@/components/molecules/QueryView';
import { Section } from '@/components/molecules/Section';
import { UsedDeviceQuestion } from '@/components/organisms/emergency/UsedDeviceQuestion';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { DoseLogFormValues } from '@/schemas/forms/doseLogForm';
import type { DoseLog } from '@/schemas/medicine';
import { joinDetails } from '@/translations/formatters';

interface DoseCardProps {
  dose: DoseLog | DoseLogFormValues;
  onPress: () => void;
}

function DoseCard({ dose, onPress }: DoseCardProps): ReactNode {
  const time = useDateFormatter().formatDateTime(dose.givenAt, useNow());
  return (
    <ListCard
      title={dose.drug}
      description={joinDetails(dose.amount, time)}
      leading={
        dose.isAdrenaline ? (
          <IconBadge icon='medical-bag' tone='danger' />
        ) : (
          <IconBadge icon='pill' tone='neutral' />
        )
      }
      onPress={onPress}
    />
  );
}

interface ReactionIds {
  childId: string;
  reactionId: string;
}

/** Lists the entry's dose log records themselves, so the diary and the dose log cannot disagree. */
export function StoredDoses({
  childId,
  reactionId,
  emptyText,
}: ReactionIds & { emptyText?: string }): ReactNode {
  const navigation = useNavigation();
  const result = useRecords({ recordType: 'doseLog', childId, fieldValues: { reactionId } });
  if (result.data?.length === 0 && !result.isError) {
    return emptyText ? <AppText>{emptyText}</AppText> : null;
  }

  return (
    <QueryView result={result}>
      {doses =>
        doses.map(dose => (
          <Fragment key={dose.id}>
            <DoseCard
              dose={dose}
              onPress={() => navigation.navigate('EditDoseLog', { childId, doseLogId: dose.id })}
            />
            <UsedDeviceQuestion dose={dose} />
          </Fragment>
        ))
      }
    </QueryView>
  );
}

interface ReactionDoseEditorProps extends ReactionIds {
  doseDrafts: DoseLogFormValues[];
  onOpenDraft: (draftIndex: number) => void;
}

export function ReactionDoseEditor({
  doseDrafts,
  onOpenDraft,
  ...reactionIds
}: ReactionDoseEditorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('diary.doses.title')} description={t('diary.doses.hint')}>
      <StoredDoses {...reactionIds} />
      {doseDrafts.map((draft, index) => (
        <DoseCard key={index} dose={draft} onPress={() => onOpenDraft(index)} />
      ))}
      <ActionButton
        variant='tonal'
        icon='plus'
        label={t('diary.doses.add')}
        onPress={() => onOpenDraft(doseDrafts.length)}
      />
    </Section>
  );
}
