import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageJson from '../../package.json';

const PREBUILD_INPUTS = ['app.config.ts', 'modules', 'plugins', 'src/assets/app'];

interface PrebuildOptions {
  version?: string;
  settings?: Record<string, string>;
  isClean?: boolean;
}

/** Copies the inputs of `expo prebuild` to a temporary directory that lasts for one test file. */
export function createProjectCopy(platform: 'android' | 'ios') {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'pipkin-prebuild-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(rootDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(rootDirectory, 'node_modules'), 'junction');

  function runPrebuild({
    version = packageJson.version,
    settings,
    isClean = true,
  }: PrebuildOptions) {
    writeFileSync(
      path.join(rootDirectory, 'package.json'),
      JSON.stringify({ ...packageJson, version })
    );
    const flags = ['--no-install', `--platform=${platform}`, isClean ? '--clean' : '--no-clean'];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', ...flags], {
      cwd: rootDirectory,
      // The developer's own build settings are not inherited.
      env: {
        PATH: process.env.PATH,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
      stdio: 'pipe',
    });
  }

  const resolvePath = (filePath: string) => path.join(rootDirectory, platform, filePath);
  const readText = (filePath: string) => readFileSync(resolvePath(filePath), 'utf8');

  return { runPrebuild, resolvePath, readText };
}
