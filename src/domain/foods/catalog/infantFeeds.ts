import { combineAliases, defineMembers, type FoodTable } from './foodDefinition';

/** Each brand is combined with these, since "formula" or "milk" alone is cow's milk. */
const FORMULA_NOUNS = 'formula, infant formula, formula milk, milk, milk powder';
const HYDROLYSED_BRANDS = `Nutramigen, Nutramigen LGG, Enfamil Nutramigen, Alimentum,
  Similac Alimentum, Pepti, Aptamil Pepti, Althéra, SMA Althéra, Pregestimil, Pepticate`;
const AMINO_ACID_BRANDS = `Neocate, Neocate LCP, Neocate Syneo, Neocate Junior, EleCare, EleCare Jr,
  Alfamino, SMA Alfamino, Puramino, Nutramigen Puramino, Enfamil Puramino`;

export const INFANT_FEEDS = {
  breastMilk: { aliases: "breastmilk, expressed milk, EBM, mother's milk, human milk, mum's milk" },
  infantFormula: {
    aliases: `formula, formula milk, baby milk, infant milk, follow-on milk, toddler milk, Aptamil,
      SMA, Similac, Enfamil, Kendamil, Karicare, Cow & Gate, Cow and Gate, Nannycare, Kabrita`,
    contains: ['milk'],
    mayContain: ['soy', 'fish'],
  },
  soyFormula: {
    aliases: `soya formula, soy infant formula, soya infant formula, Wysoy, SMA Wysoy, Isomil,
      Similac Isomil, ProSobee, Enfamil ProSobee`,
    contains: ['soy'],
    mayContain: ['coconut', 'fish', 'corn'],
  },
  // The recipe of one brand differs by country.
  prescribedFormula: {
    aliases: 'prescription formula',
    mayContain: ['milk', 'soy', 'coconut', 'fish', 'corn'],
  },
  ...defineMembers('prescribedFormula', {
    hydrolysedFormula: {
      name: 'extensively hydrolysed formula',
      aliases: `${HYDROLYSED_BRANDS}, extensively hydrolyzed formula, eHF,
        ${combineAliases(HYDROLYSED_BRANDS, FORMULA_NOUNS)}`,
      contains: ['milk'],
    },
    aminoAcidFormula: {
      name: 'amino-acid formula',
      aliases: `${AMINO_ACID_BRANDS}, amino acid based formula, amino acid infant formula,
        elemental formula, ${combineAliases(AMINO_ACID_BRANDS, FORMULA_NOUNS)}`,
      excludesInherited: ['milk'],
    },
  }),
} as const satisfies FoodTable;
