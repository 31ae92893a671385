/** Keys each line by its text and occurrence number, so that a key survives edits to other lines. */
export function indexLines<TLine extends { text: string }>(lines: TLine[]): Map<string, TLine> {
  const occurrenceCounts = new Map<string, number>();
  return new Map(
    lines.map(line => {
      const occurrenceCount = (occurrenceCounts.get(line.text) ?? 0) + 1;
      occurrenceCounts.set(line.text, occurrenceCount);
      return [`${occurrenceCount}:${line.text}`, line];
    })
  );
}
