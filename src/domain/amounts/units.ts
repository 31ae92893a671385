import type { Kitchen } from './kitchen';

export type Dimension = 'mass' | 'volume' | 'count';

interface UnitDefinition {
  dimension: Dimension;
  /** Grams or millilitres in one unit. Volumes are the rounded US values. */
  size: number;
  /** Omitted for abbreviations, which have no plural. */
  plural?: string;
  aliases?: string[];
}

const UNIT_DEFINITIONS = {
  g: { dimension: 'mass', size: 1, aliases: ['gram', 'gramme', 'gr', 'gm', 'grm'] },
  kg: { dimension: 'mass', size: 1000, aliases: ['kilo', 'kilogram', 'kilogramme'] },
  oz: { dimension: 'mass', size: 28.35, aliases: ['ounce'] },
  lb: { dimension: 'mass', size: 453.6, aliases: ['pound'] },
  ml: { dimension: 'volume', size: 1, aliases: ['millilitre', 'milliliter', 'cc'] },
  cl: { dimension: 'volume', size: 10, aliases: ['centilitre', 'centiliter'] },
  dl: { dimension: 'volume', size: 100, aliases: ['decilitre', 'deciliter'] },
  l: { dimension: 'volume', size: 1000, aliases: ['litre', 'liter', 'ltr', 'lt'] },
  tsp: { dimension: 'volume', size: 5, aliases: ['teaspoon', 'teaspoonful', 'tspn', 'teasp', 't'] },
  dsp: { dimension: 'volume', size: 10, aliases: ['dessertspoon', 'dessert spoon', 'dstspn'] },
  tbsp: {
    dimension: 'volume',
    size: 15,
    aliases: [
      'tablespoon',
      'table spoon',
      'tablespoonful',
      'tb',
      'tbl',
      'tblsp',
      'tbspn',
      'tblspn',
    ],
  },
  'fl oz': {
    dimension: 'volume',
    size: 30,
    aliases: ['floz', 'fluid ounce', 'fluid oz', 'fl ounce'],
  },
  cup: { dimension: 'volume', size: 240, plural: 'cups', aliases: ['c', 'cupful'] },
  pint: { dimension: 'volume', size: 480, plural: 'pints', aliases: ['pt'] },
  quart: { dimension: 'volume', size: 960, plural: 'quarts', aliases: ['qt'] },
  gallon: { dimension: 'volume', size: 3840, plural: 'gallons', aliases: ['gal'] },
  bag: { dimension: 'count', size: 1, plural: 'bags' },
  ball: { dimension: 'count', size: 1, plural: 'balls' },
  bar: { dimension: 'count', size: 1, plural: 'bars' },
  batch: { dimension: 'count', size: 1, plural: 'batches' },
  block: { dimension: 'count', size: 1, plural: 'blocks', aliases: ['brick'] },
  bottle: { dimension: 'count', size: 1, plural: 'bottles' },
  box: { dimension: 'count', size: 1, plural: 'boxes' },
  bunch: { dimension: 'count', size: 1, plural: 'bunches' },
  can: { dimension: 'count', size: 1, plural: 'cans', aliases: ['tin'] },
  carton: { dimension: 'count', size: 1, plural: 'cartons' },
  clove: { dimension: 'count', size: 1, plural: 'cloves' },
  dash: { dimension: 'count', size: 1, plural: 'dashes' },
  dollop: { dimension: 'count', size: 1, plural: 'dollops' },
  drizzle: { dimension: 'count', size: 1, plural: 'drizzles' },
  drop: { dimension: 'count', size: 1, plural: 'drops' },
  handful: { dimension: 'count', size: 1, plural: 'handfuls' },
  head: { dimension: 'count', size: 1, plural: 'heads' },
  jar: { dimension: 'count', size: 1, plural: 'jars' },
  knob: { dimension: 'count', size: 1, plural: 'knobs', aliases: ['pat'] },
  loaf: { dimension: 'count', size: 1, plural: 'loaves' },
  pack: {
    dimension: 'count',
    size: 1,
    plural: 'packs',
    aliases: ['package', 'packet', 'pkg', 'pkt'],
  },
  piece: { dimension: 'count', size: 1, plural: 'pieces', aliases: ['pc'] },
  pinch: { dimension: 'count', size: 1, plural: 'pinches' },
  rasher: { dimension: 'count', size: 1, plural: 'rashers' },
  sachet: { dimension: 'count', size: 1, plural: 'sachets', aliases: ['envelope'] },
  scoop: { dimension: 'count', size: 1, plural: 'scoops' },
  sheet: { dimension: 'count', size: 1, plural: 'sheets' },
  slice: { dimension: 'count', size: 1, plural: 'slices' },
  splash: { dimension: 'count', size: 1, plural: 'splashes' },
  sprig: { dimension: 'count', size: 1, plural: 'sprigs' },
  square: { dimension: 'count', size: 1, plural: 'squares' },
  stalk: { dimension: 'count', size: 1, plural: 'stalks' },
  stick: { dimension: 'count', size: 1, plural: 'sticks' },
  tub: { dimension: 'count', size: 1, plural: 'tubs', aliases: ['container', 'pot'] },
} satisfies Record<string, UnitDefinition>;

export type Unit = keyof typeof UNIT_DEFINITIONS;

export const UNITS: Record<Unit, UnitDefinition> = UNIT_DEFINITIONS;

const REGIONAL_SIZES: Record<Kitchen, Partial<Record<Unit, number>>> = {
  us: {},
  uk: { cup: 250, pint: 570 },
  australia: { tbsp: 20, cup: 250, pint: 570 },
};

/** Count units that are sold in a stated size. */
export const PACKAGE_UNITS = new Set<Unit | null>([
  'bag',
  'ball',
  'bar',
  'block',
  'bottle',
  'box',
  'can',
  'carton',
  'jar',
  'loaf',
  'pack',
  'sachet',
  'tub',
]);

/** A quantity or a range. A null `unit` counts whole items, as in "2 eggs". */
export interface Measure {
  quantity: number;
  quantityMax: number | null;
  unit: Unit | null;
}

const UNIT_BY_SPELLING = new Map(
  (Object.keys(UNITS) as Unit[]).flatMap(unit => {
    const { plural = unit, aliases = [] } = UNITS[unit];
    return [unit, plural, ...aliases].flatMap(spelling => [
      [spelling, unit] as const,
      [`${spelling}s`, unit] as const,
    ]);
  })
);

export const TWO_WORD_SPELLINGS = [...UNIT_BY_SPELLING.keys()].filter(key => key.includes(' '));

/** Looks up a unit in any case, singular or plural, with or without full stops. */
export function findUnit(spelling: string): Unit | null {
  // Only the case distinguishes "T" (tablespoon) from "t" (teaspoon).
  if (spelling === 'T' || spelling === 'T.') {
    return 'tbsp';
  }
  const key = spelling.toLowerCase();
  return UNIT_BY_SPELLING.get(key.includes('.') ? key.replace(/\. ?/g, ' ').trim() : key) ?? null;
}

export function getDimension(unit: Unit | null): Dimension {
  return unit === null ? 'count' : UNITS[unit].dimension;
}

/** Returns the grams or millilitres in one `unit`, or 1 for a count. */
export function getUnitSize(unit: Unit | null, kitchen: Kitchen = 'us'): number {
  return unit === null ? 1 : (REGIONAL_SIZES[kitchen][unit] ?? UNITS[unit].size);
}
