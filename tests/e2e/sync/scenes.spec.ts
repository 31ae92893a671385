import { millisecondsInDay } from 'date-fns/constants';

import {
  completeFirstSync,
  enableSync,
  openSync,
  receiveVersions,
  restoreFrom,
  returnToForeground,
} from './syncActions';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { SAMPLE_PHOTO_URIS } from '../../../dev/fixtures/photos';
import format1Files from '../../fixtures/format1/cloudFiles.json';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

const SMALL_FAMILY = {
  photos: { 'rash.arm.jpg': SAMPLE_PHOTO_URIS.rash },
  changes: [
    buildChild('Ada'),
    buildAllergy('ada', 'milk', { severity: 'anaphylaxisRisk' }),
    buildMedicine('ada', { location: 'Nursery bag' }),
    buildReaction('ada', {
      id: 'rash',
      food: 'Birthday cake',
      symptoms: ['fewHives'],
      photoNames: ['rash.arm.jpg'],
    }),
  ],
};

const LONG_DIARY = {
  changes: [
    buildChild('Ada'),
    buildAllergy('ada', 'milk'),
    ...Array.from({ length: 120 }, () => buildReaction('ada')),
  ],
};

async function stallUpload(app: AppDriver) {
  await app.page.evaluate(() => {
    const { store, account } = pipkinPreview.services.cloud;
    const { createFile } = store;
    store.createFile = (name, bytes) =>
      account!.files.size < 60 ? createFile(name, bytes) : new Promise(() => undefined);
  });
  await enableSync(app);
}

async function failFirstSync(app: AppDriver) {
  await app.page.evaluate(() => {
    pipkinPreview.services.cloud.store.listFiles = () =>
      Promise.reject(new Error('Simulated timeout'));
  });
  await enableSync(app);
}

async function changeAccount(app: AppDriver) {
  await completeFirstSync(app);
  await app.page.evaluate(() => {
    pipkinPreview.services.cloud.account!.id = 'other-account';
  });
  await returnToForeground(app);
}

defineScenes('sync', [
  {
    name: 'off',
    dataSet: 'childrenOnly',
    navigate: openSync,
    expectedText: 'How sync works',
    isFilled: true,
  },
  {
    name: 'synced',
    dataSet: 'childrenOnly',
    navigate: enableSync,
    expectedText: 'Up to date',
    isFilled: true,
  },
  { name: 'progress', dataSet: LONG_DIARY, navigate: stallUpload, expectedText: '42%' },
  {
    name: 'home-progress',
    dataSet: LONG_DIARY,
    navigate: async app => {
      await stallUpload(app);
      await app.pressButton('Back');
    },
    expectedText: '42%',
  },
  {
    name: 'offline',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await completeFirstSync(app);
      await app.setDeviceState({ isOnline: false });
    },
    expectedText: 'Offline',
  },
  {
    name: 'failed',
    dataSet: 'childrenOnly',
    navigate: failFirstSync,
    expectedText: /^Sync didn’t finish/,
  },
  {
    name: 'icloud-signed-out',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await app.page.evaluate(() => {
        Object.assign(pipkinPreview.services.cloud, {
          id: 'iCloud',
          signIn: undefined,
          account: null,
        });
      });
      await returnToForeground(app);
      await openSync(app);
    },
    expectedText: 'Open phone settings',
  },
  {
    name: 'storage-full',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await app.page.evaluate(() => {
        pipkinPreview.services.cloud.account!.isStorageFull = true;
      });
      await enableSync(app);
    },
    expectedText: 'Google Drive is full',
  },
  {
    name: 'account-changed',
    dataSet: 'childrenOnly',
    navigate: changeAccount,
    expectedText: 'Use this account',
    isFilled: true,
  },
  {
    name: 'account-confirmation',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await changeAccount(app);
      await app.pressButton('Use this account');
    },
    expectedText: 'Copy records',
  },
  {
    name: 'unreadable-records',
    dataSet: SMALL_FAMILY,
    navigate: async app => {
      await receiveVersions(app, { reaction: { schemaVersion: 2 } });
      await app.page.evaluate(() =>
        pipkinPreview.services.cloud.account!.writeFile('allergy.ada.soy.json', new Uint8Array())
      );
      await returnToForeground(app);
      await app.getText('1 record in your cloud can’t be read').waitFor();
    },
    expectedText: 'Some records are missing',
  },
  {
    name: 'restore',
    dataSet: { changes: [] },
    navigate: app => app.pressButton(/^Already use Pipkin/),
    expectedText: 'Welcome back',
    isFilled: true,
  },
  {
    name: 'restore-empty',
    dataSet: { changes: [] },
    navigate: app => restoreFrom(app, 'Google Drive'),
    expectedText: 'No children found in this account',
  },
  {
    name: 'sign-in-again',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await completeFirstSync(app);
      await app.page.evaluate(() => {
        pipkinPreview.services.cloud.account = null;
      });
      await returnToForeground(app);
    },
    expectedText: 'Sign in again',
  },
  {
    name: 'home-overdue',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await failFirstSync(app);
      await app.getText(/^Sync didn’t finish/).waitFor();
      await app.pressButton('Back');
      await app.setDeviceState({ clockOffsetMs: 2 * millisecondsInDay });
      await returnToForeground(app);
    },
    expectedText: 'Sync hasn’t worked for over a day',
  },
  {
    name: 'missing-data',
    dataSet: {
      changes: [
        buildChild('Ada', { allergyIds: ['ada-milk'] }),
        buildReaction('ada', { id: 'rash', photoNames: ['rash.arm.jpg', 'rash.leg.jpg'] }),
      ],
    },
    navigate: enableSync,
    expectedText: 'Some records are missing',
    isFilled: true,
  },
  {
    name: 'unverified-list',
    dataSet: { changes: [] },
    navigate: async app => {
      await app.page.evaluate(
        ([name, text]) =>
          pipkinPreview.services.cloud.account!.writeFile(name, new TextEncoder().encode(text)),
        ['child.theo.theo.json', format1Files['child.theo.theo.json']] as const
      );
      await restoreFrom(app, 'Google Drive');
    },
    expectedText: '1 allergy list needs checking',
  },
  {
    name: 'restore-unfinished',
    dataSet: { changes: [] },
    navigate: async app => {
      await app.page.evaluate(() => {
        const { cloud } = pipkinPreview.services;
        cloud.account!.writeFile('child.ada.ada.json', new Uint8Array());
        cloud.unavailableNamePattern = /^child/;
      });
      await restoreFrom(app, 'Google Drive');
    },
    expectedText: 'Your restore hasn’t finished',
  },
]);
