import type { Kitchen } from '@/domain/amounts/kitchen';
import type { FoodKey } from '@/domain/foods/types';

/** A heading on the line of its first ingredient: "For the icing: 100 g butter". */
export const LABEL_PATTERN =
  /^(?:For [^:]{1,36}(?=:)|[^:\d]{1,40})(?:: ?(?=\S)|(?: -| ?[–—=]) ?(?=[\d¼-¾⅐-⅞]))|^(?:\(?For the [a-z ]{1,30}\)?|(?:For|To) [a-z ]{1,30},|\[[a-z ]{1,30}\]) (?=[\d¼-¾⅐-⅞])/i;

/** A clause that says what an ingredient is for, and so also applies to its substitute. */
export const PURPOSE_PATTERN =
  /\b(?:(?:(?:minus|less) \d+|after|before|while|(?<=, )(?:to [a-z]+|so|unless|until|when)|plus (?:extra|more|some|additional|enough|a (?:little|bit|(?:dash|handful|knob|pinch|splash)(?! of)))|for (?:the|top|pan|tin|garnish|glaze|(?:an )?egg ?wash|\w+ing|[a-z]+s(?=$|[,;)]))|if (?:the|it|too|needed|necessary|required|desired|(?:batter|dough|icing|mixture|sauce) (?:is|feels|gets|looks|seems))|to (?:bind|brush|coat|cook|decorate|dip|drizzle|dust|finish|fry|garnish|glaze|grease|loosen|make|seal|serve|spread|sprinkle|taste|thicken|thin|top|[a-z]+ (?:the|it|them|each|(?:into|on|over|through) the)))\b(?:(?! (?:plus\b|or\b|and [\d¼-¾]))[^,;()+]){0,60}(?<! )|to (?:soft|stiff) peaks|per (?:person|serving|portion)|optional|divided)|\+ (?:extra|more)\b[^,;()+]{0,60}(?<! )/gi;

/** Joins two foods that are both needed, or precedes a further amount. */
export const CONJUNCTION_PATTERN =
  /,? (?:(?:lightly )?(?:beaten|whisked|mixed|dissolved|soaked|combined|blended|thinned|stirred) )?(?:\(?and|with|in|(?<=beaten |whisked |mixed |stirred )into|\(?plus|&) (?:another(?: one)? |an (?:extra|additional) |a further )?|,? ?\(?\+ ?|[,;] /gi;
/** Joins a food to its alternative or its example. */
export const ALTERNATIVE_PATTERN =
  /\b(?:or|such as|like|e\.?g|preferably|ideally|either|instead|for|from|i use[d]?)\b|[(/](?!\d)/i;
export const CHOICE_PATTERN = /\b(?:or|such as|like|e\.?g)\b|\/(?!\d)/i;
export const EXAMPLE_PATTERN = /such as|like|e\.?g/i;
/** A word after a food's name that makes it another product: "egg powder". */
export const FORM_PATTERN =
  /^ (?:powder|paste|extract|essence|flavou?ring|concentrate|protein|juice|zest)\b/i;

/** Foods whose names only give the form of the food before them: "feta crumbles". */
export const VAGUE_HEAD_KEYS: FoodKey[] = ['candy', 'crumble'];

/** Says that an ingredient has a recipe of its own. */
export const RECIPE_POINTER_PATTERN =
  /\b(?:recipes?,? (?:below|above|(?:to )?follows?|here|opposite|link(?:ed)?|at|in|on)|(?:get the|(?:from|try|use) this|for|my|next|our|previous|separate) recipe|see (?:above|below|(?:\w+ ){0,2}recipe)|(?<=\(|(?:method|instructions|directions|from) )below|overleaf|(?:page|p\.) ?\d+|link in (?:bio|comments)|(?<=^(?:[\d½]|1\/2|one|half a|a) (?:x )?)(?:batch|quantity|recipe))\b/i;

export const GLAZE_PATTERN = /\b(?:(?:beaten|whisked|mixed|thinned) with|glaz|wash|brush)/i;
/** The liquids with which an egg is thinned into a glaze. */
export const GLAZE_LIQUID_KEYS: FoodKey[] = ['milk', 'cream', 'water'];

export interface OmittedNoun {
  /** Its last group captures the word that stands for the food, and ends the match. */
  pattern: RegExp;
  key: FoodKey;
  /** False when the word can also mean something else. */
  isCertain: boolean;
  kitchen?: Kitchen;
}

/** Words that stand for a food only in an ingredient line. */
export const OMITTED_NOUNS: OmittedNoun[] = [
  {
    pattern:
      /(?:\d|\bone|\btwo|\bthree|\bfour) (?:(?:extra|large|medium|small) )*(whites?)(?=$|[,;)]| \(| (?:and|for|to|plus|whisked|beaten|at)\b)/i,
    key: 'eggWhite',
    isCertain: true,
  },
  {
    pattern: /\b(whites?)(?= of (?:\d+|one|two|three|four|five|six)(?:$|[,;)]))/i,
    key: 'eggWhite',
    isCertain: false,
  },
  {
    pattern: /\b(?:pieces?|squares?) (?:of )?(?:[a-z]+ ){1,2}(slice)\b/i,
    key: 'cake',
    isCertain: false,
  },
  {
    pattern:
      /\b(soya?)(?=$|[,;]| \(| (?:for|to|and|plus)\b)(?<!(?:bean|cream|drink|flour|free|milk|protein|yog).*)(?!.*(?:drink|flour|free|milk|yog))/i,
    key: 'soySauce',
    isCertain: false,
  },
  {
    pattern:
      /\b(?:milk|drink)\b.{0,40}\b(?:prefer|like|or) (whole|full[ -]fat|(?:semi[ -])?skim(?:med)?|regular|[12]%)(?=$|[,;.)])/i,
    key: 'milk',
    isCertain: false,
  },
  {
    pattern: /\((whole|(?:semi[ -])?skim(?:med)?)(?= (?:is|works)\b)(?<=(?:milk|drink) \(.*)/i,
    key: 'milk',
    isCertain: false,
  },
  { pattern: /\b(?:milk|drink)\b.{0,40}\b(cow)\b/i, key: 'milk', isCertain: false },
  {
    pattern: /^(?!.*(?:maize|gluten[ -]free)).*?\b(corn ?flour)/i,
    key: 'wheat',
    isCertain: false,
    kitchen: 'australia',
  },
];

/** The noun that a count applies to. It can follow the food: "1 garlic clove". */
export const COUNTED_NOUN_PATTERN = /\p{Ll}+(?=$|[,;)]| \(| (?:for|to|or|and|plus) )/u;

export const EGG_WASH_PURPOSE_PATTERN = /^for (?:the |an )?egg[ -]?wash$/i;

export const PURPOSE_START_PATTERN = /^(?:for|to) /i;

export const DIVIDED_PATTERN = /\bdivided\b/i;

export const SEPARATED_PATTERN = /\bseparated\b/i;

/** The text between a food and a second one that it only describes. */
export const DESCRIPTOR_GAP_PATTERN = /^[ -](?:(?!in |with |for |from |of )[a-z-]+ ){1,2}$/i;

/** Follows an amount for one serving. In "4 rolls, one per person" it follows the second amount only. */
export const PER_SERVING_PATTERN =
  /^(?:(?!\b(?:one|two|three|half)\b)[^\d¼-¾⅐-⅞])*\bper (?:person|serving|portion)\b/i;

/**
 * Precedes a part's further amount. It captures the word before an alternative or a subtraction, and
 * the word before an estimate.
 */
export const FURTHER_AMOUNT_START_PATTERN =
  /(?:(?<![\d¼-¾⅐-⅞] )\b(or(?: use)?|minus|less) |\(|,? (?=about|approx))(about |approx\S* |around |roughly |scant |generous |~)?(?=[\d¼-¾⅐-⅞])(?![\d–-]{2,7} ?[CF]\b)/gi;

/** Follows an amount that holds at any scale: "150 g each", "110 degrees". */
export const FIXED_AMOUNT_END_PATTERN =
  /^[^,;()]{0,20}\b(?:each|apiece|every|per|count|degrees?)\b/i;

/** Precedes an amount that holds at any scale: "per 100 g", "each about 150 g". */
export const FIXED_AMOUNT_START_PATTERN =
  /\b(?:each|every|per) (?:weighing )?(?:about |approx\S* |around |roughly )?$/i;

/** Precedes the size of an item: "a 3 lb chicken", "two 6 oz steaks". */
export const ITEM_SIZE_START_PATTERN = /\b(?:an?|one|two|three|four|five|six|eight) $/i;

/** The first digit of a number that is neither inside a word nor a temperature. */
export const NUMBER_START_PATTERN = /(?<=^|[ (~])[\d¼-¾⅐-⅞](?![\d–-]{1,6} ?[CF]\b)/g;

/** Precedes a count of a food. Any other bare number can be a grade: "type 55 flour". */
export const COUNT_START_PATTERN = /\b(?:about|add|and|from|of|plus|use|with) $/i;

/** The text between an amount and its food: "2 tsp of finely grated ginger". */
export const AMOUNT_FOOD_GAP_PATTERN = /^ (?:(?!(?:and|for|if|in|is|or|to|with) )[a-z-]+ ){0,3}$/i;
