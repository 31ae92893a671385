import type { FoodKey } from '@/domain/foods/types';

import { createWordSet } from './wordLists';

/** Words before a food that describe the original and not its substitute. */
export const MODIFIERS = createWordSet(`
  beaten boiled brown browned chilled chopped coarsely cold cooked cooled crumbled crushed cubed diced
  finely fresh freshly grated hard hot large lightly lukewarm medium melted plain room salted scalded
  shaved shredded sifted sliced slightly soft softened sharp sweetened temperature thawed toasted
  unsalted warm warmed well whipped whisked whole`);

/** Modifiers that hold for any substitute. */
export const TEMPERATURE_WORDS = createWordSet('cold cooled hot lukewarm warm warmed');

/** Say that a step uses only a part of the listed amount. */
export const PARTITIVE_WORDS = createWordSet(`
  additional all another bit both dollop each enough extra half layer little more of other piece quarter
  remaining reserved rest some third`);

interface Rewording {
  foodKey: FoodKey;
  /** Limits the rewording to substitutes with such a name. */
  productPattern?: RegExp;
  /** The side of the substitute on which `pattern` is searched. */
  side: 'before' | 'after';
  pattern: RegExp;
  wording: string;
}

export const REWORDINGS: Rewording[] = [
  {
    foodKey: 'egg',
    side: 'before',
    pattern: /\b(?:break(?= in)|crack|separate)(?= (?:in )?(?:the )?$)/i,
    wording: 'measure',
  },
  {
    foodKey: 'egg',
    side: 'after',
    pattern: /\b(?:(?:one|1) at a time|one by one)\b/i,
    wording: 'a little at a time',
  },
  { foodKey: 'egg', side: 'after', pattern: /^ are\b/, wording: ' is' },
  { foodKey: 'egg', side: 'after', pattern: /^ have\b/, wording: ' has' },
  { foodKey: 'egg', side: 'after', pattern: /^ go\b/, wording: ' goes' },
  { foodKey: 'egg', side: 'after', pattern: /^ do(?=n['’]t| not)/, wording: ' does' },
  {
    foodKey: 'butter',
    productPattern: /(?<!coconut) oil$/,
    side: 'before',
    pattern: /\bmelt(?= (?:the )?(?:remaining )?$)/i,
    wording: 'heat',
  },
  {
    foodKey: 'butter',
    productPattern: /(?<!coconut) oil$/,
    side: 'after',
    pattern: /^ (?:(?:is|has) (?:\w+ly )?melted|melts)/,
    wording: ' is hot',
  },
];

/** Words of a heading or a purpose that do not tell a step's subject. */
export const NON_TOPIC_WORDS = createWordSet('butter cream extra ingredients more plus');

/** Marks an amount as being for one portion. */
export const PORTION_PATTERN = /\b(?:each|per|at a time)\b/;

/** The verbs that replace a food's name where it is a verb or a participle. */
export const COATING_VERBS: ReadonlyMap<string, string> = new Map([
  ['butter', 'grease'],
  ['buttered', 'greased'],
  ['egg wash', 'brush'],
  ['egg-wash', 'brush'],
  ['eggwash', 'brush'],
  ['flour', 'dust'],
  ['floured', 'dusted'],
]);

/** The words from a verb to the end of its object. */
export const COATED_OBJECT_PATTERN =
  /^(?:(?! (?:with|then|into|until|in|on) )[^.;]|\.\d)*?(?: (?:or )?(?:board|bowl|bread|bun|casserole|counter|cups|dish|griddle|hand|mou?ld|pan|pin|plate|ramekin|sheet|skillet|slice|surface|tin|toast|top|tray|worktop)(?:e?s)?\b)+/;
export const BREAD_OBJECT_PATTERN = /(?:bread|bun|slice|toast)s?$/;
export const BARE_GREASING_PATTERN = /(?<=^|\. |ly |and |then |, )grease(?=[ ,])|\bgreased\b/i;
/** Shows that a sentence says what to grease with. */
export const NAMED_FAT_PATTERN =
  /\b(?:with|use|using)\b[^.]{0,40}\b(?:oil|butter|shortening|lard|margarine|fat)\b|\bspray/i;

/** The ending that a topic word can lack in a step: "frosting" and "frost". */
export const TOPIC_SUFFIX_PATTERN = /(?<=\w{4})ing$|i$/;

/** Precedes a food that only coats a tin or a surface. */
export const COATING_SENTENCE_PATTERN = /\b(?:greas|dust)[^.]*$/i;

export const EGG_COMPONENT_PATTERN = /yolk|white/;

/** Follows an object whose coating the sentence names again. */
export const NAMED_COATING_PATTERN = /^ with (?:\S+ ){0,4}(?:butter|flour)/;

/** Follows the first verb of "grease and line". */
export const SECOND_VERB_PATTERN = /^(?:,| and| or| &)/;

/** Follows a word at the start of a clause that is a verb, and not the subject. */
export const OBJECT_START_PATTERN = /^(?! (?:mixture|is|in|on|to|over|should|will|can|goes)\b)./;

/** Follows a verb anywhere in a clause, but not the noun of "add butter a little at a time". */
export const ARTICLE_OBJECT_PATTERN = /^ (?:the|an?) (?!little|few|\w+ at)/;

/** Follows "grease" where it is a verb. */
export const GREASING_OBJECT_PATTERN = /^ (?:an?|the|and|your|\d)/;

/** The `MODIFIERS` that are also verbs. */
export const VERB_MODIFIER_PATTERN = /^(?:warm|brown)$/i;

export const COUNTABLE_EGG_PATTERN = /^egg(?![ -]?wash)/i;

/** Shows that a step uses the whites without the yolks. */
export const SEPARATING_STEP_PATTERN = /\bseparat|\b(?:whisk|beat|whip)\b[^.]{0,30}\bwhites\b/i;

export const FREE_FROM_CLAIMS_PATTERN = /^(?:\w+-free,? )+/;
