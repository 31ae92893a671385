import type { RecordChange } from '@/domain/records/recordChanges';

import { ADA_ID, buildAllergy, THEO_ID } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { createSampleFamily } from '../../../dev/fixtures/sampleFamily';
import { SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { defineScenes } from '../support/scenes';

const CHILD_NAME = 'Wilhelmina Featherstonehaugh-Okoe';
const SIBLING_NAME = 'Oluwatimilehin';
const DISH_NAME = 'Schokoladenkuchen';
const MEDICINE_NAME = 'Dexchlorpheniramine';
const PRODUCT_NAME = 'Haselnusswaffeln';
const CONTACT_NAME = 'Annabel Ramachandran';

const FIELDS_BY_ID = {
  [ADA_ID]: { name: CHILD_NAME },
  [THEO_ID]: { name: SIBLING_NAME },
  'ada-cake': { food: DISH_NAME },
  'ada-cetirizine': { name: MEDICINE_NAME },
  'ada-salmon-trial': { food: 'Worcestershire sauce' },
  'ada-scan-0': { productName: PRODUCT_NAME },
  [`product-${SAMPLE_BARCODES.changed}`]: { productName: PRODUCT_NAME },
  'recipe-roast-tomato-soup': { title: DISH_NAME },
};

const SAMPLES = createSampleFamily(new Date());

const DATA_SET = {
  photos: Object.assign({}, ...SAMPLES.map(sample => sample.photos)),
  changes: [
    ...SAMPLES.flatMap(sample => sample.changes),
    ...Object.entries(FIELDS_BY_ID).map(([id, fields]): RecordChange => ({
      kind: 'update',
      id,
      fields,
    })),
    buildAllergy(ADA_ID, 'Carboxymethylcellulose'),
    buildContact(ADA_ID, CONTACT_NAME, { role: 'Stepgrandmother', order: -1 }),
  ],
};

const PLAN = `${CHILD_NAME}’s emergency plan`;

const SCENES: [name: string, buttonNames: (string | RegExp)[], expectedText: string | RegExp][] = [
  ['home', [], 'Cook again'],
  ['profile', [`Edit ${CHILD_NAME}`], 'Save child'],
  ['dialog', [`Edit ${CHILD_NAME}`, `Delete ${CHILD_NAME}`], /shared recipes stay/],
  ['plan', [PLAN], CONTACT_NAME],
  ['plan-full-screen', [PLAN, 'Show full screen'], PLAN],
  ['contacts', [PLAN, 'Edit this plan', 'Edit contacts'], CONTACT_NAME],
  ['timer', [PLAN, 'Adrenaline given'], 'Which device was used?'],
  ['chef-card', ['Out and about', /^Chef card/], 'Show to the waiter'],
  ['recipes', [/^Saved recipes/], DISH_NAME],
  ['recipe', [/^Saved recipes/, new RegExp(`^${DISH_NAME}`)], 'Copy adapted recipe'],
  ['scans', [/^Scan history/], PRODUCT_NAME],
  ['scan', [/^Scan history/, new RegExp(`^${PRODUCT_NAME}`)], 'Rest of the family'],
  ['products', ['Our foods'], PRODUCT_NAME],
  ['diary', [/^Reaction diary/], DISH_NAME],
  ['diary-entry', [/^Reaction diary/, new RegExp(`^${DISH_NAME}`)], /^Auto-injector/],
  ['medicines', [/^Medicines/], MEDICINE_NAME],
  ['snackbar', [/^Medicines/, new RegExp(`^${MEDICINE_NAME}`), 'Finished'], /marked as finished/],
  ['trials', [/^Food trials/], 'Worcestershire sauce'],
];

defineScenes(
  'long-names',
  SCENES.map(([name, buttonNames, expectedText]) => ({
    name,
    dataSet: DATA_SET,
    navigate: async app => {
      for (const buttonName of buttonNames) {
        await app.pressButton(buttonName);
      }
    },
    expectedText,
    isFilled: true,
  }))
);
