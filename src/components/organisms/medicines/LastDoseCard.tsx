import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { QueryView } from '@/components/molecules/QueryView';
import { StatusCard } from '@/components/molecules/StatusCard';
import { RECENT_DOSE_LIMIT } from '@/database/queries/recentDoses';
import { findLastDoses, type DrugReference } from '@/domain/medicines/doses';
import { useRecentDoses } from '@/hooks/medicines/useRecentDoses';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/presenters/formatters';
import { formatDose, formatGivenBy } from '@/presenters/medicinesText';
import type { DoseLog } from '@/schemas/medicine';

interface LastDoseSummaryProps {
  drugReference: DrugReference;
  recentDoses: DoseLog[];
}

function LastDoseSummary({ drugReference, recentDoses }: LastDoseSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatRelativeTime } = useDateFormatter();
  const now = useNow();
  const { lastDose, otherDoses, futureDoses } = findLastDoses(recentDoses, drugReference, now);
  const formatDoseLine = (dose: DoseLog): string =>
    joinDetails(formatDose(dose), formatDateTime(dose.givenAt, now), formatGivenBy(dose));

  function formatTitle(): string {
    if (lastDose) {
      const relativeTime = formatRelativeTime(lastDose.givenAt, now);
      return t('medicines.doseLog.lastDose', { relativeTime });
    }
    const doseAtLimit = recentDoses[RECENT_DOSE_LIMIT - 1];
    return doseAtLimit
      ? t('medicines.doseLog.noDoseSince', { date: formatDate(doseAtLimit.givenAt) })
      : t('medicines.doseLog.noDose');
  }

  // Before a drug is chosen, "No dose recorded" would read as a statement about every drug.
  const hasDrug = drugReference.drug.trim() !== '' || lastDose !== undefined;
  if (!hasDrug && otherDoses.length + futureDoses.length === 0) {
    return null;
  }
  return (
    <StatusCard
      tone='info'
      icon='history'
      title={hasDrug ? formatTitle() : undefined}
      description={lastDose && formatDoseLine(lastDose)}
    >
      {otherDoses.length > 0 && (
        <View>
          <AppText variant='labelLarge'>{t('medicines.doseLog.otherDoses')}</AppText>
          {otherDoses.map(dose => (
            <Caption key={dose.id}>{formatDoseLine(dose)}</Caption>
          ))}
        </View>
      )}
      {futureDoses.map(dose => (
        <Caption key={dose.id}>{joinDetails(t('common.wrongTime'), formatDoseLine(dose))}</Caption>
      ))}
      <Caption variant='bodySmall'>{t('medicines.doseLog.syncHint')}</Caption>
    </StatusCard>
  );
}

interface LastDoseCardProps {
  childId: string;
  drugReference: DrugReference;
}

export function LastDoseCard({ childId, drugReference }: LastDoseCardProps): ReactNode {
  const { t } = useTranslation();
  const result = useRecentDoses(childId);
  return (
    <>
      {result.data && (
        <PartialResultNotice title={t('medicines.doseLog.loadFailed')} result={result} />
      )}
      <QueryView result={result}>
        {recentDoses => <LastDoseSummary drugReference={drugReference} recentDoses={recentDoses} />}
      </QueryView>
    </>
  );
}
