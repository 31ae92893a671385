import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';
import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import { createFoodEntries, type FoodPhrases } from './createEntries';

const FOODS: FoodPhrases = {
  milk: `lait, lactosérum, Milch, Vollmilchpulver, Magermilchpulver, Sahne, leche, mantequilla,
    lattosio, leite, manteiga, queijo, melk, melkpoeder, weipoeder, kaas, roomboter, mleko, mleka,
    mleczna, mleczny, serwatka, śmietana, mjölk, mælk, mléko, milk, cream, whey, ghee`,
  egg: 'egg, oeuf, Eier, Vollei, huevo, uovo, uova, ovos, eieren, eigeel, jaja, jaj, jajka, ägg',
  peanut: 'arachide, arachidi, cacahuète, Erdnüsse, amendoim, pinda, arachidowe',
  nuts: 'nut, noix, Nüsse, nueces, noci, nozes, noten, orzechy, orzechów',
  almond: 'amande, Mandeln, almendra, mandorle, amêndoa, amandelen, migdały',
  hazelnut: 'Haselnüsse, avellana, nocciole, avelã, hazelnoten',
  wheat:
    'blé, Weizen, Weizenmehl, frumento, trigo, tarwe, tarwebloem, pszenna, pszenny, pszenne, wheat, flour, panko, naan, udon',
  barley: 'orge, Gerste, cebada, cevada, gerst, jęczmienny, jęczmienne',
  soy: 'soy, soya, shoyu, soia, sojowa, sojowe, sojowy, sojalecithine',
  sesame: 'Sesam, sésamo, gergelim, sesamzaad, sezam',
  fish: 'poisson, Fisch, pescado, pesce, peixe, ryby, fish',

  mustard: 'moutarde, Senf, mostaza, senape, mosterd, gorczyca',
  celery: 'Sellerie, sedano, aipo, selderij, seler',
  sugar: 'açúcar, suiker, cukier',
  salt: 'zout',
  oil: 'azeite, olie, olej',
};

/**
 * Words that are looked up when the label's language lacks them, as in a partly translated list.
 * They add warnings, but never count as recognized text.
 */
export const FOREIGN_WORD_VOCABULARY: Vocabulary = {
  ...ENGLISH_VOCABULARY,
  getEntries: () => createFoodEntries(FOODS),
};
