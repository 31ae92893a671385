import { memoize } from '../memoize';
import { tokenizeText, type WordRules } from '../tokenizeText';
import type { FoodKey } from '../types';
import type { Meaning, Vocabulary, VocabularyEntry } from './vocabulary';

interface IndexEntry {
  meaning: Meaning | undefined;
  /** True when a longer phrase starts with these tokens. */
  isPrefix: boolean;
}

/** Parallel arrays, which avoid one allocation for each phrase. */
interface PhraseGroup {
  phrases: string[];
  meanings: Meaning[];
}

const ASCII_PHRASE_PATTERN = /^[A-Za-z ]+$/;
const ASCII_START_PATTERN = /^[A-Za-z]{2}/;

/** Returns the token values of `phrase`. Most phrases skip the tokenizer, to shorten indexing. */
export function getPhraseValues(phrase: string, rules: WordRules): string[] {
  return ASCII_PHRASE_PATTERN.test(phrase)
    ? phrase.toLowerCase().split(' ').map(rules.stemWord)
    : tokenizeText(phrase, rules).map(token => token.value);
}

/** Returns the first two characters of the first token of `value`. */
function getPartitionKey(value: string): string {
  return value.slice(0, value[1] === ' ' ? 1 : 2);
}

function getPhrasePartitionKey(phrase: string, rules: WordRules): string {
  return ASCII_START_PATTERN.test(phrase)
    ? phrase.slice(0, 2).toLowerCase()
    : getPartitionKey(getPhraseValues(phrase, rules).join(' '));
}

/**
 * Maps phrases to meanings. Each partition is built on its first lookup, so that a short text does
 * not pay for indexing the whole catalog.
 */
export class VocabularyIndex {
  /** The phrases of each partition that is not built yet. */
  private readonly groups = new Map<string, PhraseGroup>();
  /** Keyed by token values joined with a space. Has only what differs from `baseIndex`. */
  private readonly entries = new Map<string, IndexEntry>();
  private readonly wordsByPartition = new Map<string, string[]>();
  private readonly ungroupedEntries: Iterator<VocabularyEntry>;
  private readonly baseIndex: VocabularyIndex | undefined;
  private readonly rules: WordRules;
  private partitionKeys: ReadonlySet<string> | undefined;
  private isComplete = false;

  constructor(vocabulary: Vocabulary) {
    this.rules = vocabulary;
    this.baseIndex = vocabulary.baseVocabulary && getVocabularyIndex(vocabulary.baseVocabulary);
    this.ungroupedEntries = vocabulary.getEntries()[Symbol.iterator]();
  }

  getEntry(value: string): IndexEntry | undefined {
    if (!this.isComplete) {
      this.buildPartition(getPartitionKey(value));
    }
    return this.entries.get(value) ?? this.baseIndex?.entries.get(value);
  }

  getMeaning(value: string): Meaning | undefined {
    return this.getEntry(value)?.meaning;
  }

  getFoodKey(value: string): FoodKey | null {
    const meaning = this.getEntry(value)?.meaning;
    return meaning?.type === 'food' ? meaning.key : null;
  }

  /** Returns the one-word phrases of a partition, with those of `baseIndex`. */
  getWords(key: string): string[] {
    this.buildPartition(key);
    const baseWords = this.baseIndex?.getWords(key) ?? [];
    return [...new Set([...baseWords, ...(this.wordsByPartition.get(key) ?? [])])];
  }

  getPartitionKeys(): ReadonlySet<string> {
    while (!this.partitionKeys) {
      this.groupNextEntry();
    }
    return this.partitionKeys;
  }

  /** Builds the whole index, yielding after each entry and each partition. */
  *prepare(): Generator<void> {
    while (!this.partitionKeys) {
      this.groupNextEntry();
      yield;
    }
    for (const key of this.partitionKeys) {
      this.buildPartition(key);
      yield;
    }
    this.isComplete = true;
  }

  /** Sets `partitionKeys` when no entry remains. */
  private groupNextEntry(): void {
    const result = this.ungroupedEntries.next();
    if (result.done) {
      const baseKeys = this.baseIndex?.getPartitionKeys() ?? [];
      this.partitionKeys = new Set([...this.groups.keys(), ...baseKeys]);
      return;
    }
    const { phrases, meaning } = result.value;
    phrases.forEach(phrase => {
      const key = getPhrasePartitionKey(phrase, this.rules);
      const group = this.groups.get(key);
      if (group) {
        group.phrases.push(phrase);
        group.meanings.push(meaning);
      } else {
        this.groups.set(key, { phrases: [phrase], meanings: [meaning] });
      }
    });
  }

  private buildPartition(key: string): void {
    this.getPartitionKeys();
    this.baseIndex?.buildPartition(key);
    const group = this.groups.get(key);
    if (!group) {
      return;
    }
    this.groups.delete(key);
    const { entries, baseIndex } = this;
    const findEntry = (value: string): IndexEntry | undefined =>
      entries.get(value) ?? baseIndex?.entries.get(value);
    const words: string[] = [];
    // In reverse order, a phrase overwrites the later phrases and those of `baseIndex`.
    for (let index = group.phrases.length - 1; index >= 0; index--) {
      const meaning = group.meanings[index];
      let value = '';
      for (const tokenValue of getPhraseValues(group.phrases[index] ?? '', this.rules)) {
        const prefixEntry = findEntry(value);
        if (value && !prefixEntry?.isPrefix) {
          entries.set(value, { meaning: prefixEntry?.meaning, isPrefix: true });
        }
        value = value ? `${value} ${tokenValue}` : tokenValue;
      }
      entries.set(value, { meaning, isPrefix: findEntry(value)?.isPrefix ?? false });
      if (!value.includes(' ')) {
        words.push(value);
      }
    }
    this.wordsByPartition.set(key, words);
  }
}

export const getVocabularyIndex = memoize(
  (vocabulary: Vocabulary): VocabularyIndex => new VocabularyIndex(vocabulary)
);
