import { useTranslation } from 'react-i18next';

import type { Scan } from '@/schemas/scan';
import { lookUpBarcode } from '@/store/scanner/lookupThunks';

import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useAsyncAction } from '../useAsyncAction';
import { useShowSnackbar } from '../useSnackbar';

interface ScanLookup {
  /** Null when the lookup has found the product or the scan has no barcode. */
  state: 'active' | 'pending' | 'unresolved' | null;
  retryLookup: () => void;
}

export function useScanLookup({ barcode, isUpcE, lookupStatus }: Scan): ScanLookup {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const isActive = useAppSelector(
    state => barcode !== null && state.scanner.activeBarcodes.includes(barcode)
  );

  const { run: retryLookup } = useAsyncAction('retryLookup', async () => {
    const status = barcode && (await dispatch(lookUpBarcode({ barcode, isUpcE })));
    if (status === 'notFound' || status === 'unavailable') {
      showSnackbar({ text: t(`scanner.lookup.retryFailed.${status}`) });
    }
  });

  if (lookupStatus === null || lookupStatus === 'resolved') {
    return { state: null, retryLookup };
  }
  return { state: isActive ? 'active' : lookupStatus, retryLookup };
}
