import { decodeHTML } from 'entities/decode';

import { normalizeLine } from '@/domain/amounts/normalizeLine';

import { getComparableWords, isControlText } from './pageText';
import { toHeadingEntry, type ListEntry } from './types';

interface TextBlock {
  text: string;
  /** True for a heading element, bold text, or a paragraph that introduces a list. */
  isHeadingCandidate: boolean;
  endOffset: number;
}

const BLOCK_TAGS = new Set([
  'br',
  'div',
  'dd',
  'dt',
  'li',
  'p',
  'tr',
  'ul',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
]);
const HEADING_TAGS = new Set(['b', 'strong', 'legend', 'caption', 'h2', 'h3', 'h4', 'h5', 'h6']);
const IGNORED_TAGS = new Set(['button', 'script', 'select', 'style', 'svg']);
/** The text before "ngredient" in a class name, an id or a heading. */
const LIST_START_PATTERN = /(?:(?:class|id|itemprop)=["']?[\w -]*|>\s*)i$/i;
/** Inline tags are most of a recipe card's markup, and removing them is faster than parsing them. */
const INLINE_TAG_PATTERN = /<\/?(?:span|a|input|label|img|path)\b[^<>]*>/g;
/** A tag, or the start of a chunk, and the text after it. */
const TAG_PATTERN = /(?:<(\/?)(\w*)\b([^<>]*)>|<[^<>]*>|^)([^<]*)/g;
const HEADING_CLASS_PATTERN = /class="[^"]*(?:head|title)/;
const MAX_TAG_LENGTH = 300;
const MAX_OCCURRENCE_COUNT = 500;
const CHUNK_LENGTH = 2000;
const MAX_PARSED_LENGTH = 120_000;
/** A list has ended, or was not the recipe's, after this many blocks that match no ingredient. */
const MAX_UNMATCHED_BLOCK_COUNT = 15;
/** The number of ingredients that a block is compared with, since the markup can have extra ones. */
const LOOKAHEAD_COUNT = 3;
const MIN_SHARED_WORD_RATIO = 0.6;
const MAX_HEADING_LENGTH = 70;

/** Scans `html` from `startOffset` as far as the caller reads. A parser takes several times as long. */
function* readTextBlocks(
  html: string,
  startOffset: number,
  maxLength: number
): Generator<TextBlock> {
  const blocks: TextBlock[] = [];
  let offset = startOffset;
  let text = '';
  let isHeadingCandidate = false;
  let isInListItem = false;
  let ignoredDepth = 0;

  function endBlock(tagName: string): void {
    // The blocks inside a list item are the columns of one ingredient.
    if (!BLOCK_TAGS.has(tagName) || (isInListItem && tagName === 'div')) {
      return;
    }
    if (text !== '') {
      blocks.push({ text: decodeHTML(text), isHeadingCandidate, endOffset: offset });
    }
    text = '';
    isHeadingCandidate = false;
  }

  function openTag(name: string, attributes: string): void {
    const previousBlock = blocks.at(-1);
    if (name === 'ul' && previousBlock) {
      previousBlock.isHeadingCandidate = true;
    }
    isInListItem ||= name === 'li';
    ignoredDepth += Number(IGNORED_TAGS.has(name));
    isHeadingCandidate ||=
      text === '' && (HEADING_TAGS.has(name) || HEADING_CLASS_PATTERN.test(attributes));
  }

  function closeTag(name: string): void {
    isInListItem &&= name !== 'li' && name !== 'ul';
    ignoredDepth = Math.max(0, ignoredDepth - Number(IGNORED_TAGS.has(name)));
  }

  function scanChunk(chunk: string): void {
    for (const match of chunk.replace(INLINE_TAG_PATTERN, ' ').matchAll(TAG_PATTERN)) {
      const [, slash, name = '', attributes = '', followingText = ''] = match;
      endBlock(name);
      if (slash) {
        closeTag(name);
      } else {
        openTag(name, attributes);
      }
      text = ignoredDepth > 0 ? text : `${text} ${followingText}`.trim();
    }
  }

  const endOffset = Math.min(html.length, startOffset + maxLength);
  while (offset < endOffset) {
    const chunkOffset = offset;
    const nextTagOffset = html.indexOf('<', offset + CHUNK_LENGTH);
    offset = nextTagOffset < 0 ? endOffset : Math.min(nextTagOffset, endOffset);
    scanChunk(html.slice(chunkOffset, offset));
    // The last block is held back, because a list in the next chunk makes it a heading candidate.
    yield* blocks.splice(0, blocks.length - 1);
  }
  yield* [...blocks, { text: '', isHeadingCandidate: false, endOffset }];
}

/** Uses `indexOf`, because a pattern over the whole page is many times slower without a JIT. */
function* findListOffsets(html: string): Generator<number> {
  let index = html.indexOf('ngredient', html.indexOf('<body'));
  for (let count = 0; index >= 0 && count < MAX_OCCURRENCE_COUNT; count += 1) {
    const precedingText = html.slice(Math.max(0, index - MAX_TAG_LENGTH), index);
    const tagIndex = precedingText.lastIndexOf('<');
    if (tagIndex >= 0 && LIST_START_PATTERN.test(precedingText.slice(tagIndex))) {
      yield index - precedingText.length + tagIndex;
    }
    index = html.indexOf('ngredient', index + 1);
  }
}

function isSameIngredient(blockWords: string[], entryWords: string[]): boolean {
  const sharedCount = entryWords.filter(word => blockWords.includes(word)).length;
  return sharedCount > 0 && sharedCount >= entryWords.length * MIN_SHARED_WORD_RATIO;
}

function readHeading({ text, isHeadingCandidate }: TextBlock): string | null {
  const line = isHeadingCandidate ? normalizeLine(text) : '';
  const isHeading =
    line.length <= MAX_HEADING_LENGTH && /^\D{3}/.test(line) && !/[.!?]$/.test(line);
  return isHeading && !isControlText(line) ? line : null;
}

interface Alignment {
  headingsByIndex: Map<number, string>;
  matchCount: number;
  endOffset: number;
}

/** Matches `blocks` to the entries in order, and collects the headings between the matches. */
function alignBlocks(blocks: Iterable<TextBlock>, entryWords: string[][]): Alignment {
  const alignment: Alignment = { headingsByIndex: new Map(), matchCount: 0, endOffset: 0 };
  let nextIndex = 0;
  let unmatchedCount = 0;
  let heading: string | null = null;

  for (const block of blocks) {
    alignment.endOffset = block.endOffset;
    const blockWords = getComparableWords(block.text);
    const blockHeading = readHeading(block);
    // A heading such as "Butter icing" also has every word of the ingredient "50 g butter".
    const distance = entryWords
      .slice(nextIndex, nextIndex + LOOKAHEAD_COUNT)
      .findIndex(words =>
        blockHeading ? words.join() === blockWords.join() : isSameIngredient(blockWords, words)
      );
    if (distance < 0) {
      // A bold name in its own column repeats words of an adjacent ingredient.
      const isColumn = entryWords
        .slice(Math.max(0, nextIndex - 1), nextIndex + 1)
        .some(words => blockWords.every(word => words.includes(word)));
      heading = isColumn && !blockHeading?.endsWith(':') ? null : blockHeading;
      unmatchedCount += 1;
    } else {
      if (heading) {
        alignment.headingsByIndex.set(nextIndex + distance, heading);
      }
      alignment.matchCount += 1;
      nextIndex += distance + 1;
      unmatchedCount = 0;
      heading = null;
    }
    if (nextIndex === entryWords.length || unmatchedCount > MAX_UNMATCHED_BLOCK_COUNT) {
      break;
    }
  }
  return alignment;
}

/** Inserts the group headings of the visible list in `html`, which schema.org markup omits. */
export function addGroupHeadings(entries: ListEntry[], html: string): ListEntry[] {
  const entryWords = entries.map(entry => getComparableWords(entry.text));
  let parsedOffset = 0;
  let remainingLength = MAX_PARSED_LENGTH;

  for (const offset of findListOffsets(html)) {
    if (offset < parsedOffset) {
      continue;
    }
    const blocks = readTextBlocks(html, offset, remainingLength);
    const { headingsByIndex, matchCount, endOffset } = alignBlocks(blocks, entryWords);
    if (matchCount * 2 > entries.length) {
      return entries.flatMap((entry, index) => {
        const heading = headingsByIndex.get(index);
        return heading && !entry.isHeading ? [toHeadingEntry(heading), entry] : entry;
      });
    }
    parsedOffset = endOffset;
    remainingLength -= endOffset - offset;
  }
  return entries;
}
