import type { Kitchen } from '@/domain/amounts/kitchen';
import { memoize } from '@/domain/foods/memoize';

/** Replacements for the British words of the rule data. A phrase precedes the words that it holds. */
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
    'oat biscuits': 'oat cookies',
    'fine polenta': 'fine cornmeal',
    'spirit vinegar': 'distilled vinegar',
    tinned: 'canned',
    courgettes: 'zucchini',
    courgette: 'zucchini',
    aubergine: 'eggplant',
    passata: 'tomato purée',
  },
  australia: {
    'soya drink': 'soy milk',
    soya: 'soy',
    // Plain "cornflour" can be made from wheat there.
    cornflour: 'maize cornflour',
    'rapeseed oil': 'canola oil',
  },
};

const getWordPattern = memoize(
  (words: Record<string, string>) => new RegExp(`\\b(?:${Object.keys(words).join('|')})\\b`, 'g')
);

/** Rewrites `text` from the rule data in the words of `kitchen`. */
export function localizeFoodNames(text: string, kitchen: Kitchen): string {
  if (kitchen === 'uk') {
    return text;
  }
  const words = REGIONAL_WORDS[kitchen];
  return text.replace(getWordPattern(words), word => words[word] ?? word);
}
