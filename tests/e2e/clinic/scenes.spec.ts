import { buildChild } from '../../../dev/fixtures/children';
import { buildAppointment } from '../../../dev/fixtures/clinic';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

async function pressInClinicVisit(app: AppDriver, ...buttonNames: (string | RegExp)[]) {
  for (const name of [/^Clinic visit/, ...buttonNames]) {
    await app.pressButton(name);
  }
}

defineScenes('clinic', [
  {
    name: 'visit',
    navigate: pressInClinicVisit,
    expectedText: 'Should we test for kiwi?',
    isFilled: true,
  },
  {
    name: 'visit-empty',
    dataSet: 'childrenOnly',
    navigate: pressInClinicVisit,
    expectedText: 'Add an appointment',
  },
  {
    name: 'visit-past',
    dataSet: {
      changes: [buildChild('Ada'), buildAppointment('ada', '2020-03-10', { clinic: 'Dr Rao' })],
    },
    navigate: app => pressInClinicVisit(app, /^Earlier appointments/),
    expectedText: 'Dr Rao',
  },
  {
    name: 'appointment',
    navigate: app => pressInClinicVisit(app, /Dr Rao/),
    expectedText: 'Save appointment',
  },
  {
    name: 'question',
    navigate: app => pressInClinicVisit(app, /^Should we test/),
    expectedText: 'Save question',
  },
  {
    name: 'test-result',
    navigate: app => pressInClinicVisit(app, /^Blood test/, /^48.2/),
    expectedText: 'Save result',
    isFilled: true,
  },
  {
    name: 'report',
    navigate: async app => {
      await pressInClinicVisit(app, 'Clinic report');
      await app.selectRadio('Choose dates');
    },
    expectedText: 'Include photos',
    isFilled: true,
  },
]);
