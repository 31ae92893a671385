interface SectionedRow<TItem> {
  id: string;
  item: TItem;
  /** Null unless the row starts a section. */
  sectionTitle: string | null;
  isSectionEnd: boolean;
}

/** Groups consecutive `items` with the same title, as the rows of one virtualized list. */
export function addSectionTitles<TItem>(
  items: TItem[],
  describeItem: (item: TItem) => { id: string; title: string }
): SectionedRow<TItem>[] {
  return items
    .map(item => ({ item, ...describeItem(item) }))
    .map(({ id, item, title }, index, rows) => ({
      id,
      item,
      sectionTitle: title === rows[index - 1]?.title ? null : title,
      isSectionEnd: title !== rows[index + 1]?.title,
    }));
}
