import { updateGeneratedFile } from './generatedFile';
import { buildLicenseList } from './licenses/licenseList';
import { listNativeDependencies } from './licenses/nativeDependencies';
import { findNativeLicenses } from './licenses/nativeLibraries';
import { readPackageLicense } from './licenses/packageLicense';
import { listBundledPackages, listLinkedPackages } from './licenses/shippedPackages';

const bundledDirectories = listBundledPackages();
const linkedDirectories = listLinkedPackages();
const packageLicenses = [...new Set([...bundledDirectories, ...linkedDirectories])]
  .sort()
  .map(readPackageLicense);
const nativeLicenses = findNativeLicenses(
  listNativeDependencies(linkedDirectories),
  packageLicenses.map(({ name }) => name)
);

void updateGeneratedFile(
  'src/assets/licenses/licenseList.json',
  JSON.stringify(buildLicenseList([...packageLicenses, ...nativeLicenses])),
  'generate:licenses'
);
