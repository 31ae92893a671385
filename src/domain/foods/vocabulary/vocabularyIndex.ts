import { memoize } from '../memoize';
import { tokenizeText, type WordRules } from '../tokenizeText';
import type { Meaning, Vocabulary, VocabularyEntry } from './vocabulary';

interface IndexEntry {
  meaning: Meaning | undefined;
  /** True when a longer phrase starts with these tokens. */
  isPrefix: boolean;
}

/** Keyed by token values joined with a space. */
type Partition = ReadonlyMap<string, IndexEntry>;

/** Parallel arrays, which avoid one allocation for each phrase. */
interface PhraseGroup {
  phrases: string[];
  meanings: Meaning[];
}

const ASCII_PHRASE_PATTERN = /^[A-Za-z ]+$/;
const ASCII_START_PATTERN = /^[A-Za-z]{2}/;
const EMPTY_PARTITION: Partition = new Map();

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
  private readonly groups = new Map<string, PhraseGroup>();
  private readonly partitions = new Map<string, Partition>();
  /** The union of `partitions`, which makes most lookups a single step. */
  private readonly entries = new Map<string, IndexEntry>();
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
    const entry = this.entries.get(value);
    return entry || this.isComplete ? entry : this.getPartition(getPartitionKey(value)).get(value);
  }

  getMeaning(value: string): Meaning | undefined {
    return this.getEntry(value)?.meaning;
  }

  getPartition(key: string): Partition {
    return this.partitions.get(key) ?? this.buildPartition(key);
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
      this.getPartition(key);
      yield;
    }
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

  private buildPartition(key: string): Partition {
    if (!this.getPartitionKeys().has(key)) {
      return EMPTY_PARTITION;
    }
    const partition = new Map(this.baseIndex?.getPartition(key));
    const { phrases = [], meanings = [] } = this.groups.get(key) ?? {};
    // In reverse order, a phrase overwrites the later phrases and those of `baseIndex`.
    for (let index = phrases.length - 1; index >= 0; index--) {
      let value = '';
      for (const tokenValue of getPhraseValues(phrases[index] ?? '', this.rules)) {
        if (value) {
          partition.set(value, { meaning: partition.get(value)?.meaning, isPrefix: true });
        }
        value = value ? `${value} ${tokenValue}` : tokenValue;
      }
      const isPrefix = partition.get(value)?.isPrefix ?? false;
      partition.set(value, { meaning: meanings[index], isPrefix });
    }
    partition.forEach((entry, value) => this.entries.set(value, entry));
    this.partitions.set(key, partition);
    this.isComplete = this.partitions.size === this.getPartitionKeys().size;
    return partition;
  }
}

export const getVocabularyIndex = memoize(
  (vocabulary: Vocabulary): VocabularyIndex => new VocabularyIndex(vocabulary)
);
