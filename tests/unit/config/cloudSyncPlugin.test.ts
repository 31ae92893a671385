import { execFileSync } from 'node:child_process';

function readIosConfig(settings: Record<string, string>) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_NO_DOTENV: '1', ...settings } }
  );
  return JSON.parse(output)._internal.modResults.ios;
}

test('adds the iCloud container entitlement for the app id', () => {
  const { entitlements } = readIosConfig({ PIPKIN_APP_ID: 'org.example.app' });

  expect(entitlements).toMatchObject({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': ['iCloud.org.example.app'],
  });
});

test('adds no iCloud entitlement when iCloud is disabled', () => {
  const { entitlements } = readIosConfig({ EXPO_PUBLIC_DISABLE_ICLOUD: 'true' });

  expect(JSON.stringify(entitlements)).not.toMatch(/icloud/i);
});

test('registers the reversed Google client id as a URL scheme', () => {
  const { infoPlist } = readIosConfig({
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
  });

  expect(infoPlist.CFBundleURLTypes).toContainEqual({
    CFBundleURLSchemes: ['com.googleusercontent.apps.12-ab'],
  });
});
