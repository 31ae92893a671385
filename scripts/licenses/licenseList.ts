import type { Library } from '../../src/assets/licenses';

export interface LibraryLicense {
  name: string;
  /** An SPDX expression, or the name of a vendor's terms. */
  license: string;
  /** The copyright notices and licence texts. */
  text: string;
}

const SEPARATOR_LINE_PATTERN = /^\s*[-=*_]{4,}\s*$/gm;

/** Removes the hard line breaks, so that a paragraph wraps at the screen's width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(SEPARATOR_LINE_PATTERN, '')
    .split(/\n\s*\n|\n(?=Copyright (?:\(|©|\d))/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Stores each distinct paragraph once. Several versions of one package become one library. */
export function buildLicenseList(licenses: LibraryLicense[]): {
  libraries: Library[];
  paragraphs: string[];
} {
  const names = [...new Set(licenses.map(({ name }) => name))].sort(
    new Intl.Collator('en', { ignorePunctuation: true }).compare
  );
  const entries = names.map(id => {
    const versions = licenses.filter(({ name }) => name === id);
    return {
      id,
      license: [...new Set(versions.map(({ license }) => license))].join(', '),
      texts: [...new Set(versions.map(({ text }) => text))].flatMap(splitParagraphs),
    };
  });
  const paragraphs = [...new Set(entries.flatMap(({ texts }) => texts))];
  const libraries = entries.map(({ texts, ...library }) => ({
    ...library,
    paragraphIndexes: texts.map(text => paragraphs.indexOf(text)),
  }));
  return { libraries, paragraphs };
}
