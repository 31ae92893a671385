import { existsSync, globSync, readFileSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

import { createProjectCopy } from './projectCopy';

const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';
const ACTIVITY_PATH = 'app/src/main/java/app/pipkin/MainActivity.kt';
const EDITED_PATHS = [MANIFEST_PATH, ACTIVITY_PATH, 'app/build.gradle', 'app/proguard-rules.pro'];
const STORE_PASSWORD = 'test-store-password';
const OPTIONS = {
  version: '2.10.3',
  settings: {
    PIPKIN_UPLOAD_STORE_PASSWORD: STORE_PASSWORD,
    ORG_GRADLE_PROJECT_PIPKIN_UPLOAD_STORE_PASSWORD: STORE_PASSWORD,
  },
};

const project = createProjectCopy('android');
let manifest;
let application;
let buildScript;

beforeAll(async () => {
  project.runPrebuild(OPTIONS);
  const manifestPath = project.resolvePath(MANIFEST_PATH);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  [application] = manifest.application;
  buildScript = project.readText('app/build.gradle');
});

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace(/^android\.permission\./, ''))
    .sort();
}

describe('permissions', () => {
  test('requests only the expected permissions', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused permissions that libraries declare', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_CALENDAR',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CALENDAR',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('limits %s to API 32', name => {
    const permission = manifest['uses-permission'].find(({ $ }) =>
      $['android:name'].endsWith(name)
    );

    expect(permission.$['android:maxSdkVersion']).toBe('32');
  });
});

describe('application', () => {
  test('disables Auto Backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('disables predictive back', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('receives shared text', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });

    expect(activity['intent-filter']).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': 'android.intent.action.SEND' } }],
        data: [{ $: { 'android:mimeType': 'text/plain' } }],
      })
    );
  });

  test.each([
    ['from Recents', 'FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY'],
    ['after process death', 'savedInstanceState != null'],
  ])('resets a share intent that is redelivered %s before Expo reads it', (_name, condition) => {
    expect(project.readText(ACTIVITY_PATH)).toMatch(
      new RegExp(`fun onCreate.+${condition}.+action = \\S+ACTION_MAIN.+super\\.onCreate`, 's')
    );
  });

  // `openURL` needs no query. Without one, `canOpenURL` reports that a phone has no dialler.
  test('declares a tel query if and only if the source calls canOpenURL', () => {
    const isCanOpenUrlCalled = globSync('src/**/*.{ts,tsx}').some(filePath =>
      readFileSync(filePath, 'utf8').includes('canOpenURL(')
    );

    expect(JSON.stringify(manifest.queries).includes('"tel"')).toBe(isCanOpenUrlCalled);
  });

  test('has no Firebase project for the linked messaging library to register with', () => {
    expect(existsSync(project.resolvePath('app/google-services.json'))).toBe(false);
  });
});

describe('ML Kit', () => {
  test('downloads the barcode and text models at installation', () => {
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
        'android:value': 'barcode_ui,ocr',
        'tools:replace': 'android:value',
      },
    });
  });

  test('has no telemetry backend', () => {
    const metadata = application.service.flatMap(service => service['meta-data'] ?? []);

    expect(metadata).toContainEqual({
      $: { 'android:name': expect.stringContaining('CctBackendFactory'), 'tools:node': 'remove' },
    });
  });

  test('keeps the constructors of its registrars in a shrunk build', () => {
    expect(project.readText('app/proguard-rules.pro')).toMatch(
      /^-keep .*ComponentRegistrar \{ <init>\(\); \}$/m
    );
  });
});

describe('signing', () => {
  test.each(['debug', 'release'])('the %s build type has its own signing config', buildType => {
    const buildTypes = buildScript.slice(buildScript.indexOf('buildTypes {'));
    const pattern = new RegExp(`${buildType} \\{[^}]*signingConfig signingConfigs\\.(\\w+)`);

    expect(pattern.exec(buildTypes)?.[1]).toBe(buildType);
  });

  test.each([
    "storeFile = file(findProperty('PIPKIN_UPLOAD_STORE_FILE'))",
    "storePassword = findProperty('PIPKIN_UPLOAD_STORE_PASSWORD')",
    "keyAlias = findProperty('PIPKIN_UPLOAD_KEY_ALIAS')",
    "keyPassword = findProperty('PIPKIN_UPLOAD_KEY_PASSWORD')",
  ])('the release signing config sets %s', assignment => {
    expect(/signingConfigs \{\s+release \{[^}]*\}/.exec(buildScript)?.[0]).toContain(assignment);
  });

  test('the build script rejects a release task without the upload key', () => {
    expect(buildScript).toMatch(/whenReady.*:app:bundleRelease.*GradleException.*upload key/s);
  });

  test('no generated file contains the store password', () => {
    const filePaths = globSync('**/*.{gradle,properties,pro,xml,kt}', {
      cwd: project.resolvePath('.'),
    });
    expect(filePaths).toContain('gradle.properties');

    expect(
      filePaths.filter(filePath => project.readText(filePath).includes(STORE_PASSWORD))
    ).toEqual([]);
  });
});

describe('version', () => {
  test('derives versionCode from the package version', () => {
    expect(buildScript).toMatch(/versionCode 2010003\s+versionName "2\.10\.3"/);
  });

  test.each(['2.0.1000', '2.1.0-beta.1'])(
    'rejects %s, which has no unique build number',
    version => {
      expect(() => project.runPrebuild({ version, isClean: false })).toThrow(`version=${version}`);
    }
  );
});

test('a repeated prebuild leaves the edited files unchanged', () => {
  const expectedTexts = EDITED_PATHS.map(project.readText);

  project.runPrebuild({ ...OPTIONS, isClean: false });

  expect(EDITED_PATHS.map(project.readText)).toEqual(expectedTexts);
});
