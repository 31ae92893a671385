import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getEarlierDataInstant } from '@/domain/scanner/scanFields';
import { useScanLookup } from '@/hooks/scanner/useScanLookup';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Scan } from '@/schemas/scan';

/** Shown when a result is derived from an earlier scan or has no lookup response. */
export function LookupNotice({ scan }: { scan: Scan }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { state, retryLookup } = useScanLookup(scan);
  const earlierInstant = getEarlierDataInstant(scan);
  if (state === null && earlierInstant === null) {
    return null;
  }

  return (
    <StatusCard
      tone='info'
      icon={earlierInstant ? 'history' : 'information-outline'}
      title={
        earlierInstant
          ? t('scanner.lookup.earlierData', { date: formatDate(earlierInstant) })
          : t('scanner.lookup.packOnly')
      }
      description={state ? t(`scanner.lookup.notices.${state}`) : undefined}
    >
      {state && (
        <ActionButton
          variant='outlined'
          icon='refresh'
          label={t('scanner.lookup.retry')}
          isPending={state === 'active'}
          onPress={retryLookup}
        />
      )}
    </StatusCard>
  );
}
