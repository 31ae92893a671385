import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/atomic/Picture';
import { ListCard } from '@/components/molecules/ListRow';
import { useOpenTrial } from '@/hooks/trials/useOpenTrial';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecord } from '@/hooks/useRecords';
import { formatSourceTitle } from '@/presenters/diaryText';
import type { FoodTrial } from '@/schemas/foodTrial';
import type { OitPlan } from '@/schemas/oit';
import type { ReactionSource } from '@/schemas/reaction';

/** Opens the trial, ladder or OIT plan in which a reaction was recorded, unless it was deleted. */
export function SourceLink({ source }: { source: ReactionSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTrial = useOpenTrial();
  const { formatDate } = useDateFormatter();
  const isOit = source.recordType === 'oitDose';
  const { data: parent } = useRecord(isOit ? 'oitPlan' : 'foodTrial', source.parentId);

  function openParent(record: FoodTrial | OitPlan): void {
    if (record.recordType === 'oitPlan') {
      navigation.navigate('OitPlan', { childId: record.childId, planId: record.id });
    } else {
      openTrial(record);
    }
  }

  return (
    parent && (
      <ListCard
        leading={<Picture name={isOit ? 'oit' : 'trials'} backdrop='sky' />}
        title={formatSourceTitle(parent)}
        description={t('diary.link.recordedOn', { date: formatDate(source.details.occurredAt) })}
        onPress={() => openParent(parent)}
      />
    )
  );
}
