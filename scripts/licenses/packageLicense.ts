import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LibraryLicense } from './licenseList';
import { getStandardText } from './standardText';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice|copyrightnotice)/i;

/** The notices of packages that are published without a licence file, by package name. */
const FALLBACK_NOTICES = [
  {
    pattern: /^(@react-native\/|metro)/,
    notice: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  { pattern: /^expo-text-extractor$/, notice: 'Copyright (c) pchalupa' },
  { pattern: /^gifted-charts-core$/, notice: 'Copyright (c) Abhinandan Kushwaha' },
  {
    pattern: /^@iconify-icons\/fluent-emoji-flat$/,
    notice: 'Copyright (c) Microsoft Corporation.',
  },
];

export function readPackageLicense(directory: string): LibraryLicense {
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { name, license } = JSON.parse(readText('package.json')) as {
    name: string;
    license?: string;
  };
  if (!license) {
    throw new Error(`Package ${name} declares no license in package.json`);
  }

  const fileNames = readdirSync(directory).filter(fileName => LICENSE_FILE_PATTERN.test(fileName));
  if (fileNames.length > 0) {
    return { name, license, text: fileNames.sort().map(readText).join('\n\n') };
  }

  const fallback = FALLBACK_NOTICES.find(({ pattern }) => pattern.test(name));
  if (!fallback) {
    throw new Error(`Package ${name} has no license file. Add its notice to FALLBACK_NOTICES.`);
  }
  return { name, license, text: `${fallback.notice}\n\n${getStandardText(license)}` };
}
