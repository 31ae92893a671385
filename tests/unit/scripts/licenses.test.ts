import { buildLicenseList } from '../../../scripts/licenses/licenseList';
import {
  parseGradleDependencies,
  parsePodDependencies,
} from '../../../scripts/licenses/nativeDependencies';
import { findNativeLicenses } from '../../../scripts/licenses/nativeLibraries';
import { readPackageLicense } from '../../../scripts/licenses/packageLicense';
import {
  listPackageDirectories,
  parseSourcePaths,
} from '../../../scripts/licenses/shippedPackages';

test.each([
  ['/node_modules/zod/v4/core.js', ['node_modules/zod']],
  ['/node_modules/@scope/name/index.js', ['node_modules/@scope/name']],
  ['/node_modules/a/node_modules/@scope/b/lib/c.js', ['node_modules/a/node_modules/@scope/b']],
  ['/src/App.tsx', []],
])('maps the source %s to the packages %j', (filePath, expected) => {
  expect(listPackageDirectories([filePath])).toEqual(expected);
});

test.each([
  ["implementation 'org.example:core:1.0'", ['org.example:core']],
  ['api("org.example:core:${version}")', ['org.example:core']],
  ['add(configuration, "org.example:core:1.0")', ['org.example:core']],
  ['api(libs.example.core)', ['org.example:core']],
  ["testImplementation 'org.example:core:1.0'", []],
  ["debugOnly 'org.example:core:1.0'", []],
  ["implementation project(':core')", []],
])('parses the Gradle line %s as %j', (line, expected) => {
  const versionCatalog = 'example-core = { module = "org.example:core", version.ref = "core" }';

  expect(parseGradleDependencies(line, versionCatalog)).toEqual(expected);
});

test.each([
  ["s.dependency 'Example/Core', '~> 1.0'", ['Example/Core']],
  ['test_spec.dependency "Example"', []],
  ['s.dependency "React-Core"', []],
])('parses the podspec line %s as %j', (line, expected) => {
  expect(parsePodDependencies(line)).toEqual(expected);
});

test('rejects a source map that has no sources', () => {
  expect(() => parseSourcePaths('{ "version": 3, "sections": [] }')).toThrow('sources');
});

test('lists only the native libraries that are depended on', () => {
  const licenses = findNativeLicenses(['com.google.mlkit:barcode-scanning'], []);

  expect(licenses.map(({ name }) => name)).toEqual(['Google ML Kit']);
});

test('rejects a native dependency with an unknown licence', () => {
  expect(() => findNativeLicenses(['org.example:core'], [])).toThrow('org.example:core');
});

test('reads every licence file of a package', () => {
  const { text } = readPackageLicense('node_modules/@expo-google-fonts/lora');

  expect(text).toMatch(/MIT License.*The Lora Project Authors.*SIL OPEN FONT LICENSE/s);
});

test('stores a paragraph once when two licences wrap it differently', () => {
  const { libraries, paragraphs } = buildLicenseList([
    { name: 'a', license: 'MIT', text: 'Copyright A\n\nPermission is\ngranted.' },
    { name: 'b', license: 'MIT', text: 'Copyright B\r\n\r\nPermission\r\nis granted.' },
  ]);

  expect(paragraphs).toEqual(['Copyright A', 'Permission is granted.', 'Copyright B']);
  expect(libraries.map(library => library.paragraphIndexes)).toEqual([
    [0, 1],
    [2, 1],
  ]);
});

test('keeps the notice of each version of a package', () => {
  const { libraries } = buildLicenseList([
    { name: 'a', license: 'MIT', text: 'Copyright 2020' },
    { name: 'a', license: 'ISC', text: 'Copyright 2024' },
  ]);

  expect(libraries).toEqual([{ id: 'a', license: 'MIT, ISC', paragraphIndexes: [0, 1] }]);
});
