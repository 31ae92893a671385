import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { EmptyState } from '@/components/molecules/EmptyState';
import { LoadingState } from '@/components/molecules/QueryView';
import { useScanLookup } from '@/hooks/scanner/useScanLookup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatProductName } from '@/presenters/scannerText';
import type { Scan } from '@/schemas/scan';
import { layout } from '@/styles/layout';

import { VERDICT_STYLES } from './verdictStyles';

interface UncheckedScanStateProps {
  scan: Scan;
  childName: string;
}

/** The body of a result that has no label to check. */
export function UncheckedScanState({ scan, childName }: UncheckedScanStateProps): ReactNode {
  const { t } = useTranslation();
  const { state, retryLookup } = useScanLookup(scan);
  const verdict = scan.status === 'unresolved' ? 'notFound' : 'pending';
  // No lookup remains after a parent has rejected the database's product.
  const isRejected = state === null;
  const title = t(`scanner.verdicts.${verdict}`);
  useAnnouncement(state === 'active' ? null : title);

  return (
    <>
      {state === 'active' ? (
        <LoadingState label={t('scanner.lookup.active', { name: childName })} />
      ) : (
        <EmptyState
          picture={<IconBadge {...VERDICT_STYLES[verdict]} size={96} />}
          title={title}
          description={t(`scanner.lookup.${isRejected ? 'rejected' : verdict}`, {
            name: childName,
          })}
          action={
            isRejected
              ? undefined
              : {
                  variant: 'text',
                  icon: 'refresh',
                  label: t('scanner.lookup.retry'),
                  onPress: retryLookup,
                }
          }
        />
      )}
      <Caption style={layout.centeredText}>{formatProductName(scan)}</Caption>
    </>
  );
}
