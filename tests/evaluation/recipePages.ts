import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { readRows } from './scoring';

interface PageRow {
  id: string;
  file: string;
  url: string;
  title: string;
  ingredients: string[];
}

export function readRecipePages(corpusDirectory: string) {
  const pageDirectory = join(corpusDirectory, 'recipe-pages');
  return readRows<PageRow>(pageDirectory, 'index.jsonl').map(row => ({
    ...row,
    html: gunzipSync(readFileSync(join(pageDirectory, row.file))).toString(),
  }));
}
