import type { Amount } from '@/domain/amounts/parseAmount';
import type { Unit } from '@/domain/amounts/units';
import type { FoodContents, FoodKey } from '@/domain/foods/types';
import type { LabelReading } from '@/domain/labels/readLabel';
import type { Allergen } from '@/schemas/allergenKeys';

/** What a food does in a recipe. */
export type Role =
  | 'baking'
  | 'binder'
  | 'boiledEgg'
  | 'bread'
  | 'coating'
  | 'custard'
  | 'eggDish'
  | 'emulsifier'
  | 'enriching'
  | 'foam'
  | 'friedEgg'
  | 'frying'
  | 'glaze'
  | 'greasing'
  | 'icing'
  | 'leavening'
  | 'liquid'
  | 'melted'
  | 'pastry'
  | 'spreading'
  | 'thickener'
  | 'whipping';

interface FixedMeasure {
  quantity: number;
  unit: Unit;
}

/** A part of a home-made product: a fraction of the line's amount, or a measure per portion. */
export type Component = { name: string } & ({ fraction: number } | FixedMeasure);

/** A food that can be offered as a substitute. */
export interface Product {
  /** Identifies the product in a stored choice. Default: `name`. */
  id?: string;
  /** As written inside a sentence. It names the base: "oat drink", never "plant milk". */
  name: string;
  /** The name of one item of a countable product. */
  singularName?: string;
  ingredientKeys: readonly FoodKey[];
  /** Ingredients that some brands add, beyond those that the catalog lists. */
  possibleKeys?: readonly FoodKey[];
  /** The contents of a food that no catalog key describes, such as milk-free stock. */
  contents?: FoodContents;
  /** One pack's ingredient list, followed by any scanned labels. Screening reads them in place of the keys. */
  labels?: LabelReading[];
  /** The `labels` that must be read in full, and not only be free of warnings. */
  requiredLabels?: LabelReading[];
  unrecognizedIngredients?: readonly string[];
  /** True for the feed that a baby already has, which needs no screening. */
  isUsualFeed?: boolean;
  minAgeInMonths?: number;
  /** True when the product, or a component, has an ingredient list that varies by brand. */
  isShopBought?: boolean;
  components?: readonly Component[];
  /** The grams or millilitres that the fixed measures of `components` are for. Default: one cup. */
  portionSize?: number;
  /** How to combine `components`. */
  instruction?: string;
  /** Preparation words of the original line that also apply to this product. */
  preparationWords?: readonly string[];
}

/** A score from 1 to 10 for the similarity to the original food, and a note of a few words. */
type Rating = readonly [score: number, note: string];

export interface SubstituteRule {
  product: Product;
  taste: Rating;
  texture: Rating;
  /** The only roles in which the rule works. A rule without roles works in all, but ranks lower. */
  roles?: readonly Role[];
  /** The new quantity divided by the original quantity. Default: 1. */
  ratio?: number;
  /** Replaces `ratio` for an amount that is not a weight. */
  volumeRatio?: number;
  /**
   * Replaces the ratios. `listed` is the line's amount in any unit, and with `pack` the product's
   * own instructions give the amount.
   */
  amount?: Amount | 'listed' | 'pack';
  /** The largest workable quantity of the original food, in grams or millilitres. */
  maxQuantity?: number;
}

/** The rules for some catalog foods and for their members that have no rule set of their own. */
export interface RuleSet {
  id: string;
  foodKeys: readonly FoodKey[];
  /** Limits the set to lines with this wording, where one key covers several forms of a food. */
  textPattern?: RegExp;
  /** The roles that the food can have, in the order in which their patterns are tested. */
  roles?: readonly Role[];
  defaultRole?: Role;
  /** The size of one counted unit. `item` is a count without a unit, as in "2 eggs". */
  unitMeasures?: Partial<Record<Unit | 'item', FixedMeasure>>;
  /** Names the item in the ratio of a line without an amount: "3 tbsp per egg". */
  itemName?: string;
  /** True when one item is replaced by one item, as with tortillas. */
  isCountable?: boolean;
  /** True when one slice is replaced by one slice, as with bread. */
  isSliceable?: boolean;
  rules: readonly SubstituteRule[];
}

export interface DietaryProfile {
  childId: string;
  ageInMonths: number | null;
  allergies: (Allergen & { confirmed: boolean })[];
}
