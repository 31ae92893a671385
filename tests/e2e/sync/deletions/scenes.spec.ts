import { buildDelete } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../../dev/fixtures/emergency';
import { buildOitDose, buildOitPlan } from '../../../../dev/fixtures/oit';
import type { AppDriver } from '../../support/appDriver';
import { defineScenes } from '../../support/scenes';
import { completeFirstSync, overwriteCloudRecords, receiveVersions } from '../syncActions';

const OIT_PLAN = { id: 'oit', childId: 'ada' };
const ADA = [buildChild('Ada', { dob: '2022-09-14', weightKg: 15 }), buildAllergy('ada', 'milk')];

const DELETIONS = {
  changes: [
    ...ADA,
    buildReaction('ada', { id: 'cake', food: 'Birthday cake' }),
    buildOitPlan(OIT_PLAN),
    ...Array.from({ length: 12 }, () => buildOitDose(OIT_PLAN, '2026-05-01T17:30:00.000Z')),
    buildChild('Theo', { name: 'Theodore Alexander Okafor-Whitfield' }),
    buildAllergy('theo', 'egg'),
    buildAllergy('theo', 'sesame'),
    buildActionPlan('theo'),
    buildDelete('theo-sesame'),
    buildDelete('oit'),
    buildDelete('theo'),
  ],
};

type StorageMode = 'normal' | 'stalled' | 'failingReads';

async function openRecentlyDeleted(app: AppDriver, storageMode: StorageMode) {
  await app.pressButton('Settings');
  await app.setDeviceState({ storageMode });
  await app.pressButton(/^Recently deleted/);
}

function receiveDeletions(app: AppDriver) {
  const tombstone = { deleted: true, updatedAt: new Date(Date.now() + 60_000).toISOString() };
  return receiveVersions(app, { reaction: { ...tombstone, ancestorTags: [] } });
}

defineScenes('sync', [
  {
    name: 'delete-child',
    navigate: async app => {
      await app.pressButton('Edit Ada');
      await app.pressButton('Delete Ada');
    },
    expectedText: /shared recipes? stays?/,
    isFilled: true,
  },
  {
    name: 'deleted-child-draft',
    dataSet: { changes: ADA },
    navigate: async app => {
      await completeFirstSync(app);
      await app.pressButton('Back');
      await app.pressButton('Edit Ada');
      await app.fillField('Name', 'Ada Okafor');
      await overwriteCloudRecords(app, { child: { deleted: true } });
    },
    expectedText: 'Ada was deleted on another device',
    isFilled: true,
  },
  {
    name: 'deletion-home',
    dataSet: DELETIONS,
    navigate: async app => {
      await receiveDeletions(app);
      await app.pressButton('Back');
    },
    expectedText: /^Deleted: Diary entry/,
  },
  {
    name: 'deleted',
    dataSet: DELETIONS,
    navigate: async app => {
      await receiveDeletions(app);
      await app.pressButton(/^Deleted: Diary entry/);
    },
    expectedText: /Erased in 30 days/,
    isFilled: true,
  },
  {
    name: 'deleted-erase',
    dataSet: DELETIONS,
    navigate: async app => {
      await openRecentlyDeleted(app, 'normal');
      await app.pressButton('Erase now: Peanut');
    },
    expectedText: 'Erase OIT plan (Peanut)?',
  },
  {
    name: 'deleted-empty',
    dataSet: 'childrenOnly',
    navigate: app => openRecentlyDeleted(app, 'normal'),
    expectedText: 'Nothing deleted lately',
  },
  {
    name: 'deleted-loading',
    dataSet: 'childrenOnly',
    navigate: app => openRecentlyDeleted(app, 'stalled'),
    expectedText: 'Loading…',
  },
  {
    name: 'deleted-error',
    dataSet: 'childrenOnly',
    navigate: app => openRecentlyDeleted(app, 'failingReads'),
    expectedText: 'This didn’t load',
  },
  {
    name: 'deleted-only-child',
    dataSet: { changes: [...ADA, buildDelete('ada')] },
    expectedText: 'Deleted: Ada',
  },
]);
