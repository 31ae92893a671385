import { t } from 'i18next';

import { lineSchema } from './fields';

const NUMBER_PATTERN = /\d*[.,]\d+|\d+|[¼½¾⅓⅔]/;

const UNIT_ONLY_PATTERN = /^\P{L}*(?:ml|mg|mcg|g|puffs|drops|tablets)?\P{L}*$/iu;

/** Matches the text before a negative number, but not the dash in "Junior - 0.15 mg". */
const MINUS_SIGN_PATTERN = /^[-−–—]\s*$|\s[-−–—]$/;

/**
 * An optional dose in the parent's words, such as "2,5 ml" or "half a tablet". A number must be
 * positive. The text is stored as typed, because the app never converts a dose.
 */
export const doseAmountSchema = lineSchema.superRefine((text, context) => {
  if (text === '') {
    return;
  }
  const match = NUMBER_PATTERN.exec(text);
  if (!match && UNIT_ONLY_PATTERN.test(text)) {
    context.addIssue(t('medicines.errors.amountWithoutNumber'));
  } else if (
    match &&
    (MINUS_SIGN_PATTERN.test(text.slice(0, match.index)) || /^[0.,]+$/.test(match[0]))
  ) {
    context.addIssue(t('medicines.errors.amountNotPositive'));
  }
});
