import { allergens } from './allergens';
import { backup } from './backup';
import { chefCard } from './chefCard';
import { allergies, children } from './children';
import { clinic } from './clinic';
import { common, failure, forms, photos, validation } from './common';
import { conflicts, duplicates } from './conflicts';
import { deletions } from './deletions';
import { diary } from './diary';
import { documents } from './documents';
import { emergency } from './emergency';
import { handover } from './handover';
import { home } from './home';
import { medicines } from './medicines';
import { oit } from './oit';
import { disclaimer, onboarding } from './onboarding';
import { plan } from './plan';
import { products } from './products';
import { recipes } from './recipes';
import { records } from './records';
import { reminders } from './reminders';
import { scanner } from './scanner';
import { settings } from './settings';
import { sync } from './sync';
import { trials } from './trials';

export const en = {
  allergens,
  allergies,
  backup,
  chefCard,
  children,
  clinic,
  common,
  conflicts,
  deletions,
  diary,
  disclaimer,
  documents,
  duplicates,
  emergency,
  failure,
  forms,
  handover,
  home,
  medicines,
  oit,
  onboarding,
  photos,
  products,
  plan,
  recipes,
  records,
  reminders,
  scanner,
  settings,
  sync,
  trials,
  validation,
};
