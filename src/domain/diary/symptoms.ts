export const SYMPTOM_GROUPS = [
  { bodyArea: 'skin', keys: ['fewHives', 'widespreadHives', 'itching', 'redness', 'eczema'] },
  { bodyArea: 'face', keys: ['itchyMouth', 'swollenLips', 'swollenFace', 'runnyNose'] },
  {
    bodyArea: 'gut',
    keys: [
      'abdominalPain',
      'nausea',
      'vomiting',
      'diarrhoea',
      'constipation',
      'reflux',
      'colic',
      'bloodInStools',
      'mucusInStools',
    ],
  },
  {
    bodyArea: 'throat',
    keys: ['swollenTongue', 'hoarseVoice', 'tightThroat', 'troubleSwallowing'],
  },
  { bodyArea: 'breathing', keys: ['wheeze', 'cough', 'shortOfBreath'] },
  { bodyArea: 'circulation', keys: ['pale', 'dizzy', 'floppy', 'collapse', 'behaviourChange'] },
] as const;

export type SymptomKey = (typeof SYMPTOM_GROUPS)[number]['keys'][number];

const MAX_INFANT_AGE_MONTHS = 11;

const COMMON_KEYS: SymptomKey[] = [
  'fewHives',
  'widespreadHives',
  'swollenLips',
  'itchyMouth',
  'vomiting',
  'abdominalPain',
  'wheeze',
];

const COMMON_INFANT_KEYS: SymptomKey[] = [
  'fewHives',
  'widespreadHives',
  'swollenLips',
  'eczema',
  'vomiting',
  'reflux',
  'colic',
  'diarrhoea',
];

const SYMPTOM_KEYS = new Set<string>(SYMPTOM_GROUPS.flatMap(group => group.keys));

export function isSymptomKey(value: string): value is SymptomKey {
  return SYMPTOM_KEYS.has(value);
}

export function getCommonSymptomKeys(ageInMonths: number | null): SymptomKey[] {
  return ageInMonths !== null && ageInMonths <= MAX_INFANT_AGE_MONTHS
    ? COMMON_INFANT_KEYS
    : COMMON_KEYS;
}
