import { buildDelete, type RecordChange } from '@/domain/records/recordChanges';

import { buildAllergy } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { createSyncDevice } from '../../../support/syncDevice';
import type { AppDriver } from '../../support/appDriver';
import { defineScenes } from '../../support/scenes';
import { exportBackup, openBackup, restoreFrom } from '../syncActions';

/** Replaces the exported file with the backup of a phone that imported it and then made `changes`. */
async function editBackup({ page }: AppDriver, changes: RecordChange[]) {
  const bytes = await page.evaluate(() => [...pipkinPreview.services.backupFiles.file.bytes]);
  const otherPhone = await createSyncDevice();
  await otherPhone.importBackup(Uint8Array.from(bytes));
  await otherPhone.writeRecords(...changes);
  await page.evaluate(
    values => {
      pipkinPreview.services.backupFiles.file.bytes = Uint8Array.from(values);
    },
    [...(await otherPhone.exportBackup())]
  );
}

async function reviewOnNewPhone(app: AppDriver) {
  await exportBackup(app);
  await app.page.evaluate(() => pipkinPreview.loadDataSet({ changes: [] }));
  await restoreFrom(app, 'a backup file');
}

defineScenes('sync', [
  {
    name: 'backup',
    dataSet: 'childrenOnly',
    navigate: openBackup,
    expectedText: 'A copy you keep',
    isFilled: true,
  },
  {
    name: 'backup-progress',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await app.page.evaluate(() => {
        pipkinPreview.services.backupFiles.shareFile = (_name, writeContent) =>
          writeContent(() => new Promise(() => undefined));
      });
      await openBackup(app);
      await app.pressButton('Export a backup');
    },
    expectedText: 'Making your backup…',
  },
  {
    name: 'backup-refused',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await openBackup(app);
      await app.pressButton(/^Restore from a backup file/);
    },
    expectedText: 'That isn’t a Pipkin backup',
  },
  {
    name: 'backup-without-photos',
    navigate: async app => {
      await app.page.evaluate(() =>
        pipkinPreview.services.photoStorage.deletePhoto('ada-cake.arm.jpg')
      );
      await exportBackup(app);
    },
    expectedText: 'Backup made without 1 photo',
  },
  {
    name: 'backup-review-new-phone',
    navigate: reviewOnNewPhone,
    expectedText: 'Will be added',
    isFilled: true,
  },
  {
    name: 'backup-review',
    dataSet: 'childrenOnly',
    navigate: async app => {
      await exportBackup(app);
      await editBackup(app, [
        buildAllergy('ada', 'soy'),
        buildReaction('ada'),
        buildDelete('ada-milk'),
        buildDelete('theo'),
        {
          kind: 'update',
          id: 'ada-egg',
          fields: { severity: 'anaphylaxisRisk', notes: 'Reviewed at the clinic' },
        },
      ]);
      await app.page.evaluate(() => pipkinPreview.restartApp());
      await openBackup(app);
      await app.pressButton(/^Restore from a backup file/);
    },
    expectedText: 'Deleted in the backup',
    isFilled: true,
  },
  {
    name: 'backup-review-deleted-child',
    navigate: async app => {
      await exportBackup(app);
      await app.page.evaluate(() => pipkinPreview.restartApp());
      for (const name of [/^Edit Ada/, 'Delete Ada', 'Delete']) {
        await app.pressButton(name);
      }
      await openBackup(app);
      await app.pressButton(/^Restore from a backup file/);
    },
    expectedText: 'Deleted on this phone',
    isFilled: true,
  },
  {
    name: 'backup-interrupted',
    navigate: async app => {
      await reviewOnNewPhone(app);
      await app.page.evaluate(() => {
        pipkinPreview.services.photoStorage.writeBytes = () =>
          Promise.reject(new Error('Simulated full disk'));
      });
      await app.pressButton('Restore this backup');
      await app.getHeading('Ada').waitFor();
    },
    expectedText: 'Your restore was interrupted',
  },
]);
