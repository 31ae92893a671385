import { splitWords } from '@/domain/foods/tokenizeText';

import {
  collectOpeningPhrases,
  createCueWords,
  createFoodEntries,
  createKeywordEntries,
  createNeutralEntry,
  parsePhrases,
  type CuePhrases,
  type FoodPhrases,
  type KeywordPhrases,
} from './createEntries';
import type { LabelVocabulary } from './labelVocabulary';

interface LanguageDefinition extends Pick<
  LabelVocabulary,
  | 'stemWord'
  | 'hasElision'
  | 'compoundRules'
  | 'pluralPattern'
  | 'heading'
  | 'markerWords'
  | 'accentedLetters'
> {
  foods: FoodPhrases;
  keywords: KeywordPhrases;
  cues?: CuePhrases;
  /** Comma-separated phrases that precede the keyword of a warning. */
  sentenceOpenings?: string;
  /** Whitespace-separated words that name no allergenic food. */
  neutralWords: string;
  /** The only claim that changes the contents of another food. */
  glutenFreeClaim: { phrase: string; type: 'qualifier' | 'postfixQualifier' };
  getBaseForms?: LabelVocabulary['getBaseForms'];
}

const INTERNATIONAL_FOODS: FoodPhrases = {
  sulphites: 'E|INS|SIN 220|221|222|223|224|225|226|227|228, SO2',
  sulphiteCaramel: 'E150b, E150d',
  lecithin: 'E|INS|SIN 322',
  egg: 'E1105',
  lactitol: 'E966',
  cheese: `mozzarella, Emmental, Cheddar, Gouda, Edam, feta, ricotta, mascarpone, Gorgonzola, Brie,
    Camembert, Gruyère, Roquefort, Parmesan, Parmigiano, Reggiano, pecorino, provolone, raclette,
    quark, Samsoe`,
  granaPadano: 'Grana Padano',
  yogurt: 'skyr, kefir',
  tofu: 'tofu',
  miso: 'miso',
  tahini: 'tahini, tahin, tahina',
  couscous: 'couscous',
  bulgur: 'bulgur',
  kamut: 'kamut, khorasan',
  seitan: 'seitan',
  pesto: 'pesto',
  hummus: 'hummus, houmous',
  soySauce: 'shoyu',
  pasta: 'penne',
  filledPasta: 'ravioli, tortellini, tortelloni',
  teriyakiSauce: 'teriyaki',
  toffee: 'toffee',
  oreo: 'Oreo',
  surimi: 'surimi',
  macadamia: 'macadamia',
  quinoa: 'quinoa',
  chia: 'chia',
  gojiBerry: 'goji',
  kiwi: 'kiwi',
  mango: 'mango',
  paprika: 'paprika',
  curryPowder: 'curry',
  tapiocaStarch: 'tapioca',
  guarGum: 'guar',
  agar: 'agar',
  agave: 'agave',
  acerola: 'acerola',
  sweetener: 'stevia, sorbitol, maltitol, xylitol, isomalt, sucralose',
};

const INTERNATIONAL_WORDS = `g kg mg ml cl l kj kcal min max b c k ii iii bio uht ue eu aop
  dop igp ins utz msc asc rspo fairtrade rainforest alliance mono tri beta alpha www com org
  lactobacillus bifidobacterium streptococcus thermophilus bulgaricus acidophilus bifidus arabica`;

/** Returns the vocabulary of a language other than English. */
export function createVocabulary(definition: LanguageDefinition): LabelVocabulary {
  const {
    foods,
    keywords,
    cues = {},
    sentenceOpenings,
    neutralWords,
    glutenFreeClaim,
    ...rules
  } = definition;
  return {
    getBaseForms: () => [],
    ...rules,
    cueWords: createCueWords(cues, rules),
    getFoodNames: () => [
      ...[...Object.values(foods), ...Object.values(INTERNATIONAL_FOODS)].flatMap(parsePhrases),
      ...splitWords(rules.markerWords),
    ],
    getOpeningPhrases: () => collectOpeningPhrases(keywords, cues, sentenceOpenings),
    getEntries: () => [
      ...createFoodEntries(foods),
      ...createKeywordEntries(keywords),
      {
        phrases: [glutenFreeClaim.phrase],
        meaning: { type: glutenFreeClaim.type, clearedKeys: ['gluten'], imitatedKeys: [] },
      },
      ...createFoodEntries(INTERNATIONAL_FOODS),
      createNeutralEntry(`${neutralWords} ${INTERNATIONAL_WORDS}`),
    ],
  };
}
