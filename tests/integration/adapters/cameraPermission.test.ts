import { createCameraPermission } from '@/adapters/scanner/cameraPermission';

import { installExpoModule } from './nativeModules';

const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = installExpoModule(
  'ExpoCamera',
  {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  }
);
const { getStatus, requestAccess } = createCameraPermission();

test.each([
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('the status is %s for %j', async (expectedStatus, response) => {
  getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await getStatus()).toBe(expectedStatus);
});

test('requestAccess returns the status after the prompt', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await requestAccess()).toBe('blocked');
});
