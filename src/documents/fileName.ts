/** At 4 bytes a character, this leaves room in a 255-byte file name. */
const MAX_NAME_LENGTH = 40;

/** Keeps letters and digits of any script, because `childName` becomes part of a path and a URL. */
export function buildPdfFileName(childName: string, title: string, date: string): string {
  const words = childName.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const safeName = [...words.join(' ')].slice(0, MAX_NAME_LENGTH).join('');
  return `${safeName} ${title} ${date}.pdf`.trim().replace(/ +/g, '-');
}
