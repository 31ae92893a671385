import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListCard } from '@/components/molecules/ListRow';
import { WrongTimeChip } from '@/components/molecules/WrongTimeChip';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import { formatDose, formatGivenBy } from '@/presenters/medicinesText';
import type { DoseLog } from '@/schemas/medicine';

interface DoseLogCardProps {
  dose: DoseLog;
  now: Date;
  /** Omits "during a reaction", which a diary entry implies. */
  isInDiary?: boolean;
}

export function DoseLogCard({ dose, now, isInDiary }: DoseLogCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const { id: doseLogId, childId, givenAt, reactionId } = dose;

  return (
    <ListCard
      leading={
        dose.isAdrenaline ? (
          <IconBadge icon='medical-bag' tone='danger' />
        ) : (
          <IconBadge icon='medication-outline' />
        )
      }
      title={formatDose(dose)}
      description={joinDetails(
        formatDateTime(givenAt, now),
        formatGivenBy(dose),
        reactionId !== null && !isInDiary && t('medicines.doseLog.duringReaction')
      )}
      onPress={() => navigation.navigate('EditDoseLog', { childId, doseLogId })}
    >
      <WrongTimeChip instant={givenAt} now={now} />
    </ListCard>
  );
}
