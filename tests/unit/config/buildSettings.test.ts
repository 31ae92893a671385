import { spawnSync } from 'node:child_process';
import path from 'node:path';

const VALID_SETTINGS = {
  EXPO_PUBLIC_PRODUCT_LOOKUP_URL: 'https://products.example.test',
  EXPO_PUBLIC_CONTACT_EMAIL: 'team@example.test',
};

function checkBuildSettings(settings: Record<string, string>) {
  // The working directory has no .env file.
  return spawnSync(process.execPath, [path.resolve('scripts/checkBuildSettings.js')], {
    cwd: __dirname,
    env: settings,
    encoding: 'utf8',
  });
}

test('accepts valid settings', () => {
  expect(checkBuildSettings(VALID_SETTINGS).status).toBe(0);
});

test.each(Object.keys(VALID_SETTINGS))('exits with status 1 when %s is not set', name => {
  expect(checkBuildSettings({ ...VALID_SETTINGS, [name]: '' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${name} is not set`),
  });
});
