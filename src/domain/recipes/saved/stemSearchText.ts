/** Cuts each word of `searchText` to the part that its singular and its plural share. */
export function stemSearchText(searchText: string): string {
  return searchText.replace(/(?<=\p{L}{3})(?:ies|ves|y|f|(?<=ch|sh|o)es|(?<!s)s)(?!\p{L})/giu, '');
}
