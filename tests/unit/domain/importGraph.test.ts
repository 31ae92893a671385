import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DOMAIN_DIRECTORY = path.resolve(__dirname, '../../../src/domain');
const DIRECTORY_NAMES = readdirSync(DOMAIN_DIRECTORY, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);
const ENGINE_NAMES = ['amounts', 'foods', 'labels', 'substitutes'];
const IMPORT_PATTERN = /from '(@\/domain|\.\.?)(\/[^']*)?'/g;

function listFileDependencies(filePath: string) {
  return [...readFileSync(filePath, 'utf8').matchAll(IMPORT_PATTERN)].map(
    ([, prefix, suffix = '']) => {
      const baseDirectory =
        prefix === '@/domain' ? DOMAIN_DIRECTORY : path.join(path.dirname(filePath), prefix);
      return path.relative(DOMAIN_DIRECTORY, path.join(baseDirectory, suffix)).split(path.sep)[0];
    }
  );
}

function listDirectDependencies(directoryName: string) {
  const directory = path.join(DOMAIN_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => listFileDependencies(path.join(directory, fileName)))
    .filter(name => name !== directoryName);
}

function listTransitiveDependencies(directoryName: string) {
  const names = new Set(listDirectDependencies(directoryName));
  // A Set iterator also visits the values that are added during the iteration.
  for (const name of names) {
    listDirectDependencies(name).forEach(dependencyName => names.add(dependencyName));
  }
  return [...names];
}

test('the import graph includes a transitive dependency', () => {
  expect(listTransitiveDependencies('scanner')).toContain('foods');
});

test.each(DIRECTORY_NAMES)('domain/%s is in no import cycle', directoryName => {
  expect(listTransitiveDependencies(directoryName)).not.toContain(directoryName);
});

test.each(ENGINE_NAMES)('the %s engine imports only other engines', engineName => {
  expect(listDirectDependencies(engineName).filter(name => !ENGINE_NAMES.includes(name))).toEqual(
    []
  );
});
