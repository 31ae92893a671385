import { defineScenes } from '../support/scenes';

defineScenes('onboarding', [
  { name: 'welcome', dataSet: 'freshInstall', expectedText: 'I understand', isFilled: true },
  {
    name: 'first-child',
    dataSet: 'freshInstall',
    navigate: app => app.pressButton('I understand'),
    expectedText: 'Add your child',
  },
  {
    name: 'startup-error',
    navigate: app =>
      app.page.evaluate(async () => {
        await pipkinPreview.loadDataSet('childrenOnly');
        pipkinPreview.services.device.setState({ storageMode: 'failingReads' });
      }),
    expectedText: 'Pipkin couldn’t start',
  },
]);
