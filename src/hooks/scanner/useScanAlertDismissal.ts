import { useEffect } from 'react';

import { buildDelete } from '@/domain/records/recordChanges';
import { writeRecords } from '@/store/recordThunks';
import { scanHidden, scanShown } from '@/store/scanner/scannerSlice';

import { useAppDispatch } from '../useAppStore';
import { useRecords } from '../useRecords';
import { useServices } from '../useServices';
import { useIsScreenVisible } from './useIsScreenVisible';

/** While the screen is visible, deletes the alerts of the scan with `scanId` and prevents new ones. */
export function useScanAlertDismissal(scanId: string): void {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const alerts = useRecords({ recordType: 'scanAlert', parentId: scanId }).data;

  useEffect(() => {
    if (!isScreenVisible) {
      return undefined;
    }
    dispatch(scanShown(scanId));
    return () => void dispatch(scanHidden(scanId));
  }, [dispatch, isScreenVisible, scanId]);

  useEffect(() => {
    if (isScreenVisible && alerts?.length) {
      dispatch(writeRecords(alerts.map(alert => buildDelete(alert.id)))).catch((error: unknown) =>
        logger.logError('useScanAlertDismissal', error)
      );
    }
  }, [alerts, dispatch, isScreenVisible, logger]);
}
