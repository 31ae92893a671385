import plist from '@expo/plist';

import { createProjectCopy } from './projectCopy';

const EXTENSION_NAME = 'expo-sharing-extension';

const project = createProjectCopy('ios');

const readPlist = (filePath: string) => plist.parse(project.readText(filePath));
const readInfoPlist = (target = 'Pipkin') => readPlist(`${target}/Info.plist`);
const readEntitlements = (target = 'Pipkin') => readPlist(`${target}/${target}.entitlements`);

describe('with iCloud', () => {
  beforeAll(() =>
    project.runPrebuild({ version: '2.10.3', settings: { PIPKIN_APP_ID: 'org.example.app' } })
  );

  test('derives the build number from the package version', () => {
    expect(readInfoPlist()).toMatchObject({
      CFBundleShortVersionString: '2.10.3',
      CFBundleVersion: '2010003',
    });
  });

  test('has usage descriptions for only the expected permissions', () => {
    const entries = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith('UsageDescription')
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Pipkin opens/),
      NSCalendarsUsageDescription: expect.stringMatching(/^Pipkin opens/),
      NSCameraUsageDescription: expect.stringMatching(/^Pipkin uses/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pipkin uses/),
      // A build phase of expo-dev-launcher removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Dev Launcher'),
    });
  });

  test('allows no cleartext connection to the internet', () => {
    expect(readInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('registers the icon font', () => {
    expect(readInfoPlist().UIAppFonts).toContain('MaterialDesignIcons.ttf');
  });

  test('has only the iCloud, app group and time-sensitive entitlements', () => {
    expect(readEntitlements()).toEqual({
      'com.apple.developer.icloud-container-identifiers': ['iCloud.org.example.app'],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.org.example.app'],
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.org.example.app'],
    });
  });

  test('the share extension has the name of the app', () => {
    expect(readInfoPlist(EXTENSION_NAME).CFBundleDisplayName).toBe('Pipkin');
  });

  test('the share extension accepts text or one link', () => {
    const { NSExtensionAttributes } = readInfoPlist(EXTENSION_NAME).NSExtension;

    expect(NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  test('the share extension has only the app group entitlement', () => {
    expect(readEntitlements(EXTENSION_NAME)).toEqual({
      'com.apple.security.application-groups': ['group.org.example.app'],
    });
  });

  test('the share extension has the version and build number of the app', () => {
    const configurations = project
      .readText('Pipkin.xcodeproj/project.pbxproj')
      .split('isa = XCBuildConfiguration;')
      .filter(text => text.includes(`INFOPLIST_FILE = "${EXTENSION_NAME}/Info.plist"`));
    const expectedSettings = expect.stringMatching(
      /CURRENT_PROJECT_VERSION = "?2010003"?;.*MARKETING_VERSION = "?2\.10\.3"?;/s
    );

    expect(configurations).toEqual([expectedSettings, expectedSettings]);
  });
});

describe('with Google Drive instead of iCloud', () => {
  beforeAll(() =>
    project.runPrebuild({
      settings: {
        EXPO_PUBLIC_DISABLE_ICLOUD: 'true',
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
      },
    })
  );

  test('has no iCloud entitlement', () => {
    expect(Object.keys(readEntitlements()).sort()).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  test('registers the reversed Google client id as a URL scheme', () => {
    expect(readInfoPlist().CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: ['com.googleusercontent.apps.12-ab'],
    });
  });
});
