export const SYMPTOM_GROUPS = [
  { bodyArea: 'skin', keys: ['fewHives', 'widespreadHives', 'itching', 'redness', 'eczema'] },
  { bodyArea: 'face', keys: ['itchyMouth', 'swollenLips', 'swollenFace', 'runnyNose'] },
  { bodyArea: 'gut', keys: ['abdominalPain', 'nausea', 'vomiting', 'diarrhoea'] },
  {
    bodyArea: 'throat',
    keys: ['swollenTongue', 'hoarseVoice', 'tightThroat', 'troubleSwallowing'],
  },
  { bodyArea: 'breathing', keys: ['wheeze', 'cough', 'shortOfBreath'] },
  { bodyArea: 'circulation', keys: ['pale', 'dizzy', 'floppy', 'collapse', 'behaviourChange'] },
] as const;

type SymptomKey = (typeof SYMPTOM_GROUPS)[number]['keys'][number];

const SYMPTOM_KEYS = new Set<string>(SYMPTOM_GROUPS.flatMap(group => group.keys));

export function isSymptomKey(value: string): value is SymptomKey {
  return SYMPTOM_KEYS.has(value);
}
