import { createWordSet } from './wordLists';

/** A use of a food's name that adds no food. It applies when each of its fields matches. */
export interface NonFoodSense {
  names?: ReadonlySet<string>;
  /** Matches the end of the name. */
  ending?: RegExp;
  /** Matches the sentence up to the name. */
  before?: RegExp;
  /** Matches the text after the name. */
  after?: RegExp;
  /** Matches the names in the ingredient list. */
  listed?: RegExp;
  /** The sense does not apply to a mention for which all of these hold. */
  exceptWhen?: ('isAfterFood' | 'isServed' | 'isListed')[];
}

function joinAlternatives(list: string): string {
  return `(?:${[...createWordSet(list)].join('|')})`;
}

function createNextWordPattern(list: string): RegExp {
  return new RegExp(`^[ -]${joinAlternatives(list)}(?:e?s)?\\b`);
}

function createPreviousWordPattern(list: string): RegExp {
  return new RegExp(`\\b${joinAlternatives(list)}[^a-z]+$`);
}

/** Nouns that any food's name only describes: "egg timer", "butter knife". */
const EQUIPMENT_NOUNS = `
  attachment beater blade blender brush cloth color colored colour coloured consistency cutter cycle
  fork frother grater hole hook ingredient iron knife knives liner machine maker masher mat mixer oven
  press rack recipe scoop scooper scraper server setting shaped shredder size sized slicer spatula
  spinner stage steel stone style tester thermometer timer weight`;

/** Nouns that are equipment only after one of `DISH_NOUNS`: "soup bowl", but "bread bowl". */
const CONTAINER_NOUNS = `
  bag basin board boat bowl box cup dish glass mold mould pan paper peel plate pot ring shape stand tin
  tray wheel`;

const DISH_NOUNS = `
  batter biscuit brioche brownie bundt burger burrito cake casserole cereal cheesecake cookie crepe crêpe
  cupcake curry custard donut dough doughnut flan fondue gratin gravy lasagna loaf muffin omelet
  omelette lolly pancake parfait patty pie pizza popsicle pudding quiche roll salad sandwich sauce
  souffle soufflé soup sponge stew tartlet`;

export const DISH_NAME_PATTERN = new RegExp(`\\b${joinAlternatives(DISH_NOUNS)}(?:e?s)?$`);

const FOOD_VERBS = createWordSet('crumble roll sandwich stew toast wrap');

/** "Cream" is a verb only before one of these words, or before an amount. */
const CREAMING_WORDS = `
  \\d\\w* all both brown butter caster coconut cream first for lard marg margarine oil on peanut room
  shortening soft softened sugar together unsalted until vegan well wet white`;

const CLAUSE_OPENER = joinAlternatives(
  'and can first it just meanwhile next not now or them then to will you'
);
/** Also ends the opening phrase of "in a dry pan toast the seeds". */
const UTENSIL = joinAlternatives(`${CONTAINER_NOUNS} ${EQUIPMENT_NOUNS} sheet`);
const CLAUSE_START_PATTERN = new RegExp(
  `(?:^|[,(] ?|ly |(?:high|low|medium) heat |\\b${CLAUSE_OPENER} |\\b${UTENSIL}s?[^a-z]+)$`
);

/** Precedes a food that is only a comparison: "until it resembles breadcrumbs". */
const COMPARISON_PATTERN =
  /\b(?:resembles?|resembling|(?:looks?|feels?|is|are|almost|consistency|shaped|sized,?) like|similar to|(?:the size|consistenc[ey]|to that|texture|thickness) of|as (?:big|fine|large|runny|small|smooth|soft|thick|thin) as|(?:thicker|thinner) than|few moist|(?:with|until) moist)(?:,? (?:an?|very|fine|coarse|rough|thick|thin|large|small|soft|wet|moist))*(?:(?: [a-z]+){1,2} or)? $/;

const NEXT_WORDS_BY_NAME = {
  bread: 'board pan tin',
  crisps: 'up',
  egg: 'cup(?!s) ring slice(?!s)',
  fish: 'kettle slice(?!s)',
  jelly: 'roll',
  milk: 'pan solids',
  pasta: 'bowl pot water',
  pastry: 'bag board wheel',
  stock: 'pot(?!s)',
  tart: 'dish pan ring tin',
  wafer: 'thin',
  waffle: 'mold mould pan plate',
};

const PREVIOUS_WORDS_BY_NAMES = {
  beads: 'baking ceramic',
  crisps: 'it skin',
  crust: 'brown golden outer',
  roll: 'jelly kitchen',
  sponge: 'damp',
  wrap: 'beeswax cling foil plastic saran',
  'breading dressing frosting icing seasoning stuffing topping': 'after before when',
  'buttery cheesy creamy eggy fishy floury milky nutty tart': 'taste tastes too',
};

export const NON_FOOD_SENSES: NonFoodSense[] = [
  // Words that a method usually uses otherwise.
  {
    names: createWordSet(`
      brittle bundt crisp jelly-roll pasty pulse rub seasoning slider slushy sprinkle stockpot stove-top`),
  },
  {
    names: new Set(
      `crumbles, curds, pulses, seasonings, egg slice, fish slice, hot pot, jelly roll, kitchen roll,
      milk solids, pasta water, season all, simmer sauce, stock pot, stove top`.split(/,\s+/)
    ),
    exceptWhen: ['isListed'],
  },
  ...Object.entries(NEXT_WORDS_BY_NAME).map(([name, words]) => ({
    names: createWordSet(name),
    after: createNextWordPattern(words),
  })),
  ...Object.entries(PREVIOUS_WORDS_BY_NAMES).map(([names, words]) => ({
    names: createWordSet(names),
    before: createPreviousWordPattern(words),
  })),
  // The crust that the sugar itself forms.
  { names: createWordSet('crust'), before: /\bsugar,? for (?:an?|the) (?:[a-z]+ )?$/ },
  // A method of leavening, and varieties of hops.
  { names: createWordSet('sourdough'), after: createNextWordPattern('method option prep version') },
  { names: createWordSet('magnum nugget'), listed: /\bhops\b/ },

  // Equipment.
  { after: createNextWordPattern(EQUIPMENT_NOUNS) },
  { ending: DISH_NAME_PATTERN, after: createNextWordPattern(CONTAINER_NOUNS) },
  // After other dishes these are eaten: "tartlet case", "dough sheet".
  { ending: /(?:cake|muffin)s?$/, after: createNextWordPattern('case wrapper') },
  { ending: /(?:biscuit|cake|cookie|pizza)s?$/, after: createNextWordPattern('sheet') },

  // Verbs.
  { names: FOOD_VERBS, before: CLAUSE_START_PATTERN, exceptWhen: ['isServed', 'isAfterFood'] },
  { names: FOOD_VERBS, after: /^ (?:it|the|them)\b/, exceptWhen: ['isServed', 'isAfterFood'] },
  // A roll or a wrap is counted, so as a noun it has a determiner.
  {
    names: createWordSet('roll wrap'),
    before: /$(?<!\b(?:an?|each|the|one)(?: [a-z]+)? )/,
    exceptWhen: ['isServed', 'isAfterFood'],
  },
  { names: createWordSet('cream'), before: CLAUSE_START_PATTERN, after: /^ the\b/ },
  {
    names: createWordSet('cream'),
    before: CLAUSE_START_PATTERN,
    after: createNextWordPattern(CREAMING_WORDS),
    exceptWhen: ['isAfterFood'],
  },
  { names: createWordSet('bread'), after: /^ the\b/, listed: /crumb|panko|flour/ },

  // Comparisons.
  { after: /^(?:-like|-thin| like (?:consistency|texture))\b/ },
  { before: COMPARISON_PATTERN },
];
