const NUL_PADDING_PATTERN = /\0(?![^\0\s])/g;

/** Removes the NUL characters that end an exported field. One between two words stays a separator. */
export function removeNulPadding(text: string): string {
  return text.replace(NUL_PADDING_PATTERN, '');
}
