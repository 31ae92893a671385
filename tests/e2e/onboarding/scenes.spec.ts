import { defineScenes } from '../support/scenes';

defineScenes('onboarding', [
  { name: 'welcome', dataSet: 'freshInstall', expectedText: 'I understand', isFilled: true },
  {
    name: 'welcome-icloud',
    dataSet: 'freshInstall',
    navigate: app =>
      app.page.evaluate(() => {
        Object.assign(pipkinPreview.services.cloud, { id: 'iCloud', signIn: undefined });
        return pipkinPreview.restartApp();
      }),
    expectedText: 'Sync with iCloud Drive',
    isFilled: true,
  },
  {
    name: 'first-child',
    dataSet: 'freshInstall',
    navigate: app => app.pressButton('I understand'),
    expectedText: 'Add your child',
  },
  {
    name: 'startup-error',
    navigate: async app => {
      await app.setDeviceState({ storageMode: 'failingReads' });
      await app.page.evaluate(() => pipkinPreview.restartApp());
    },
    expectedText: 'Pipkin couldn’t start',
    isFilled: true,
  },
]);
