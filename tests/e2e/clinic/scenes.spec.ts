import { defineScenes } from '../support/scenes';

defineScenes('clinic', [
  {
    name: 'report',
    navigate: async app => {
      await app.pressButton(/^Reaction diary/);
      await app.pressButton('Clinic report');
      await app.selectRadio('Choose dates');
    },
    expectedText: 'Include photos',
    isFilled: true,
  },
]);
