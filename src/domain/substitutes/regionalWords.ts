import type { Kitchen } from '@/domain/amounts/kitchen';
import { memoize } from '@/domain/foods/memoize';

/** Replacements for the British words of the catalog and rules. A phrase precedes its words. */
const REGIONAL_WORDS: Record<Exclude<Kitchen, 'uk'>, Record<string, string>> = {
  us: {
    'soya drink': 'soy milk',
    'oat drink': 'oat milk',
    'almond drink': 'almond milk',
    'hemp drink': 'hemp milk',
    'pea drink': 'pea milk',
    'rice drink': 'rice milk',
    'coconut drink': 'coconut milk beverage',
    soya: 'soy',
    cornflour: 'cornstarch',
    'rapeseed oil': 'canola oil',
    'plain flour': 'all-purpose flour',
    'self-raising': 'self-rising',
    'gram flour': 'chickpea flour',
    'icing sugar': 'powdered sugar',
    'caster sugar': 'superfine sugar',
    'bicarbonate of soda': 'baking soda',
    'solid palm fat': 'palm shortening',
    'baking block': 'baking sticks',
    'black treacle': 'molasses',
    'apple purée': 'applesauce',
    'fine polenta': 'fine cornmeal',
    'spirit vinegar': 'distilled vinegar',
    tinned: 'canned',
    celeriac: 'celery root',
    courgettes: 'zucchini',
    courgette: 'zucchini',
    aubergine: 'eggplant',
    passata: 'tomato purée',
    'cashew drink': 'cashew milk',
    'hazelnut drink': 'hazelnut milk',
    'macadamia drink': 'macadamia milk',
    'soy drink': 'soy milk',
    'single cream': 'light cream',
    'double cream': 'heavy cream',
    'flaked almonds': 'sliced almonds',
    'desiccated coconut': 'shredded coconut',
    'minced pork': 'ground pork',
    'minced turkey': 'ground turkey',
    'raising agents': 'leavening',
    'dried yeast': 'dry yeast',
    'runny honey': 'honey',
    'garden peas': 'green peas',
    'broad bean': 'fava bean',
    'broad beans': 'fava beans',
    'black-eyed bean': 'black-eyed pea',
    sweetcorn: 'corn kernels',
    beetroot: 'beet',
    swede: 'rutabaga',
    rocket: 'arugula',
    'pak choi': 'bok choy',
    'chilli flakes': 'red pepper flakes',
    chilli: 'chili',
    chillies: 'chilies',
    prawn: 'shrimp',
    prawns: 'shrimp',
    molluscs: 'mollusks',
    'fish fingers': 'fish sticks',
    'stock cube': 'bouillon cube',
    biscuits: 'cookies',
    'sponge fingers': 'ladyfingers',
    crisps: 'potato chips',
    'boiled sweets': 'hard candy',
    'chocolate sweets': 'chocolate candy',
    'apple sauce': 'applesauce',
    wholemeal: 'whole wheat',
    wholegrain: 'whole grain',
    filo: 'phyllo',
    pitta: 'pita',
    lasagne: 'lasagna',
    omelette: 'omelet',
    'tartare sauce': 'tartar sauce',
    liquorice: 'licorice',
    gelatine: 'gelatin',
    glycerine: 'glycerin',
    hydrolysed: 'hydrolyzed',
    soyabean: 'soybean',
    yoghurt: 'yogurt',
    sulphite: 'sulfite',
    sulphites: 'sulfites',
    sulphur: 'sulfur',
    bisulphite: 'bisulfite',
    metabisulphite: 'metabisulfite',
    colouring: 'coloring',
    flavouring: 'flavoring',
    flavoured: 'flavored',
    flavours: 'flavors',
    savoury: 'savory',
    aniseed: 'anise',
    fibre: 'fiber',
    centre: 'center',
    matt: 'matte',
    proving: 'proofing',
    'into the tin': 'into the pan',
    'right through': 'all the way through',
    'straight away': 'right away',
    'the pack says': 'the package says',
    litre: 'liter',
    litres: 'liters',
  },
  australia: {
    'soya drink': 'soy milk',
    soya: 'soy',
    // Plain "cornflour" can be made from wheat there.
    cornflour: 'maize cornflour',
    'rapeseed oil': 'canola oil',
  },
};

/** Catalog names that mean another food when a parent in the US types them. */
export const AMBIGUOUS_US_NAMES = ['biscuits', 'cornflour'];

const getWordPattern = memoize(
  (words: Record<string, string>) => new RegExp(`\\b(?:${Object.keys(words).join('|')})\\b`, 'g')
);

/** Rewrites `text` from the catalog or the rules in the words of `kitchen`. */
export function localizeFoodNames(text: string, kitchen: Kitchen): string {
  if (kitchen === 'uk') {
    return text;
  }
  const words = REGIONAL_WORDS[kitchen];
  return text.replace(getWordPattern(words), word => words[word] ?? word);
}
