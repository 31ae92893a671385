import { normalizeLine } from '@/domain/amounts/normalizeLine';
import { matchFoods } from '@/domain/foods/matchFoods';
import { removeNulPadding } from '@/domain/foods/removeNulPadding';
import type { TextAnalysis } from '@/domain/foods/types';

import { classifyLine, isProse, isTerseStep, type ClassifiedLine } from './classifyLine';
import { joinHyphenatedWords, separateTabbedFoods, separateUnits } from './repairWords';

/** One line of the text as its writer meant it. */
export interface SourceLine extends ClassifiedLine {
  analysis: TextAnalysis;
  /** True after a blank line, in a text that does not put one after every line. */
  isBlockStart: boolean;
}

interface WrappedLine {
  rows: [ClassifiedLine, ...ClassifiedLine[]];
  isAfterBlank: boolean;
}

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INLINE_MARKER_PATTERN = /(^|\. )(ingredients|method|instructions|directions) ?: (?=\S)/gi;
const INLINE_BULLET_PATTERN = / (?=[\u25a0-\u25ff\u2610-\u2612\u2705\u2713\u2714])/g;
const SEPARATOR_LINE_PATTERN = /^[-–—_=*~#.,;:| ]*$/;
const OPEN_ENDING_PATTERN = /(?:,| (?:and|or|of|the|a|to|for|with|at|into|until|about|then))$/;
/** A shorter line ended before the margin, so it was not wrapped. */
const MIN_WRAPPED_LENGTH = 28;

/** Removes the artifacts that copying from a page or a document leaves in `line`. */
export function cleanLine(line: string): string {
  return separateUnits(normalizeLine(separateTabbedFoods(line)));
}

/** Puts each inline section marker and check box of `row` on a line of its own. */
function splitInlineItems(row: string): string {
  const text = row.includes(':') ? row.replace(INLINE_MARKER_PATTERN, '$1\n$2\n') : row;
  return text.replace(INLINE_BULLET_PATTERN, '\n').trim();
}

function splitRows(text: string): string[] {
  const rows = joinHyphenatedWords(removeNulPadding(text)).trim().split(LINE_BREAK_PATTERN);
  return rows.map(cleanLine).map(splitInlineItems).join('\n').split('\n');
}

/** Returns true when a page's margin, and not its writer, put `row` on a line of its own. */
function isContinuation(row: ClassifiedLine, { rows }: WrappedLine): boolean {
  const first = rows[0];
  const previousText = rows.at(-1)?.text ?? '';
  if (row.isListItem || row.form.endsWith('Marker') || /[.!?:]$/.test(previousText)) {
    return false;
  }
  const isLowercase = /^[a-z(]/.test(row.text);
  if (isProse(first)) {
    const isWrapped = isLowercase && previousText.length >= MIN_WRAPPED_LENGTH;
    const isNewStep = row.form === 'instruction' && /^[a-z]/.test(first.text);
    return OPEN_ENDING_PATTERN.test(previousText) || (isWrapped && !isNewStep);
  }
  if (!isLowercase || !first.ingredient.amount || row.ingredient.amount || rows.length > 1) {
    return false;
  }
  // Two lines that each name a food stay apart, so that a join never hides one: "rice" and "milk".
  const foodCounts = [first, row].map(({ text }) => matchFoods(text).matches.length);
  return (
    foodCounts.includes(0) && !isProse(row) && matchFoods(`${first.text} ${row.text}`).isRecognized
  );
}

function joinRows({ rows }: WrappedLine): ClassifiedLine {
  const first = rows[0];
  if (rows.length === 1) {
    return first;
  }
  return { ...classifyLine(rows.map(row => row.text).join(' ')), isListItem: first.isListItem };
}

/** Splits `recipeText` into lines, without blank lines and separators, and joins wrapped lines. */
export function splitSourceLines(recipeText: string): SourceLine[] {
  const wrappedLines: WrappedLine[] = [];
  let isAfterBlank = false;
  for (const row of splitRows(recipeText).map(classifyLine)) {
    const previous = wrappedLines.at(-1);
    const isBlank = SEPARATOR_LINE_PATTERN.test(row.text);
    if (!isBlank && previous && !isAfterBlank && isContinuation(row, previous)) {
      previous.rows.push(row);
    } else if (!isBlank) {
      wrappedLines.push({ rows: [row], isAfterBlank });
    }
    isAfterBlank = isBlank;
  }

  const isDoubleSpaced = wrappedLines.slice(1).every(line => line.isAfterBlank);
  return wrappedLines.map((wrappedLine, index) => {
    const line = joinRows(wrappedLine);
    const analysis = matchFoods(line.text);
    const isBlockStart = wrappedLine.isAfterBlank && !(isDoubleSpaced && wrappedLines.length > 2);
    const isStep = isTerseStep(line, analysis, wrappedLines[index + 1]?.rows[0]);
    const { text, ingredient, isListItem } = line;
    const form = isStep ? 'instruction' : line.form;
    return { text, form, ingredient, isListItem, analysis, isBlockStart };
  });
}
