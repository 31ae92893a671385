import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';

import withoutShareReplay from '../../../plugins/withoutShareReplay';

const TEMPLATE_PATH = join(dirname(require.resolve('expo/package.json')), 'template.tgz');
const ACTIVITY_PATH = 'package/android/app/src/main/java/com/helloworld/MainActivity.kt';

const templateSource = execFileSync('tar', ['-xzOf', TEMPLATE_PATH, ACTIVITY_PATH]).toString();

async function applyPlugin(contents: string) {
  const { mods } = withoutShareReplay({ name: 'Pipkin', slug: 'pipkin' });
  const config = await mods.android.mainActivity({ modRequest: {}, modResults: { contents } });
  return config.modResults.contents;
}

test.each([
  ['from Recents', 'FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY'],
  ['after process death', 'savedInstanceState != null'],
])('resets a share intent that is redelivered %s before Expo reads it', async (_, condition) => {
  expect(await applyPlugin(templateSource)).toMatch(
    new RegExp(`fun onCreate.+${condition}.+action = \\S+ACTION_MAIN.+super\\.onCreate`, 's')
  );
});

test('is idempotent', async () => {
  const source = await applyPlugin(templateSource);

  expect(await applyPlugin(source)).toBe(source);
});

test('fails the prebuild when MainActivity has no onCreate', async () => {
  await expect(applyPlugin('class MainActivity : ReactActivity()')).rejects.toThrow('onCreate');
});
