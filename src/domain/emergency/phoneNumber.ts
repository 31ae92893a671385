import {
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';

import { isEmergencyNumber } from './emergencyNumbers';

/** A slash after more digits than an area code has separates two numbers. */
const MAX_AREA_CODE_LENGTH = 6;

/** Includes the direction marks around a number that is copied from a contacts app. */
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
/** A bracketed note after the number, such as "(2)", unless it is an extension. */
const TRAILING_NOTE_PATTERN = /(?<=\d)\s*\((?!ext|x)[^()]*\)\s*$/i;
/** A single comma is how a contacts app writes a pause, which the library does not read. */
const EXTENSION_PATTERN = /[\s,;(]*(?:extension|extn|ext|x|[#,;])[\s.:=]*(\d{1,6})\)?$/i;
const INTERNATIONAL_PREFIX_PATTERN = /^[^\d+]*(\+|00)/;

export interface DialTarget {
  /** What a `tel:` URL takes. An extension follows a comma, which dials a pause. */
  dialString: string;
  /** `ignoredDigits` means that `dialString` is only the first number of the text. */
  warning: 'unrecognized' | 'ignoredDigits' | null;
}

function parseInRegion(text: string, regionCode: string | null): PhoneNumber | undefined {
  const country = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  const number = parsePhoneNumberFromString(text, country);
  // People also write 00 in a region whose international prefix differs.
  return number?.isPossible()
    ? number
    : parsePhoneNumberFromString(text.replace(/^00/, '+'), country);
}

/** Returns the first number of a list such as "999 112", or all of `text` if it is no list. */
function getFirstNumber(text: string, regionCode: string | null): string {
  const [firstGroup, ...otherGroups] = text.match(/\d+/g) ?? [];
  // "911 112 118" is one number in Spain. Two groups are a list, even where they are valid as one.
  const isOneNumber = otherGroups.length > 1 && parseInRegion(text, regionCode)?.isValid();
  if (firstGroup && !isOneNumber && [firstGroup, ...otherGroups].every(isEmergencyNumber)) {
    return firstGroup;
  }
  const isPossible = (part: string): boolean =>
    parseInRegion(part, regionCode)?.isPossible() ?? false;
  const separator = [...text.matchAll(/[\s/,;]+/g)].find(({ 0: characters, index }) => {
    const [head, tail] = [text.slice(0, index), text.slice(index)];
    return (
      parseDigits(head).length > MAX_AREA_CODE_LENGTH &&
      (characters.includes('/') || (isPossible(head) && isPossible(tail) && !isPossible(text)))
    );
  });
  return text.slice(0, separator?.index);
}

/** False for a wrong length, and for a national number without its leading digits. */
function isCompleteNumber(number: PhoneNumber, typedText: string): boolean {
  return (
    number.isPossible() &&
    parseDigits(typedText).length >= parseDigits(number.formatNational()).length
  );
}

/**
 * Returns what to dial for `text`. A national number keeps its typed digits, because `regionCode`
 * is the phone's region and need not be the number's.
 */
export function parsePhoneNumber(text: string, regionCode: string | null): DialTarget {
  const visibleText = text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  const firstNumber = getFirstNumber(visibleText.replace(TRAILING_NOTE_PATTERN, ''), regionCode);
  const [numberText = '', extension] = firstNumber.split(EXTENSION_PATTERN);
  const number = parseInRegion(numberText, regionCode);
  const isComplete = number !== undefined && isCompleteNumber(number, numberText);
  const prefix = INTERNATIONAL_PREFIX_PATTERN.exec(numberText)?.[1];
  const isInternational = prefix === '+' || (prefix === '00' && isComplete);

  const mainNumber = number && isInternational ? number.number : parseDigits(numberText);
  const dialString = extension ? `${mainNumber},${extension}` : mainNumber;
  if (!isComplete && !isEmergencyNumber(mainNumber)) {
    return { dialString, warning: 'unrecognized' };
  }
  const hasIgnoredDigits = parseDigits(firstNumber) !== parseDigits(visibleText);
  return { dialString, warning: hasIgnoredDigits ? 'ignoredDigits' : null };
}

/** Appends the international form to a national number, which a phone abroad cannot dial. */
export function appendInternationalNumber(text: string, regionCode: string | null): string {
  const { dialString, warning } = parsePhoneNumber(text, regionCode);
  const number = parseInRegion(dialString.replace(',', ' ext. '), regionCode);
  return warning === null && !dialString.startsWith('+') && number?.isPossible()
    ? `${text} / ${number.formatInternational()}`
    : text;
}
