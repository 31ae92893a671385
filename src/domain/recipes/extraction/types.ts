export interface ImageCandidate {
  /** As written in the page, so possibly relative. */
  url: string;
  /** The declared width in pixels. */
  width?: number;
}

/** An ingredient, or the heading of the ingredients that follow it. */
export interface ListEntry {
  text: string;
  isHeading: boolean;
}

/** The plain text of one recipe on a page. */
export interface RecipeMarkup {
  title: string;
  entries: ListEntry[];
  steps: string[];
  images: ImageCandidate[];
  /** Each form in which the page states the yield, such as "24" and "24 cookies". */
  yieldTexts: string[];
  totalMinutes: number | null;
}

/** Thrown for markup whose cost would grow faster than its length. */
export class MarkupLimitError extends Error {}

export function toIngredientEntry(text: string): ListEntry {
  return { text, isHeading: false };
}

export function toHeadingEntry(text: string): ListEntry {
  return { text, isHeading: true };
}
