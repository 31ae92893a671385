const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const PREFIX_PATTERN = /^(exp[a-z]*\.?( date)?|use (by|before))[\s:.]+|^exp/;

/** A month name needs three letters: bilingual packs print "MA" for May. */
const MONTH_PATTERNS = [
  /^(?<month>\d{1,2})\W+(?<year>\d{2}|20\d{2})$/,
  /^(?<month>0\d|1[0-2]|[a-z]{3,})\W*(?<year>\d{2}|20\d{2})$/,
  /^(?<year>20\d{2})\W+(?<month>\d{1,2})$/,
  /^(?<year>20\d{2})\W*(?<month>\d{2}|[a-z]{3,})$/,
];

/** Returns the `YYYY-MM` of a month and year copied from a pack, or null for any other `text`. */
export function parseExpiryMonth(text: string): string | null {
  const dateText = text.normalize('NFKC').trim().toLowerCase().replace(PREFIX_PATTERN, '');
  const { month, year } =
    MONTH_PATTERNS.map(pattern => pattern.exec(dateText)).find(Boolean)?.groups ?? {};
  if (!month || !year) {
    return null;
  }
  const monthNumber = Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;
  return monthNumber >= 1 && monthNumber <= MONTH_NAMES.length
    ? `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}`
    : null;
}

/** Returns the field text that `parseExpiryMonth` parses back to `calendarMonth`. */
export function formatExpiryMonthInput(calendarMonth: string): string {
  return calendarMonth.split('-').reverse().join('/');
}
