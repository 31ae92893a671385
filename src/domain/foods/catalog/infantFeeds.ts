import { defineMembers, type FoodTable } from './foodDefinition';

const FORMULA_NOUNS = ['formula', 'infant formula', 'formula milk', 'milk', 'milk powder'];

/** Returns each of `names` with each noun, since "formula" or "milk" alone is cow's milk. */
function appendFormulaNouns(names: string): string {
  return names
    .split(',')
    .flatMap(name => FORMULA_NOUNS.map(noun => `${name} ${noun}`))
    .join(',');
}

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
        ${appendFormulaNouns(HYDROLYSED_BRANDS)}`,
      contains: ['milk'],
    },
    aminoAcidFormula: {
      name: 'amino-acid formula',
      aliases: `${AMINO_ACID_BRANDS}, amino acid based formula, amino acid infant formula,
        elemental formula, ${appendFormulaNouns(AMINO_ACID_BRANDS)}`,
      excludesInherited: ['milk'],
    },
  }),
} as const satisfies FoodTable;
