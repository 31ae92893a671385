import { readTerms } from '@/domain/foods/matchFoods';
import { KNOWN_LANGUAGES, LABEL_VOCABULARIES } from '@/domain/labels/vocabulary';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

import { checkLabel, createLabel, findAllergens, getVerdict } from './labelFixtures';
import { createCommonAllergen, createCustomAllergen } from '../foods/createAllergen';

test.each([
  [
    'fr',
    `Lait, œufs, arachides, noisettes, blé, soja, sésame, thon, crevettes, moules, moutarde,
    céleri, lupin, disulfite de sodium`,
  ],
  [
    'de',
    `Magermilchpulver, Volleipulver, Erdnüsse, Haselnusskerne, Weizenmehl, Sojalecithin, Sesamöl,
    Lachsfilet, Garnelen, Tintenfisch, Senfsaat, Knollensellerie, Lupinenmehl, Natriumdisulfit`,
  ],
  [
    'es',
    `Leche, huevos, cacahuetes, nueces, trigo, soja, ajonjolí, atún, gambas, mejillones, mostaza,
    apio, altramuces, conservador (E-223)`,
  ],
  [
    'it',
    `Latte, uova, arachidi, nocciole, frumento, soia, sesamo, acciughe, gamberi, vongole, senape,
    sedano, lupini, anidride solforosa`,
  ],
])('finds the 14 allergens in %s', (language, text) => {
  expect(findAllergens(text, language).contains).toEqual(COMMON_ALLERGEN_KEYS);
});

test.each([
  ['fr', 'Farine de blé noir, beurre de cacao, lait de coco, noix de muscade, acide lactique.'],
  ['fr', "Flocons d'avoine sans gluten, farine complète de riz, pâte de cacao. Sans lait."],
  ['de', 'Buchweizenmehl, Kakaobutter, Kokosmilchpulver, Muskatnuss, Milchsäure, Schweinefleisch.'],
  ['de', 'Glutenfreie Haferflocken, Reis-Mehl, Erbseneiweiß, Joghurtkulturen. Laktosefrei.'],
  ['es', 'Harina de maíz, trigo sarraceno, manteca de cacao, nuez moscada. No contiene huevo.'],
  ['it', 'Grano saraceno, burro di cacao, noce moscata, polpa di pesca, pepe in grani.'],
  ['fr', 'Riz. Sans protéines de lait. Sans fruits à coque.'],
  ['fr', 'Amandes de terre, noix de kola, pain azyme (fécule de pomme de terre, eau).'],
  ['de', 'Erdmandelmehl, Kolanuss, Butterbohnen, Eiertomaten. Ohne Milcheiweiß.'],
  ['es', 'Arroz, nuez de cola. Sin derivados de la leche.'],
  ['it', 'Riso. Senza glutine e senza derivati del latte.'],
])('finds no allergen in the %s text %j', (language, text) => {
  expect(findAllergens(text, language)).toEqual({ contains: [], traces: [] });
});

test.each([
  ['fr', 'Lait sans lactose', 'milk'],
  ['fr', 'Amidon de blé sans gluten', 'gluten'],
  ['fr', 'Farine, riz', 'gluten'],
  ['fr', 'Noix de Saint-Jacques', 'molluscs'],
  ['fr', 'Tomates, halloumi', 'milk'],
  ['de', 'Laktosefreie Vollmilch', 'milk'],
  ['de', 'Kuhmilchfreier Ziegenkäse', 'milk'],
  ['de', 'Voll_milch_pulver', 'milk'],
  ['de', 'HASELNUESSE', 'treeNuts'],
  ['de', 'Zucker, Eiweiß', 'egg'],
  ['de', 'Allgäumilchtaler', 'milk'],
  ['de', 'Eierschecke', 'egg'],
  ['de', 'Nicht glutenfreie Haferflocken', 'gluten'],
  ['de', 'Reis. Kann Soja enthalten Weizenmehl', 'gluten'],
  ['es', 'Clara pasteurizada', 'egg'],
  ['es', 'Pasta de sémola', 'gluten'],
  ['it', 'Crusca', 'gluten'],
  ['it', 'Avena senza glutine, proteine del latte', 'milk'],
  ['it', "Tuorlo d'uovo", 'egg'],
])('the %s text %j contains only %s', (language, text, key) => {
  expect(findAllergens(text, language).contains).toEqual([key]);
});

test.each([
  ['fr', 'Riz. Peut contenir des traces de lait et de fruits à coque.'],
  ['fr', 'Riz. Fabriqué dans un atelier qui utilise : lait, fruits à coque.'],
  ['fr', 'Riz. Fabriqué dans un atelier qui contient du lait et des amandes.'],
  ['de', 'Reis. Kann Spuren von Milch und Schalenfrüchten enthalten.'],
  ['de', 'Reis. Kann ggf. Spuren v. Milch u. Mandeln enthalten.'],
  ['de', 'Reis. Kann Spuren enthalten: Milch, Mandeln.'],
  ['es', 'Arroz. Leche y almendras pueden estar presentes.'],
  ['it', 'Riso. Possono essere presenti latte e mandorle.'],
  ['de', 'Reis. Hergestellt in einem Betrieb, der auch Milch und Nüsse verarbeitet.'],
  ['es', 'Arroz. Puede contener leche y frutos de cáscara.'],
  ['es', 'Arroz. Elaborado en una fábrica que utiliza semillas de lino, leche y frutos secos.'],
  ['it', 'Riso. Può contenere tracce di latte e frutta a guscio.'],
])('reads the %s warning %j', (language, text) => {
  expect(findAllergens(text, language)).toEqual({ contains: [], traces: ['milk', 'treeNuts'] });
});

test.each([
  ['cashew', 'Noix de cajou, sel', 'fr', 'contains'],
  ['cashew', 'Noisettes, sel', 'fr', 'noMatch'],
  ['cashew', 'Noix, sel', 'fr', 'mayContain'],
  ['walnut', 'Noci, sale', 'it', 'contains'],
  ['wheat', 'Dinkelvollkornmehl, Salz', 'de', 'contains'],
  ['wheat', 'Harina de centeno, sal', 'es', 'possible'],
  ['salmon', 'Salmón ahumado, sal', 'es', 'contains'],
  ['shellfish', 'Riso, sale', 'it', 'noMatch'],
  ['nuts', 'Reis, Salz', 'de', 'noMatch'],
  ['cheese', 'Riz, sel', 'fr', 'noMatch'],
])('a free-text %s allergy and the text %j in %s give %s', (name, text, language, expected) => {
  expect(getVerdict(text, createCustomAllergen(name), language)).toBe(expected);
});

test.each(['en', 'de', ''])('reads French text that is declared as %j', language => {
  const text = 'Pommes de terre, huile de tournesol, sel.';

  expect(getVerdict(text, createCommonAllergen('milk'), language)).toBe('noMatch');
});

test('reads each language of a bilingual label', () => {
  const text = `Ingredients: sugar, cocoa butter. May contain soy.
    Ingrédients : sucre, beurre de cacao. Peut contenir du soya.`;

  expect(findAllergens(text)).toEqual({ contains: [], traces: ['soy'] });
});

test.each(KNOWN_LANGUAGES)('each phrase of the %s vocabulary has its own meaning', language => {
  const vocabulary = LABEL_VOCABULARIES[language];

  const mismatches = [...vocabulary.getEntries()].flatMap(({ phrases, meaning }) =>
    phrases.filter(
      phrase => JSON.stringify(readTerms(phrase, vocabulary)[0].meaning) !== JSON.stringify(meaning)
    )
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['de', 'Reis. Nährwerte: Fett 1 g, Eiweiß 7,5 g, Salz 0 g', []],
  ['de', 'Nährwerte: Eiweiß 7 g. Zutaten: Zucker, Eiweiß 30 g', ['egg']],
  ['de', 'Energie-Riegel: Zucker, Eiweiß 7 %, Salz', ['egg']],
  ['de', 'Reis. Ohne Milch und Ei.', []],
  ['es', 'Arroz. Sin gluten ni lactosa.', []],
  ['es', 'Avena sin gluten y leche.', ['milk']],
  ['de', 'Senfmehl', ['mustard']],
])('the %s label "%s" contains %j', (language, text, expected) => {
  expect(findAllergens(text, language).contains).toEqual(expected);
});

describe.each([
  ['nl', 'Tarwebloem, suiker. Kan sporen van melk en hazelnoten bevatten.'],
  ['pl', 'Mąka pszenna, cukier. Może zawierać śladowe ilości mleka i orzechów.'],
  ['pt', 'Farinha de trigo, açúcar. Pode conter vestígios de leite e frutos de casca rija.'],
  ['sv', 'Vetemjöl, socker. Kan innehålla spår av mjölk och nötter.'],
  ['da', 'Hvedemel, sukker. Kan indeholde spor af mælk og nødder.'],
  ['no', 'Hvetemel, sukker. Kan inneholde spor av melk og nøtter.'],
  ['cs', 'Pšeničná mouka, cukr. Může obsahovat stopy mléka a ořechů.'],
  ['ro', 'Făină de grâu, zahăr. Poate conține urme de lapte și migdale.'],
])('the partially supported language %s', (language, text) => {
  test.each([language, 'en'])('has stated warnings when it is declared as %s', declaredLanguage => {
    expect(findAllergens(text, declaredLanguage)).toEqual({
      contains: ['gluten'],
      traces: ['milk', 'treeNuts'],
    });
  });

  test.each([language, 'en'])(
    'never counts as read when it is declared as %s',
    declaredLanguage => {
      const label = createLabel(text, { language: declaredLanguage });

      expect(checkLabel(label, [createCommonAllergen('egg')])).toMatchObject({
        verdict: 'insufficientData',
        insufficientReason: 'unsupportedLanguage',
      });
    }
  );
});
