import type { TextSpan } from '@/domain/foods/types';

export function isInside(span: TextSpan, outer: TextSpan): boolean {
  return span.start >= outer.start && span.end <= outer.end;
}

/** Overwrites each of `spans` with "(", so that every other index stays valid. */
export function maskSpans(text: string, spans: TextSpan[]): string {
  return spans.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + '('.repeat(end - start) + masked.slice(end),
    text
  );
}

/** `pattern` must be global. */
export function findSpans(pattern: RegExp, text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  for (let result = pattern.exec(text); result; result = pattern.exec(text)) {
    spans.push({ start: result.index, end: result.index + result[0].length });
  }
  return spans;
}
