import { mergeChildren } from '@/database/writes/mergedChildren';
import { buildDelete, buildUpdate } from '@/domain/records/recordChanges';
import { applyLinkChanges, buildReactionLinks } from '@/store/diary/linkReactions';

import {
  buildEntry,
  buildEntryUpdate,
  createLinkedTrial,
  EVENING,
  LADDER,
  linkReactions,
  TRIAL,
} from './linkFixtures';
import { buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { createSyncedDevices, syncDevices } from '../../../support/syncDevice';

const ENTRY_ID = 'reaction-entry-0';

function buildLinks({ database, repository }) {
  return buildReactionLinks({ database, recordRepository: repository });
}

/** Syncs and links until both devices are stable, and returns their common diary. */
async function convergeDiaries({ phone, tablet }) {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    await linkReactions(phone);
    await linkReactions(tablet);
    await syncDevices(phone, tablet);
  }
  expect([await buildLinks(phone), await buildLinks(tablet)]).toEqual([[], []]);
  const reactions = await linkReactions(phone);
  expect(await linkReactions(tablet)).toEqual(reactions);
  // The next action is later than the clock skew between the devices.
  for (const { device } of [phone, tablet]) {
    device.setState({ clockOffsetMs: device.getState().clockOffsetMs + 120_000 });
  }
  return reactions;
}

async function createLinkedDevices(changes = TRIAL) {
  const devices = await createSyncedDevices(changes);
  await convergeDiaries(devices);
  return devices;
}

test('two phones that upgrade separately converge on one entry, with its edits', async () => {
  const { phone, tablet } = await createSyncedDevices(TRIAL);
  const [reaction] = await linkReactions(phone);
  await linkReactions(phone, [
    buildUpdate(reaction, { notes: 'Hives on both arms', severity: 'mild' }),
  ]);
  await linkReactions(tablet);

  await syncDevices(phone, tablet);

  for (const device of [phone, tablet]) {
    const reactions = await linkReactions(device);
    expect(reactions).toMatchObject([{ notes: 'Hives on both arms', severity: 'mild' }]);
    expect(reactions[0].conflicts ?? []).toEqual([]);
  }
});

test('an entry that arrives before the edit of its source is kept', async () => {
  const { phone } = await createLinkedTrial();
  const entry = await phone.readStoredRecord('entry');
  await phone.writeStoredRecord({ ...entry, outcome: 'noReaction', updatedAt: EVENING });

  expect(await linkReactions(phone)).toHaveLength(1);
});

describe.each(['phone', 'tablet'])(
  'after a deletion on the phone and a restore on the %s',
  deviceName => {
    test.each([
      ['entry', TRIAL],
      ['parent', TRIAL],
      ['ada', TRIAL],
      [ENTRY_ID, TRIAL],
      ['step', LADDER],
      ['parent', LADDER],
    ])('the record "%s" has one linked entry (case %#)', async (id, changes) => {
      const devices = await createLinkedDevices(changes);
      await devices.phone.writeRecords(buildDelete(id));
      await convergeDiaries(devices);

      await devices[deviceName].restoreItem(id);

      const reactions = await convergeDiaries(devices);
      expect(reactions).toHaveLength(1);
      expect(await devices.phone.readStoredRecord(reactions[0].source.recordId)).toMatchObject({
        deleted: false,
      });
    });

    test('an entry whose source stays deleted is not removed again', async () => {
      const devices = await createLinkedDevices();
      await devices.phone.writeRecords(buildDelete('entry'));
      expect(await convergeDiaries(devices)).toEqual([]);

      await devices[deviceName].restoreItem(ENTRY_ID);

      expect(await convergeDiaries(devices)).toHaveLength(1);
    });
  }
);

test('a correction of the source merges with a concurrent edit of the entry', async () => {
  const devices = await createLinkedDevices();

  await devices.phone.writeRecords(buildEntryUpdate({ amount: '2 teaspoons' }));
  await devices.tablet.updateRecord(ENTRY_ID, { severity: 'mild' });

  expect(await convergeDiaries(devices)).toMatchObject([
    { amountEaten: '2 teaspoons', severity: 'mild' },
  ]);
  expect(await devices.phone.listDisputes()).toEqual([]);
});

test('an entry stays while the outcome of its source is disputed', async () => {
  const devices = await createLinkedDevices([
    ...TRIAL,
    buildEntryUpdate({ outcome: 'noReaction' }),
  ]);

  await devices.phone.writeRecords(buildEntryUpdate({ outcome: 'reaction' }));
  await devices.tablet.writeRecords(buildEntryUpdate({ outcome: 'refused' }));

  expect(await convergeDiaries(devices)).toHaveLength(1);
});

test('merging two children links the entry of one to the trial of the other', async () => {
  const devices = await createLinkedDevices([
    ...TRIAL,
    buildChild('Abi'),
    buildReaction('abi', { id: 'copy', food: 'Salmon', occurredAt: EVENING }),
  ]);

  await devices.tablet.runWrite(context => mergeChildren(context, ['ada', 'abi']));

  expect(await convergeDiaries(devices)).toMatchObject([
    { id: 'copy', childId: 'abi', source: { recordId: 'entry' } },
  ]);
});

test('a restored source gets an entry after its own was linked to a replacement', async () => {
  const { phone, reaction } = await createLinkedTrial();
  await linkReactions(phone, [buildUpdate(reaction, { severity: 'mild' }), buildDelete('entry')]);
  expect(await linkReactions(phone, [buildEntry('second')])).toHaveLength(1);

  await phone.restoreItem('entry');

  expect(await linkReactions(phone)).toHaveLength(2);
});

test('an entry that arrives before the pending insert is written keeps its edits', async () => {
  const { phone, tablet } = await createSyncedDevices(TRIAL);
  const pendingChanges = await buildLinks(tablet);
  await linkReactions(phone);
  await phone.updateRecord(ENTRY_ID, { severity: 'severe' });
  await syncDevices(phone, tablet);

  await tablet.runWrite(context => applyLinkChanges(context, pendingChanges));

  expect(await linkReactions(tablet)).toMatchObject([{ severity: 'severe' }]);
});
