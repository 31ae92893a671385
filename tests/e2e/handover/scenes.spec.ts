import { buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan, buildContact } from '../../../dev/fixtures/emergency';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

function pressInOutAndAbout(...buttonNames: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    for (const name of ['Out and about', ...buttonNames]) {
      await app.pressButton(name);
    }
  };
}

async function openChefCard(app: AppDriver, languageName: string) {
  await pressInOutAndAbout(/^Chef card/)(app);
  await app.selectRadio(languageName);
}

defineScenes('handover', [
  { name: 'menu', navigate: pressInOutAndAbout(), expectedText: 'Carer sheet', isFilled: true },
  {
    name: 'carer-sheet',
    navigate: pressInOutAndAbout(/^Carer sheet/),
    expectedText: 'Share carer sheet',
    isFilled: true,
  },
  {
    name: 'carer-sheet-sibling',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildChild('Theo'),
        buildContact('theo', 'Nina'),
        buildActionPlan('theo', { homeAddress: '12 Example Road' }),
      ],
    },
    navigate: pressInOutAndAbout(/^Carer sheet/),
    expectedText: 'Use 12 Example Road',
    isFilled: true,
  },
  {
    name: 'carer-sheet-warning',
    navigate: async app => {
      await pressInOutAndAbout(/^Carer sheet/)(app);
      await app.fillField('Foods to offer', 'Rice cakes, cheese sticks');
    },
    expectedText: 'Some of these usually contain milk',
  },
  {
    name: 'party-message',
    navigate: pressInOutAndAbout(/^Message for a party/),
    expectedText: 'Send message',
    isFilled: true,
  },
  {
    name: 'chef-card',
    navigate: app => openChefCard(app, 'Español'),
    expectedText: 'Leche',
    isFilled: true,
  },
  {
    name: 'chef-card-full-screen',
    dataSet: 'largeFamily',
    navigate: async app => {
      await openChefCard(app, 'Deutsch');
      await app.pressButton('Show to the waiter');
    },
    expectedText: 'Milch',
    isFilled: true,
  },
  {
    name: 'chef-card-empty',
    dataSet: 'largeFamily',
    navigate: async app => {
      await app.selectRadio('Isla');
      await pressInOutAndAbout(/^Chef card/)(app);
    },
    expectedText: /^Add Isla’s allergies first/,
  },
  {
    name: 'translated-plan',
    navigate: async app => {
      await pressInOutAndAbout(/^Plan in Spanish/)(app);
      await app.selectRadio('Mexico');
    },
    expectedText: 'Share translated plan',
    isFilled: true,
  },
  {
    name: 'translated-plan-invalid',
    navigate: pressInOutAndAbout(/^Plan in Spanish/, 'Share translated plan'),
    expectedText: /^Choose a country/,
  },
]);
