import type { PictureName } from '@/assets/pictures';

import { SAMPLE_SITE_URL } from '../../dev/fixtures/recipePages';
import { openScanner } from '../e2e/scanner/scannerActions';
import type { AppDriver } from '../e2e/support/appDriver';

/** One captioned screenshot of the sample family. */
export interface Slide {
  name: string;
  titleLines: [string, string];
  subtitle: string;
  background: 'green' | 'lilac' | 'sand' | 'rose' | 'sky' | 'mint';
  pictures: [PictureName, PictureName, PictureName];
  navigate?: (app: AppDriver) => Promise<unknown>;
  /** Text that is visible once the screen is ready. */
  expectedText: string | RegExp;
  /** Enlarges the card that contains `expectedText`. */
  hasCallout?: boolean;
  isDark?: boolean;
}

export const SLIDES: Slide[] = [
  {
    name: 'today',
    titleLines: ['Your child’s allergies,', 'all in one place'],
    subtitle: 'No account. No ads. No tracking.',
    background: 'green',
    pictures: ['peanut', 'cheese', 'strawberry'],
    expectedText: 'Salmon for Ada',
  },
  {
    name: 'scan',
    titleLines: ['Check a label', 'for all your children'],
    subtitle: 'See the words behind each warning.',
    background: 'sand',
    pictures: ['biscuits', 'chocolate', 'doughnut'],
    navigate: app => openScanner(app, 'Creams'),
    expectedText: 'Contains milk',
    hasCallout: true,
  },
  {
    name: 'swap',
    titleLines: ['Keep the recipe,', 'swap the allergens'],
    subtitle: 'From a link, text or a cookbook page.',
    background: 'lilac',
    pictures: ['lemon', 'cupcake', 'coconut'],
    navigate: async app => {
      await app.pressButton(/^Swap a recipe/);
      await app.fillField('Paste link', `${SAMPLE_SITE_URL}/lemon-cheesecake`);
      await app.pressButton('Find swaps');
      await app.getText('Option 2').first().scrollIntoViewIfNeeded();
    },
    expectedText: 'Option 1',
  },
  {
    name: 'plan',
    titleLines: ['The emergency plan,', 'one tap away'],
    subtitle: 'Opens offline. Prints for nursery.',
    background: 'rose',
    pictures: ['clinic', 'medicines', 'handover'],
    navigate: app => app.pressButton(/^Ada.*emergency plan$/),
    expectedText: 'Nina Okafor',
  },
  {
    name: 'cookbook',
    titleLines: ['A cookbook that', 'knows your family'],
    subtitle: 'Checked again when allergies change.',
    background: 'mint',
    pictures: ['pancake', 'tomato', 'pizza'],
    navigate: app => app.pressButton(/^Saved recipes/),
    expectedText: 'Lemon cheesecake',
  },
  {
    name: 'chef-card',
    titleLines: ['Eating out?', 'Show the chef'],
    subtitle: 'An allergy card in seven languages.',
    background: 'sky',
    pictures: ['pasta', 'taco', 'pastry'],
    navigate: async app => {
      await app.pressButton(/^Out and about/);
      await app.pressButton(/^Chef card/);
      await app.selectRadio('Español');
    },
    expectedText: 'Leche',
  },
  {
    name: 'ladder',
    titleLines: ['Your clinic’s ladder,', 'step by step'],
    subtitle: 'Note each try for the next visit.',
    background: 'sand',
    pictures: ['cheese', 'biscuits', 'waffle'],
    navigate: async app => {
      await app.pressButton(/^Food trials/);
      await app.pressButton(/^Milk ladder/);
    },
    expectedText: /^Step \d of \d$/,
  },
  {
    name: 'medicines',
    titleLines: ['Every medicine,', 'and when it expires'],
    subtitle: 'With reminders and a dose log.',
    background: 'green',
    pictures: ['medicines', 'handover', 'diary'],
    navigate: app => app.pressButton(/^Medicines/),
    expectedText: 'Dose log',
    isDark: true,
  },
];
