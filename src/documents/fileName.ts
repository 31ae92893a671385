/** At 3 bytes a character, this leaves room in a 255-byte file name. */
const MAX_NAME_LENGTH = 40;

/** ASCII letters and digits, and the Unicode blocks of alphabets and East Asian scripts. */
const WORD_PATTERN = /[0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** Keeps only the words of `childName`, because it becomes part of a path and a URL. */
export function buildPdfFileName(childName: string, title: string, date: string): string {
  const words = childName.match(WORD_PATTERN) ?? [];
  const safeName = words.join(' ').slice(0, MAX_NAME_LENGTH);
  return `${safeName} ${title} ${date}.pdf`.trim().replace(/ +/g, '-');
}
