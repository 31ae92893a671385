import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pipkin-policy-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function checkPolicy(cwd: string) {
  const commandArguments = [
    require.resolve('tsx/cli'),
    path.resolve('scripts/generatePolicy.ts'),
    '--check',
  ];
  return spawnSync(process.execPath, commandArguments, { cwd, encoding: 'utf8' });
}

test('privacy-policy.md matches the policy in the app', () => {
  expect(checkPolicy('.')).toMatchObject({ status: 0, stderr: '' });
});

test('--check exits with status 1 when privacy-policy.md differs', () => {
  writeFileSync(path.join(temporaryDirectory, 'privacy-policy.md'), '# Another policy\n');

  expect(checkPolicy(temporaryDirectory)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('npm run generate:policy'),
  });
});
