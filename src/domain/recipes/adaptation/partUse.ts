import { readMentionPhrase, type MentionPhrase } from './mentionPhrase';
import type { ListedPart } from '../checking/listedParts';
import type { ResolvedMention } from '../checking/resolveMentions';
import { COMPONENT_NOUNS } from '../vocabulary/layoutWords';
import { FORM_PATTERN, PURPOSE_START_PATTERN } from '../vocabulary/lineWords';
import { NON_TOPIC_WORDS, TOPIC_SUFFIX_PATTERN } from '../vocabulary/methodWords';
import { NEXT_WORD_PATTERN, SENTENCE_BREAK_PATTERN } from '../vocabulary/sentencePatterns';
import { splitWords, toSingular } from '../vocabulary/wordLists';

/** A mention, narrowed to the listed parts that its step most likely means. */
export interface PartUse {
  text: string;
  mention: ResolvedMention;
  parts: ListedPart[];
  phrase: MentionPhrase;
}

const MIN_TOPIC_WORD_LENGTH = 4;
const SENTENCE_WINDOW_LENGTH = 80;

function getTopicWords({ heading, purposes, lineText }: ListedPart): string[] {
  const texts = [
    splitWords(heading).at(-1),
    ...purposes.map(({ start, end }) => lineText.slice(start, end)),
  ];
  return splitWords(texts.join(' '))
    .filter(word => word.length >= MIN_TOPIC_WORD_LENGTH && !NON_TOPIC_WORDS.has(word))
    .map(word => toSingular(word).replace(TOPIC_SUFFIX_PATTERN, ''));
}

/** Prefers the part with the step's own amount, then the one whose section or purpose the step names. */
function narrowParts(
  parts: ListedPart[],
  { amount }: MentionPhrase,
  topics: string[]
): ListedPart[] {
  const tests = [
    (part: ListedPart) =>
      part.amount?.quantity === amount?.value.quantity &&
      part.amount?.unit === amount?.value.unit &&
      amount !== null,
    ...topics.map(
      topic => (part: ListedPart) => getTopicWords(part).some(word => topic.includes(word))
    ),
    (part: ListedPart) =>
      !part.purposes.some(({ start }) => PURPOSE_START_PATTERN.test(part.lineText.slice(start))),
  ];
  return tests.reduce((candidates, test) => {
    const matchingParts = candidates.length > 1 ? candidates.filter(test) : candidates;
    return matchingParts.length > 0 ? matchingParts : candidates;
  }, parts);
}

function getTextAfter(text: string, index: number): string {
  return text.slice(index, index + SENTENCE_WINDOW_LENGTH);
}

export function getSentence(text: string, index: number): string {
  const textBefore = text
    .slice(Math.max(0, index - SENTENCE_WINDOW_LENGTH), index)
    .split(SENTENCE_BREAK_PATTERN)
    .pop();
  return `${textBefore}${getTextAfter(text, index).split(SENTENCE_BREAK_PATTERN)[0]}`.toLowerCase();
}

export function createPartUse(
  text: string,
  mention: ResolvedMention,
  stepHeading: string
): PartUse {
  const { reference, match } = mention;
  const parts = reference.kind === 'listed' ? reference.parts : [];
  const [part] = parts;
  const listedWords =
    part?.lineText
      .slice(part.amountSpan.end, part.foods[0]?.span.end)
      .toLowerCase()
      .split(' ')
      .slice(0, -1) ?? [];
  const phrase = readMentionPhrase(
    text,
    match.span.start,
    listedWords.filter(word => word.length >= MIN_TOPIC_WORD_LENGTH)
  );
  if (parts.length < 2) {
    return { text, mention, parts, phrase };
  }
  const topics = [
    getSentence(text, match.span.start),
    stepHeading.toLowerCase(),
    text.toLowerCase(),
  ];
  return { text, mention, parts: narrowParts(parts, phrase, topics), phrase };
}

/** Returns true when the food only describes another noun: "butter mixture", "yogurt dressing". */
export function isAttributive({ text, mention }: PartUse): boolean {
  const [, separator, nextWord = ''] =
    NEXT_WORD_PATTERN.exec(getTextAfter(text, mention.match.span.end)) ?? [];
  return separator === ' '
    ? (COMPONENT_NOUNS.has(toSingular(nextWord.toLowerCase())) && nextWord !== 'in') ||
        FORM_PATTERN.test(` ${nextWord}`)
    : separator !== undefined;
}
