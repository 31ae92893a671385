import { useEffect } from 'react';

import { buildDelete } from '@/domain/records/recordChanges';
import { writeRecords } from '@/store/recordThunks';
import { scanHidden, scanShown } from '@/store/scanner/scannerSlice';

import { useAppDispatch } from '../useAppStore';
import { useRecords } from '../useRecords';
import { useServices } from '../useServices';
import { useIsScreenVisible } from './useIsScreenVisible';

type AlertType = 'scanAlert' | 'productAlert';

/** Further alerts appear as these are opened. */
const MAX_BANNER_COUNT = 5;

/** Returns the ids of the scans or products that own the newest alerts of `recordType`. */
export function useAlertOwnerIds(recordType: AlertType): string[] {
  const alerts =
    useRecords({ recordType, order: 'descending', limit: MAX_BANNER_COUNT }).data ?? [];
  // Two devices can each create an alert for the same owner.
  return [...new Set(alerts.flatMap(alert => alert.parentId ?? []))];
}

/** While the screen is visible, deletes the alerts of the record with `ownerId`. */
export function useAlertDismissal(recordType: AlertType, ownerId: string): void {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const alerts = useRecords({ recordType, parentId: ownerId }).data;

  useEffect(() => {
    if (isScreenVisible && alerts?.length) {
      dispatch(writeRecords(alerts.map(alert => buildDelete(alert.id)))).catch((error: unknown) =>
        logger.logError('useAlertDismissal', error)
      );
    }
  }, [alerts, dispatch, isScreenVisible, logger]);
}

/** While the screen is visible, deletes the alerts of the scan with `scanId` and prevents new ones. */
export function useScanAlertDismissal(scanId: string): void {
  const dispatch = useAppDispatch();
  const isScreenVisible = useIsScreenVisible();
  useAlertDismissal('scanAlert', scanId);

  useEffect(() => {
    if (!isScreenVisible) {
      return undefined;
    }
    dispatch(scanShown(scanId));
    return () => void dispatch(scanHidden(scanId));
  }, [dispatch, isScreenVisible, scanId]);
}
