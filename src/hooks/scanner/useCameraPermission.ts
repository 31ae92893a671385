import { useEffect, useState } from 'react';

import type { CameraPermissionStatus } from '@/services/scanner';

import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useIsScreenVisible } from './useIsScreenVisible';

interface CameraPermissionState {
  /** Null while it loads. */
  status: CameraPermissionStatus | null;
  /** Shows the system's dialog, or opens the system settings when the status is `blocked`. */
  requestAccess: () => void;
}

/** Reads the status whenever the screen becomes visible, such as on return from the settings. */
export function useCameraPermission(): CameraPermissionState {
  const { cameraPermission, logger, systemUi } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [status, setStatus] = useState<CameraPermissionStatus | null>(null);

  useEffect(() => {
    if (isScreenVisible) {
      cameraPermission.getStatus().then(setStatus, (error: unknown) => {
        logger.logError('cameraPermission.getStatus', error);
        setStatus('undetermined');
      });
    }
  }, [cameraPermission, logger, isScreenVisible]);

  const requestAction = useAsyncAction('requestCameraPermission', () =>
    status === 'blocked'
      ? systemUi.openAppSettings()
      : cameraPermission.requestAccess().then(setStatus)
  );
  return { status, requestAccess: requestAction.run };
}
