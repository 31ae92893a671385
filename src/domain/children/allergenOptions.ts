import type { FoodKey } from '@/domain/foods/types';
import type { ToleratedForm } from '@/schemas/allergy';

export const MEMBER_KEYS_BY_GROUP: Partial<Record<FoodKey, FoodKey[]>> = {
  treeNuts: [
    'cashew',
    'pistachio',
    'almond',
    'hazelnut',
    'walnut',
    'pecan',
    'brazilNut',
    'macadamia',
    'pineNut',
  ],
  fish: ['cod', 'salmon', 'tuna', 'haddock', 'mackerel', 'sardine', 'trout', 'anchovy', 'seaBass'],
  crustaceans: ['prawn', 'crab', 'lobster', 'crayfish', 'langoustine'],
  molluscs: ['mussel', 'oyster', 'squid', 'clam', 'scallop', 'octopus', 'snail'],
};

/** The forms that the editor offers by name. Any other is entered in the parent's words. */
export const FORM_KEYS_BY_FOOD: Partial<Record<FoodKey, ToleratedForm['formKey'][]>> = {
  milk: ['baked'],
  egg: ['baked'],
  soy: ['lecithin', 'refinedOil'],
  peanut: ['refinedOil'],
  sesame: ['wholeSeeds'],
  sunflower: ['lecithin', 'refinedOil'],
};
