import { allergens } from './allergens';
import { allergies, children } from './children';
import { common, failure, forms, photos, validation } from './common';
import { home } from './home';
import { disclaimer, onboarding } from './onboarding';
import { recipes } from './recipes';
import { settings } from './settings';

export const en = {
  allergens,
  allergies,
  children,
  common,
  disclaimer,
  failure,
  forms,
  home,
  onboarding,
  photos,
  recipes,
  settings,
  validation,
};
