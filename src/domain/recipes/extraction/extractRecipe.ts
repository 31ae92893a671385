import { addGroupHeadings } from './addGroupHeadings';
import { readHeadedSections } from './readHeadedSections';
import { readJsonLd } from './readJsonLd';
import { readMicrodata } from './readMicrodata';
import { parseYield, type RecipeYield } from './recipeDetails';
import { selectImageUrl } from './selectImageUrl';
import { selectSubrecipes } from './selectSubrecipes';
import { MarkupLimitError, toIngredientEntry, type ListEntry, type RecipeMarkup } from './types';
import { splitIngredientList } from '../parsing/splitIngredientList';

export type RecipePart = Pick<RecipeMarkup, 'title' | 'entries' | 'steps'>;

export interface ExtractedRecipe extends RecipePart {
  recipeYield: RecipeYield | null;
  totalMinutes: number | null;
  imageUrl: string | null;
  subrecipes: RecipePart[];
  /** The page's other recipes, which are not checked. */
  otherTitles: string[];
}

export type ExtractionFailure = 'noRecipe' | 'truncated' | 'tooComplex' | 'recipeTooLong';

type ExtractionResult =
  { status: 'extracted'; recipe: ExtractedRecipe } | { status: ExtractionFailure };

/** The end of a word that a quantity follows without a space: "50g butter200ml milk". */
const CONCATENATION_PATTERN = /([a-zà-ÿ]{3}|\))(?=[\d¼-¾⅐-⅞])/gi;
/** For the ingredients and steps of all recipes on a page. */
const MAX_TEXT_LENGTH = 100_000;
const DOCUMENT_END_TAGS = ['</html', '</body', '</HTML', '</BODY'];

/** Repairs the "butter (, cold)" and "flour ((sifted))" that a common recipe plugin writes. */
function repairBrackets(ingredient: string): string {
  return ingredient.replace(/\( ?, ?/g, '(').replace(/\(\(([^()]*)\)\)/g, '($1)');
}

function splitConcatenatedIngredients({ text }: ListEntry): ListEntry[] {
  const lines = text.replace(CONCATENATION_PATTERN, '$1\n').split('\n');
  return (lines.length > 1 ? lines : splitIngredientList(text)).map(toIngredientEntry);
}

function repairEntries(recipe: RecipeMarkup): RecipeMarkup {
  const entries = recipe.entries.map(entry => ({ ...entry, text: repairBrackets(entry.text) }));
  return {
    ...recipe,
    entries: entries.length === 1 ? entries.flatMap(splitConcatenatedIngredients) : entries,
  };
}

/** A minified page omits every optional end tag, `</head>` included, but ends with a whole tag. */
function isTruncated(html: string): boolean {
  const hasDocumentEnd = DOCUMENT_END_TAGS.some(tag => html.lastIndexOf(tag) >= 0);
  return !hasDocumentEnd && (/<\/head>/i.test(html) || !html.trimEnd().endsWith('>'));
}

function readPage(html: string, pageUrl: string): ExtractionResult {
  const recipes =
    readJsonLd(html) ?? [readMicrodata(html) ?? readHeadedSections(html) ?? []].flat();
  const lines = recipes.flatMap(({ entries, steps }) => [
    ...entries.map(({ text }) => text),
    ...steps,
  ]);
  if (lines.join().length > MAX_TEXT_LENGTH) {
    return { status: 'recipeTooLong' };
  }
  const [mainRecipe, ...otherRecipes] = recipes.map(repairEntries);
  if (!mainRecipe) {
    return { status: 'noRecipe' };
  }
  if (isTruncated(html)) {
    return { status: 'truncated' };
  }
  const { title, entries, steps, images, yieldTexts, totalMinutes } = mainRecipe;
  return {
    status: 'extracted',
    recipe: {
      title,
      entries: addGroupHeadings(entries, html),
      steps,
      recipeYield: parseYield(yieldTexts),
      totalMinutes,
      imageUrl: selectImageUrl(images, html, pageUrl),
      ...selectSubrecipes(mainRecipe, otherRecipes),
    },
  };
}

/** Reads the schema.org recipes of `html` or, without any, its headed ingredient lists. */
export function extractRecipe(html: string, pageUrl: string): ExtractionResult {
  try {
    return readPage(html, pageUrl);
  } catch (error) {
    if (error instanceof MarkupLimitError) {
      return { status: 'tooComplex' };
    }
    throw error;
  }
}
