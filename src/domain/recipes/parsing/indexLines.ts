/** Keys each line by its text and occurrence number, so that a key survives edits to other lines. */
export function mapKeyedLines<TLine extends { text: string }, TResult>(
  lines: TLine[],
  mapLine: (line: TLine, key: string, index: number) => TResult
): TResult[] {
  const occurrenceCounts = new Map<string, number>();
  return lines.map((line, index) => {
    const occurrenceCount = (occurrenceCounts.get(line.text) ?? 0) + 1;
    occurrenceCounts.set(line.text, occurrenceCount);
    return mapLine(line, `${occurrenceCount}:${line.text}`, index);
  });
}

export function indexLines<TLine extends { text: string }>(lines: TLine[]): Map<string, TLine> {
  return new Map(mapKeyedLines(lines, (line, key) => [key, line]));
}
