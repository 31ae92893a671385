import type { TextSpan } from '@/domain/foods/types';
import type { LineWarning } from '@/schemas/swapResult';

export interface TextSegment {
  text: string;
  /**
   * `changed` marks words that replace a food, and `warning` a food that is still an allergen.
   * `possible` marks a reference to a possible match, whose warning is on its ingredient line.
   */
  mark: 'changed' | 'warning' | 'possible' | null;
}

/** Replaces a range of the original text. */
export interface TextEdit extends TextSpan, TextSegment {}

export interface AdaptedText {
  segments: TextSegment[];
  /** The ranges of the original text that `segments` replace or warn about. */
  markedSpans: TextSpan[];
  /** The warnings that still apply. */
  warnings: LineWarning[];
}

/** Applies `edits` and marks the spans of `warnings`. Of two that overlap, the first in the text applies. */
export function applyEdits(text: string, edits: TextEdit[], warnings: LineWarning[]): AdaptedText {
  if (edits.length === 0 && warnings.length === 0) {
    return { segments: [{ text, mark: null }], markedSpans: [], warnings };
  }
  const warningEdits = warnings.flatMap(({ spans }) =>
    spans.map((span): TextEdit => ({
      ...span,
      text: text.slice(span.start, span.end),
      mark: 'warning',
    }))
  );
  const segments: TextSegment[] = [];
  const markedSpans: TextSpan[] = [];
  let offset = 0;
  for (const { start, end, text: editText, mark } of [...edits, ...warningEdits].sort(
    (first, second) => first.start - second.start
  )) {
    if (start >= offset) {
      segments.push({ text: text.slice(offset, start), mark: null }, { text: editText, mark });
      offset = end;
      if (mark) {
        markedSpans.push({ start, end });
      }
    }
  }
  segments.push({ text: text.slice(offset), mark: null });
  return { segments: segments.filter(segment => segment.text !== ''), markedSpans, warnings };
}

export function joinSegments(segments: TextSegment[]): string {
  return segments.map(segment => segment.text).join('');
}
