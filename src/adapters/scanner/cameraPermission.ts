import { Camera, PermissionStatus, type PermissionResponse } from 'expo-camera';

import type { CameraPermission, CameraPermissionStatus } from '@/services/scanner';

function toPermissionStatus(response: PermissionResponse): CameraPermissionStatus {
  if (response.status === PermissionStatus.DENIED) {
    return response.canAskAgain ? 'denied' : 'blocked';
  }
  return response.granted ? 'granted' : 'undetermined';
}

export function createCameraPermission(): CameraPermission {
  return {
    getStatus: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
    requestAccess: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  };
}
