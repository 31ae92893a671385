import { chefCard as germanChefCard } from './de/chefCard';
import { en } from './en';
import { usOverrides } from './en-US';
import { chefCard as spanishChefCard } from './es/chefCard';
import { plan as spanishPlan } from './es/plan';
import { chefCard as frenchChefCard } from './fr/chefCard';
import { plan as frenchPlan } from './fr/plan';
import { chefCard as italianChefCard } from './it/chefCard';
import { chefCard as dutchChefCard } from './nl/chefCard';
import { chefCard as portugueseChefCard } from './pt/chefCard';

/** The app is in English. The other languages hold only what a parent hands to someone else. */
export const RESOURCES = {
  'en-GB': { translation: en },
  'en-US': { translation: usOverrides },
  es: { translation: { chefCard: spanishChefCard, plan: spanishPlan } },
  fr: { translation: { chefCard: frenchChefCard, plan: frenchPlan } },
  de: { translation: { chefCard: germanChefCard } },
  it: { translation: { chefCard: italianChefCard } },
  pt: { translation: { chefCard: portugueseChefCard } },
  nl: { translation: { chefCard: dutchChefCard } },
};
