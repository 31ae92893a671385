function normalizeLine(line: string): string {
  return line.replace(/\s+/g, '').toLowerCase();
}

/** Returns the number of leading `nextLines` that repeat the trailing `lines`. */
function countOverlappingLines(lines: string[], nextLines: string[]): number {
  const keys = lines.map(normalizeLine);
  const nextKeys = nextLines.map(normalizeLine);
  for (let count = Math.min(keys.length, nextKeys.length); count > 0; count -= 1) {
    if (keys.slice(-count).every((key, index) => key === nextKeys[index])) {
      return count;
    }
  }
  return 0;
}

/**
 * Appends `recognizedText` to `text`, without the lines in which consecutive photos overlap. A photo
 * never replaces `text`, because a long label or recipe takes several.
 */
export function appendRecognizedText(text: string, recognizedText: string): string {
  if (text.trim() === '' || recognizedText === '') {
    return recognizedText || text;
  }
  const lines = text.trimEnd().split('\n');
  const nextLines = recognizedText.split('\n');
  return [...lines, ...nextLines.slice(countOverlappingLines(lines, nextLines))].join('\n');
}
