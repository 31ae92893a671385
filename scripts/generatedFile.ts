import { readFileSync, writeFileSync } from 'node:fs';

import { format, getFileInfo, resolveConfig } from 'prettier';

/** Returns `contents` unchanged when Prettier has no parser for `filePath`, as with CSV. */
async function formatContents(filePath: string, contents: string): Promise<string> {
  const { inferredParser } = await getFileInfo(filePath);
  return inferredParser
    ? format(contents, { ...(await resolveConfig(filePath)), filepath: filePath })
    : contents;
}

/**
 * Formats `contents` and writes it to `filePath`. With `--check`, compares the two instead, and
 * names `npmScript` as the fix for a difference.
 */
export async function updateGeneratedFile(
  filePath: string,
  contents: string,
  npmScript: string
): Promise<void> {
  const expected = await formatContents(filePath, contents);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, expected);
  } else if (readFileSync(filePath, 'utf8') !== expected) {
    console.error(
      `${filePath} is out of date. Run \`npm run ${npmScript}\` and commit the result.`
    );
    process.exitCode = 1;
  }
}
