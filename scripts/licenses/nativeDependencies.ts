import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Omits the test, debug and compile-only configurations, which a release build does not contain. */
const GRADLE_DEPENDENCY_PATTERN =
  /^\s*(implementation|api|runtimeOnly|releaseImplementation|add)[ (].*$/gm;
const MAVEN_COORDINATE_PATTERN = /["']([\w.-]+:[\w.-]+)/g;
const CATALOG_ENTRY_PATTERN = /^([\w-]+) = \{ ?module = ("[^"]+")/gm;
const POD_DEPENDENCY_PATTERN = /^\s*(?!\w*test)\w+\.dependency\s+["']([^"']+)/gm;
const REACT_NATIVE_POD_PATTERN = /^(React|RCT[A-Z]|Yoga)/;

function findFiles(directories: string[], pattern: string): string[] {
  return directories.flatMap(cwd => globSync(pattern, { cwd }).map(name => path.join(cwd, name)));
}

function readFiles(filePaths: string[]): string {
  return filePaths.map(filePath => readFileSync(filePath, 'utf8')).join('\n');
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

function getPodName(podspecPath: string): string {
  return path.basename(podspecPath, '.podspec');
}

/** Returns `group:artifact` for each dependency. `versionCatalog` resolves those named `libs.…`. */
export function parseGradleDependencies(buildScript: string, versionCatalog: string): string[] {
  const coordinatesByAlias = new Map(
    [...versionCatalog.matchAll(CATALOG_ENTRY_PATTERN)].map(([, alias, coordinate]) => [
      alias,
      coordinate,
    ])
  );
  const declarations = (buildScript.match(GRADLE_DEPENDENCY_PATTERN) ?? [])
    .join('\n')
    .replace(
      /\blibs\.([\w.]+)/g,
      (accessor, alias: string) => coordinatesByAlias.get(alias.replaceAll('.', '-')) ?? accessor
    );
  return listCaptures(declarations, MAVEN_COORDINATE_PATTERN);
}

export function parsePodDependencies(podspec: string): string[] {
  return listCaptures(podspec, POD_DEPENDENCY_PATTERN).filter(
    name => !REACT_NATIVE_POD_PATTERN.test(name)
  );
}

/** Returns the Maven artifacts and pods that the packages in `directories` download at build time. */
export function listNativeDependencies(directories: string[]): string[] {
  const podspecPaths = findFiles(directories, '{,ios/,apple/}*.podspec');
  const localPodNames = podspecPaths.map(getPodName);
  const isLocalPod = (name: string): boolean => localPodNames.includes(name.replace(/\/.*/, ''));

  return [
    ...parseGradleDependencies(
      readFiles(findFiles(directories, '{android,ReactAndroid}/build.gradle{,.kts}')),
      readFiles(findFiles(directories, 'gradle/libs.versions.toml'))
    ),
    ...parsePodDependencies(readFiles(podspecPaths)).filter(name => !isLocalPod(name)),
    ...findFiles(directories, 'third-party-podspecs/!(React*).podspec').map(getPodName),
  ];
}
