import { globSync, readFileSync } from 'node:fs';
import { posix as path } from 'node:path';

const PROJECT_IMPORT_PATTERN = /(?:from|import) '((?:@\/|\.)[^']*)'/g;

const filePaths = globSync('src/**/*.{ts,tsx}').map(filePath => filePath.replaceAll('\\', '/'));
const directories = new Set(filePaths.map(filePath => path.dirname(filePath)));

function listImportedDirectories(filePath: string) {
  return [...readFileSync(filePath, 'utf8').matchAll(PROJECT_IMPORT_PATTERN)].map(match => {
    const specifier = match[1]!;
    const modulePath = specifier.startsWith('@/')
      ? specifier.replace('@', 'src')
      : path.join(path.dirname(filePath), specifier);
    return directories.has(modulePath) ? modulePath : path.dirname(modulePath);
  });
}

/** Returns the ancestor of `directory` (or itself) at the first segment that `other` lacks. */
function getDivergingDirectory(directory: string, other: string) {
  const segments = directory.split('/');
  const otherSegments = other.split('/');
  const index = segments.findIndex((segment, depth) => segment !== otherSegments[depth]);
  return index === -1 ? null : segments.slice(0, index + 1).join('/');
}

/** Excludes imports between a directory and its own subdirectories. */
function listDirectoryEdges(filePath: string) {
  const directory = path.dirname(filePath);
  return listImportedDirectories(filePath).flatMap(importedDirectory => {
    const source = getDivergingDirectory(directory, importedDirectory);
    const target = getDivergingDirectory(importedDirectory, directory);
    return source && target ? [{ filePath, source, target }] : [];
  });
}

const edges = filePaths.flatMap(listDirectoryEdges);

function listTransitiveImports(directory: string) {
  const listTargets = (source: string) =>
    edges.filter(edge => edge.source === source).map(edge => edge.target);
  const targets = new Set(listTargets(directory));
  // A Set iterator also visits the values that are added during the iteration.
  for (const target of targets) {
    listTargets(target).forEach(nextTarget => targets.add(nextTarget));
  }
  return [...targets];
}

test('no two directories in src import each other', () => {
  const edgeKeys = new Set(edges.map(({ source, target }) => `${source} ${target}`));
  expect(edgeKeys).toContain('src/domain src/schemas');

  const mutualImports = edges
    .filter(({ source, target }) => edgeKeys.has(`${target} ${source}`))
    .map(({ filePath, target }) => `${filePath} imports ${target}`);

  expect([...new Set(mutualImports)]).toEqual([]);
});

test('no directory in src/domain is in an import cycle', () => {
  const domainDirectories = [...directories].filter(name => path.dirname(name) === 'src/domain');
  expect(listTransitiveImports('src/domain/scanner')).toContain('src/domain/foods');

  expect(domainDirectories.filter(name => listTransitiveImports(name).includes(name))).toEqual([]);
});

test('the engines import no feature', () => {
  const engines = ['amounts', 'foods', 'labels', 'substitutes'].map(name => `src/domain/${name}`);
  const isFeature = (name: string) => directories.has(name.replace('domain', 'screens'));

  expect(engines.flatMap(listTransitiveImports).filter(isFeature)).toEqual([]);
});
