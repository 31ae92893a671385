import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { ScanDetails } from '@/database/queries/labelQueries';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile } from '@/hooks/useFamily';
import { confirmScannedProduct } from '@/store/scanner/scanThunks';

import { VERDICT_STYLES } from './verdictStyles';

interface ConfirmProductCardProps {
  details: ScanDetails;
  onReject: () => void;
}

export function ConfirmProductCard({ details, onReject }: ConfirmProductCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scan, records } = details;
  const { name } = useChildProfile(scan.childId).child;
  const product = scan.productName ?? getCurrentLabel(records)?.productName;
  const confirmAction = useAsyncAction('confirmScannedProduct', () =>
    dispatch(confirmScannedProduct(details))
  );

  return (
    <StatusCard
      isProminent
      {...VERDICT_STYLES.unconfirmed}
      title={
        product
          ? t('scanner.identity.question', { product })
          : t('scanner.identity.unnamedQuestion')
      }
      description={t('scanner.identity.description', { name })}
    >
      <ButtonRow>
        <ActionButton
          variant='outlined'
          label={t('scanner.identity.confirm')}
          onPress={confirmAction.run}
        />
        <ActionButton variant='outlined' label={t('scanner.identity.deny')} onPress={onReject} />
      </ButtonRow>
    </StatusCard>
  );
}
