import { parseAmount } from '@/domain/amounts/parseAmount';

type LineKind =
  | 'ingredientsMarker'
  | 'methodMarker'
  | 'notesMarker'
  | 'metadata'
  | 'heading'
  | 'step'
  | 'ingredient';

export interface ClassifiedLine {
  /** The line without its bullet, numbering or Markdown. */
  text: string;
  /** The context-free classification of the line. Its position in the recipe can override this. */
  kind: LineKind;
  isListItem: boolean;
}

const MAX_HEADING_WORD_COUNT = 6;
const MIN_SENTENCE_WORD_COUNT = 10;

// Arrows, geometric shapes, check boxes, dingbats, word processors' private-use bullets and emoji.
const BULLET_PATTERN =
  /^(?:(?:[-–—*+•·‣⁃>\u2190-\u21ff\u25a0-\u27bf\u2b00-\u2bff\ud800-\uf8ff\ufe0f]|\[[ xX]?\]|o(?= )) ?){1,8}/;
const NUMBERING_PATTERN = /^(?:step ?\d{1,2}\b ?[:.)–-]? ?|\(?\d{1,2}(?:\) ?|\. |\.(?=[a-z]|$)))/i;
const MARKDOWN_HEADING_PATTERN = /^#{1,6} |^\*\*[^*]+\*\*$/;
const MARKDOWN_SYNTAX_PATTERN = /^#{1,6} |\*\*|__/g;

const INGREDIENTS_MARKER_PATTERN =
  /^(?:(?:the )?ingredients?(?: list)?|(?:what )?you(?: will|['’]ll)? need|shopping list)(?: \([^)]*\))? ?:?$/i;
const METHOD_MARKER_PATTERN =
  /^(?:the |cooking )?(?:method|instructions?|directions?|steps|preparation|procedure|what to do|how to make(?: it| them)?) ?:?$/i;
const NOTES_MARKER_PATTERN =
  /^(?:recipe |cook['’]s |top )?(?:notes?|tips?|equipment|storage|nutrition(?:al)?(?: facts| information)?) ?:?$/i;
const METADATA_PATTERN =
  /^(?:(?:serves|servings?|makes|yields?|feeds|portions|ready in|takes|calories|(?:prep(?:aration)?|cook(?:ing)?|bak(?:e|ing)|total|active|chill(?:ing)?)(?: time)?) ?:? ?(?:about )?\d|(?:course|cuisine|difficulty|author|source):|\d{1,3} (?:servings|portions|people|mins?|minutes|hours?|hrs?)$|https?:\/\/\S+$)/i;
const PURPOSE_HEADING_PATTERN =
  /^(?:for (?:the [^,:]+|\w+)|to (?:serve|decorate|finish|garnish|assemble|make the [^,:]+))$/i;
const COMPONENT_HEADING_PATTERN =
  /^(?:base|fillings?|toppings?|garnish(?:es)?|decorations?|assembly|optional(?: extras| toppings)?|\w+ ingredients)$/i;

const COOKING_VERBS =
  'add|allow|arrange|bake|beat|blend|blitz|boil|bring|brush|chill|chop|combine|cook|cover|divide|drain|drizzle|dust|fold|fry|garnish|grate|grease|heat|knead|leave|let|meanwhile|melt|mix|place|pour|pre-?heat|put|refrigerate|remove|rinse|rub|saut[eé]|scatter|season|serve|sieve|sift|simmer|soak|sprinkle|stir|toss|transfer|whisk|once|when|while|then|using|in an?';
const STEP_START_PATTERN = new RegExp(
  `^(?:\\w+ly,? )?(?:${COOKING_VERBS}),? (?!of |fry |\\()`,
  'i'
);
/** Words that are also foods or adjectives count as verbs only before an object: "Butter the tin". */
const AMBIGUOUS_STEP_START_PATTERN =
  /^(?:brown|butter|coat|cool|crack|cream|crush|cut|dip|fill|flour|grill|line|make|mash|oil|peel|press|roast|roll|set|shape|slice|spoon|spread|tip|toast|top|turn|warm|whip) (?:the|an?|together|each|all|until|with|into|out|for|on|in|it|them)\b/i;
const UNPUNCTUATED_STEP_NUMBER_PATTERN = /^\d{1,2} (?=[A-Z])/;

function countWords(text: string): number {
  return text.split(' ').length;
}

export function hasAmount(text: string): boolean {
  return parseAmount(text).amount !== null;
}

function isInstruction(text: string): boolean {
  return STEP_START_PATTERN.test(text) || AMBIGUOUS_STEP_START_PATTERN.test(text);
}

function isSentence(text: string): boolean {
  return /[.!?]$/.test(text) && countWords(text) >= MIN_SENTENCE_WORD_COUNT && !hasAmount(text);
}

function isHeading(text: string, isMarkdownHeading: boolean): boolean {
  const hasHeadingForm =
    isMarkdownHeading ||
    text.endsWith(':') ||
    COMPONENT_HEADING_PATTERN.test(text) ||
    (PURPOSE_HEADING_PATTERN.test(text) && countWords(text) <= MAX_HEADING_WORD_COUNT);
  return hasHeadingForm && !hasAmount(text);
}

function getLineKind(text: string, isMarkdownHeading: boolean): LineKind {
  if (INGREDIENTS_MARKER_PATTERN.test(text)) {
    return 'ingredientsMarker';
  }
  if (METHOD_MARKER_PATTERN.test(text)) {
    return 'methodMarker';
  }
  if (NOTES_MARKER_PATTERN.test(text)) {
    return 'notesMarker';
  }
  if (METADATA_PATTERN.test(text)) {
    return 'metadata';
  }
  if (isHeading(text, isMarkdownHeading)) {
    return 'heading';
  }
  return isInstruction(text) || isSentence(text) ? 'step' : 'ingredient';
}

/** Classifies one whitespace-normalized line. */
export function classifyLine(line: string): ClassifiedLine {
  const strippedLine = line.replace(MARKDOWN_SYNTAX_PATTERN, '').trim();
  const content = strippedLine.replace(BULLET_PATTERN, '').replace(NUMBERING_PATTERN, '');
  const unnumbered = content.replace(UNPUNCTUATED_STEP_NUMBER_PATTERN, '');
  const text = isInstruction(unnumbered) ? unnumbered : content;
  return {
    text,
    kind: getLineKind(text, MARKDOWN_HEADING_PATTERN.test(line)),
    isListItem: text !== strippedLine,
  };
}
