export interface ImageCandidate {
  /** As written in the page, so possibly relative. */
  url: string;
  /** The declared width in pixels. */
  width?: number;
}

/** The plain text of a page's recipe. */
export interface RecipeMarkup {
  title: string;
  /** Includes any section headings that the page lists among the ingredients. */
  ingredients: string[];
  steps: string[];
  images: ImageCandidate[];
}
