import type { IconName } from '@/components/atomic/AppIcon';
import type { Allergen } from '@/schemas/allergenKeys';

export const ALLERGEN_ICONS: Record<Allergen['allergenKey'], IconName> = {
  milk: 'cow',
  egg: 'egg-outline',
  peanut: 'peanut-outline',
  treeNuts: 'tree-nut',
  gluten: 'barley',
  soy: 'soy-sauce',
  sesame: 'grain',
  fish: 'fish',
  crustaceans: 'shrimp',
  molluscs: 'scallop',
  mustard: 'bottle-tonic-outline',
  celery: 'leek',
  lupin: 'flower-pollen-outline',
  sulphites: 'glass-wine',
  custom: 'silverware-fork-knife',
};
