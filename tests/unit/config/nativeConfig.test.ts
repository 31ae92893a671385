import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8' }
  )
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

describe('iOS', () => {
  test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'sets a usage description for %s',
    key => {
      expect(infoPlist[key]).toMatch(/^Pipkin uses/);
    }
  );

  test('declares no microphone use', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('has no push entitlement', () => {
    expect(entitlements).not.toHaveProperty('aps-environment');
  });

  test('registers the icon font', () => {
    expect(infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
  });
});

describe('Android', () => {
  test.each([
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s', name => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });

  test('removes the ML Kit telemetry backend', () => {
    const metadata = application.service.flatMap(service => service['meta-data'] ?? []);

    expect(metadata).toContainEqual({
      $: { 'android:name': expect.stringContaining('CctBackendFactory'), 'tools:node': 'remove' },
    });
  });

  test('has no Firebase project for the linked messaging library to register with', () => {
    expect(config.android).not.toHaveProperty('googleServicesFile');
  });

  test('disables Auto Backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('disables predictive back', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });
});
