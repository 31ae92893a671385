/** France's ambulance number is 15. */
const MIN_DIGIT_COUNT = 2;
/** The E.164 maximum. */
const MAX_DIGIT_COUNT = 15;
/** A slash after more digits than an area code has separates two numbers. */
const MAX_AREA_CODE_LENGTH = 6;
/** A short code has no area code or extension, so "999/112" and "999, 112" are two numbers. */
const MAX_SHORT_CODE_LENGTH = 6;

/** Includes the invisible direction marks around a number that is copied from a contacts app. */
const SEPARATOR_PATTERN = /[\s.\-\u00ad\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g;
const EXTENSION_PATTERN = /(?:[,;(]?(?:extension|extn|ext|x)[:=]?|[#,;]+)(\d{1,6})\)?$/;
const BRACKETED_TRUNK_PREFIX_PATTERN = /^(\(?(?:\+|00)\d{1,3}\)?)\(0\)/;
/** Country codes after which a national leading zero is never dialled. Italy, for one, keeps it. */
const TRUNK_PREFIX_PATTERN = /^(\+(?:27|31|32|33|41|43|44|46|49|61|64|91|353))0/;

export type PhoneNumberResult =
  | { status: 'valid'; dialString: string }
  | { status: 'tooShort' | 'tooLong' | 'invalidCharacters' };

/** Converts `text` to what a `tel:` URL takes. An extension follows a comma, which dials a pause. */
export function parsePhoneNumber(text: string): PhoneNumberResult {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/^tel:?/, '');
  const extension = EXTENSION_PATTERN.exec(compactText)?.[1];
  const mainText = compactText
    .replace(EXTENSION_PATTERN, '')
    .replace(BRACKETED_TRUNK_PREFIX_PATTERN, '$1')
    .replace(/[()]/g, '')
    .replace(TRUNK_PREFIX_PATTERN, '$1');
  const mainNumber = mainText.replace(/\//g, '');
  const digitCount = mainNumber.replace(/^00(?=\d{8})|\D/g, '').length;
  const slashIndex = mainText.lastIndexOf('/');
  const isList =
    digitCount <= MAX_SHORT_CODE_LENGTH
      ? digitCount > 0 && (slashIndex >= 0 || extension !== undefined)
      : slashIndex > MAX_AREA_CODE_LENGTH;

  if (isList || digitCount > MAX_DIGIT_COUNT) {
    return { status: 'tooLong' };
  }
  if (!/^\+?\d*$/.test(mainNumber)) {
    return { status: 'invalidCharacters' };
  }
  if (digitCount < MIN_DIGIT_COUNT) {
    return { status: 'tooShort' };
  }
  return { status: 'valid', dialString: extension ? `${mainNumber},${extension}` : mainNumber };
}
