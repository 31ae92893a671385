import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;

/** Returns the npm package directories that contain `filePaths`. The project's own files have none. */
export function listPackageDirectories(filePaths: string[]): string[] {
  return [
    ...new Set(filePaths.flatMap(filePath => PACKAGE_DIRECTORY_PATTERN.exec(filePath)?.[0] ?? [])),
  ];
}

/** Throws for an index map, which has `sections` instead of `sources`. */
export function parseSourcePaths(sourceMap: string): string[] {
  return z.object({ sources: z.array(z.string()) }).parse(JSON.parse(sourceMap)).sources;
}

function readBundleSources(platform: string): string[] {
  const [mapPath] = globSync(`dist/_expo/static/js/${platform}/*.hbc.map`);
  if (!mapPath) {
    throw new Error(
      `dist has no source map for platform=${platform}. Run \`npm run build\` first.`
    );
  }
  return parseSourcePaths(readFileSync(mapPath, 'utf8'));
}

/** Returns the directories of the packages that have a module in either JavaScript bundle. */
export function listBundledPackages(): string[] {
  return listPackageDirectories(['android', 'ios'].flatMap(readBundleSources));
}

function runAutolinking<TOutput>(command: string, platform: string): TOutput {
  const commandArguments = [
    'node_modules/expo/bin/autolinking',
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(
    execFileSync(process.execPath, commandArguments, { encoding: 'utf8' })
  ) as TOutput;
}

function listExpoModules(platform: string): string[] {
  const modules = runAutolinking<Record<string, { path: string }>>('search', platform);
  return Object.values(modules).map(module => module.path);
}

function listReactNativeModules(platform: string): string[] {
  const { reactNativePath, dependencies } = runAutolinking<{
    reactNativePath: string;
    dependencies: Record<string, { root: string }>;
  }>('react-native-config', platform);
  return [reactNativePath, ...Object.values(dependencies).map(({ root }) => root)];
}

/** Returns the directories of the packages whose native code is linked on either platform. */
export function listLinkedPackages(): string[] {
  const absolutePaths = [
    ...['android', 'apple'].flatMap(listExpoModules),
    ...['android', 'ios'].flatMap(listReactNativeModules),
  ];
  return listPackageDirectories(
    absolutePaths.map(directory => path.relative('.', directory).replaceAll(path.sep, '/'))
  );
}
