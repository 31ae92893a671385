import { EGG_VOLUME_ML } from './products/eggAlternatives';
import type { Role, RuleSet } from './types';

/**
 * The roles that the whole recipe matches. They are computed once, so that the cost stays linear.
 */
export interface RecipeRoles {
  fromTitle: Role[];
  fromMethod: Role[];
  fromIngredients: Role[];
}

export interface RoleEvidence {
  lineText: string;
  /** The heading of the line's section. */
  heading: string;
  /** The line's amount in grams or millilitres. */
  size: number | null;
  recipeRoles: RecipeRoles;
}

type RolePatterns = Partial<Record<Role, RegExp>>;

const LINE_ROLE_PATTERNS: RolePatterns = {
  binder: /\bbind/i,
  boiledEgg: /\b(?:boiled|hard[ -]?(?:boiled|cooked))\b/i,
  coating: /\b(?:coat(?:ing)?|dredg(?:e|ing)|dust(?:ing)?|breading|dipping|rolling)\b/i,
  eggDish: /\bscrambled?\b/i,
  foam: /\b(?:peaks?|stiff(?:ly)?|whipped|meringues?|separated)\b/i,
  friedEgg: /\b(?:fried|poached)\b/i,
  frying: /\b(?:fry(?:ing)?|saut[eé]\w*|for cooking|searing|roasting)/i,
  glaze: /\b(?:glaz(?:e|ing)|brush(?:ing)?|wash|beaten with)\b/i,
  greasing: /\b(?:greas(?:e|ing)|for (?:the )?(?:\w+ )?(?:tin|pan|dish|tray))/i,
  icing: /\b(?:icing|frosting|buttercream)\b/i,
  melted: /\bmelted\b/i,
  pastry: /\bpastry\b/i,
  spreading: /\b(?:spreading|to spread|to serve|for serving)\b/i,
  thickener: /\b(?:thicken(?:ing)?|roux|slurry)\b/i,
  whipping: /\b(?:whipped|for whipping|to whip|peaks?|chilled|cold)\b/i,
};

/** Patterns for a title or a section heading. */
const DISH_ROLE_PATTERNS: RolePatterns = {
  baking:
    /(?:cake|\b(?:sponge|muffin|cookie|biscuit|brownie|blondie|flapjack|loaf|bun|traybake|banana bread|batter|dough))s?\b/i,
  binder:
    /\b(?:cookie|biscuit|brownie|blondie|burger|meatball|meatloaf|(?:fish|crab|potato) ?cake|fritter|patty|pattie|pastry|crust|dough|stuffing)s?\b/i,
  boiledEgg:
    /\b(?:devill?ed|scotch eggs?|egg (?:salad|mayo\w*|sandwich\w*|curry)|boiled eggs?|ni[cç]oise|(?:potato|cobb|chef['’]?s) salad|ramen|kedgeree|dippy eggs?|egg (?:and|&) cress)\b/i,
  coating: /\b(?:coating|breading|breaded|schnitzel|katsu|nugget|goujon)s?\b/i,
  custard:
    /\b(?:custard|bread (?:and butter )?pudding|cheesecake|curd|ice cream|br[uû]l[eé]e|flan|carbonara|(?:pumpkin|pecan|lime) pie)s?\b/i,
  eggDish:
    /\b(?:omelett?e?|frittata|scrambled?|quiche|fried rice|egg (?:muffin|bite|cup)|french toast|eggy bread|strata|pad thai|stir[ -]?fry|chow mein|foo y[ou]+ng|egg drop|spanish tortilla|bhurji|breakfast burrito|(?<!easter |no )egg(?![ -](?:free|noodle|pasta|bread|roll|tart|nog)))s?\b/i,
  emulsifier: /\b(?:mayonnaise|aioli|hollandaise|dressing)\b/i,
  enriching: /\b(?:mash(?:ed)?|risotto|polenta|(?:white|cheese) sauce|b[eé]chamel)\b/i,
  foam: /\b(?:meringue|pavlova|mousse|macaron|macaroon|royal icing|angel food)s?\b(?! pie)/i,
  friedEgg:
    /\b(?:(?:fried|poached|baked) eggs?|shakshuka|benedict|eggs florentine|huevos|bibimbap|nasi goreng|croque madame)\b/i,
  frying: /\b(?:soup|curry|stew|gravy)\b/i,
  glaze: /\b(?:egg wash|glaze)\b/i,
  icing: /^(?:for the )?(?:\w+ ){0,2}(?:icing|frosting|buttercream)$/i,
  leavening: /(?:cake|\b(?:sponge|muffin|waffle|loaf|scone|traybake|cornbread|banana bread))s?\b/i,
  pastry: /\b(?:pastry|shortcrust|crust|tart|crumble|scone|shortbread|quiche)s?\b/i,
  spreading: /\b(?:sandwich(?:es)?|to serve)\b/i,
  thickener: /^(?:for the )?(?:\w+ ){0,2}(?:sauce|gravy|roux)$/i,
  whipping: /\b(?:mousse|pavlova|trifle|eton mess|whipped|tiramisu|fool|frosting|cheesecake)s?\b/i,
};

const METHOD_ROLE_PATTERNS: RolePatterns = {
  baking: /\b(?:cream|beat) (?:together )?(?:the )?butter\b/i,
  eggDish: /\b(?:and|then) scramble\b/i,
  foam: /\bwhites\b[^.]{0,80}\b(?:peaks|stiff)\b/i,
  pastry: /\b(?:rub|cut) in the butter\b|\brub the butter\b/i,
  whipping: /\bwhip (?:the )?(?:\w+ )?cream\b/i,
};

/** Patterns for the first sentence of the method that names an egg. */
const EGG_STEP_ROLE_PATTERNS: RolePatterns = {
  boiledEgg:
    /\b(?:boil(?:ed)?|peel(?:ed)?|halved?|quarter(?:ed)?|simmer|sliced?|steam) (?:the |your )?eggs?\b|\beggs? in(?:to)? .{0,20}\b(?:boiling|cold) water|\beggs?\b.{0,50}\b(?:cool|drain),? (?:and|then) peel\b/i,
  coating: /\b(?:dip|dredge|dunk)\b.{0,80}\begg/i,
  eggDish:
    /\b(?:scramble|cook) (?:the |your )?eggs?\b|\b(?:and|then|until) scrambled?\b|\bpush\b.{0,60}\ba?side\b|\beggs? (?:in)?to .{0,12}\bwok\b/i,
  friedEgg:
    /\b(?:fry|fried|poach(?:ed)?) (?:the |your |an )?eggs?\b|\b(?:break|crack)\b.{0,20}\beggs? (?:into|in|on|onto|over) .{0,20}\b(?:pan|skillet|top|wells?|hollows?)\b/i,
  glaze: /\b(?:brush|glaze)\b/i,
};

const FLOUR_PATTERN = /\b(?:flour|oats|ground almonds|cocoa|mix)\b/i;
const COLD_FAT_PATTERN =
  /\b(?:cold|chilled|frozen) (?:\w+ )?butter|\bbutter\W+(?:very )?(?:cold|chilled|frozen)/i;
const SWEETENER_PATTERN = /\b(?:sugar|syrup|honey|chocolate)\b/i;
const RAISING_AGENT_PATTERN = /\b(?:baking (?:powder|soda)|bicarb\w*|self[ -]ra?ising|cake mix)\b/i;
const YEAST_PATTERN =
  /\b(?:(?:dry|dried|instant|fresh|action|active|g|tsp|teaspoons?) yeast|starter)\b/i;
/** Foods that an egg can bind. A savoury recipe without any of them is an egg dish. */
const BINDABLE_FOOD_PATTERN =
  /\b(?:flour|oats?|\w*meal|\w*crumbs?|panko|mince|ground (?:almonds|beef|pork|lamb|turkey|chicken)|sugar|syrup|chocolate|cocoa|bananas?|mix|ricotta|semolina|mashed)\b/i;
const SAVOURY_FOOD_PATTERN =
  /\b(?:salt|pepper|cheddar|onion|chive|ham|bacon|mushroom|spinach|tomato|potato|noodle|soy sauce|garlic|lettuce|stock|broth)/i;

/** Up to this many grams or millilitres, flour with no other role has the role `thickener`. */
const MAX_THICKENER_SIZE = 60;
/** From this many grams or millilitres, a fat has the role `baking`. */
const MIN_BAKING_FAT_SIZE = 100;

function findMatchingRoles(patterns: RolePatterns, text: string): Role[] {
  return (Object.keys(patterns) as Role[]).filter(role => patterns[role]?.test(text));
}

function findIngredientRoles(ingredientTexts: string[]): Role[] {
  const text = ingredientTexts.join('\n');
  const roles: Role[] = [];
  if (RAISING_AGENT_PATTERN.test(text)) {
    roles.push('leavening', 'baking');
  }
  if (FLOUR_PATTERN.test(text) && COLD_FAT_PATTERN.test(text)) {
    roles.push('pastry');
  }
  if (YEAST_PATTERN.test(text)) {
    roles.push('bread', 'baking');
  }
  if (FLOUR_PATTERN.test(text) && SWEETENER_PATTERN.test(text)) {
    roles.push('baking');
  }
  if (SAVOURY_FOOD_PATTERN.test(text) && !BINDABLE_FOOD_PATTERN.test(text)) {
    roles.push('eggDish');
  }
  if (COLD_FAT_PATTERN.test(text) || (/\b(?:flour|potato)/i.test(text) && /\bmilk\b/i.test(text))) {
    roles.push('enriching');
  }
  return roles;
}

export function findRecipeRoles(
  title: string,
  ingredientTexts: string[],
  steps: string[]
): RecipeRoles {
  const method = steps.join('. ');
  const eggSentence = method.split('. ').find(sentence => /\beggs?\b(?! noodle)/i.test(sentence));
  return {
    fromTitle: findMatchingRoles(DISH_ROLE_PATTERNS, title),
    fromMethod: [
      ...findMatchingRoles(METHOD_ROLE_PATTERNS, method),
      ...findMatchingRoles(EGG_STEP_ROLE_PATTERNS, eggSentence ?? ''),
    ],
    fromIngredients: findIngredientRoles(ingredientTexts),
  };
}

function findSizeRole({ size }: RoleEvidence): Role | undefined {
  if (size === null) {
    return undefined;
  }
  if (size <= MAX_THICKENER_SIZE) {
    return 'thickener';
  }
  return size >= MIN_BAKING_FAT_SIZE ? 'baking' : undefined;
}

/** Takes the role from the line, then from the recipe, then from the food's default. */
export function inferRole(
  { roles = [], defaultRole }: RuleSet,
  evidence: RoleEvidence
): Role | undefined {
  const { fromTitle, fromMethod, fromIngredients } = evidence.recipeRoles;
  // In "200 g flour, plus extra for dusting", the dusting is not the role of the 200 g.
  const [mainText = ''] = evidence.lineText.split(/\b(?:plus|reserve|save)\b|\+/i, 1);
  const canBeGlaze = (evidence.size ?? 0) <= EGG_VOLUME_ML;
  return (
    roles.find(role => LINE_ROLE_PATTERNS[role]?.test(mainText)) ??
    roles.find(role => DISH_ROLE_PATTERNS[role]?.test(evidence.heading)) ??
    roles.find(role => fromTitle.includes(role)) ??
    roles.find(role => fromMethod.includes(role) && (role !== 'glaze' || canBeGlaze)) ??
    roles.find(role => fromIngredients.includes(role)) ??
    roles.find(role => role === findSizeRole(evidence)) ??
    defaultRole
  );
}
