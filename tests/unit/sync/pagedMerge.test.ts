import { followChildMerges, mergeChildren } from '@/database/writes/mergedChildren';
import { runWriteTransactions } from '@/database/writes/writeContext';
import { WRITE_PAGE_SIZE } from '@/database/writes/writePages';
import { buildDelete } from '@/domain/records/recordChanges';

import { buildSecondAda } from './duplicateFixtures';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { createSyncDevice, type SyncDevice } from '../../support/syncDevice';

describe('a merge of more records than one page', () => {
  const REACTION_COUNT = 2 * WRITE_PAGE_SIZE;

  function createLargeDuplicate() {
    return createSyncDevice(undefined, [
      buildChild('Ada'),
      buildSecondAda(),
      buildAllergy('ada2', 'peanut'),
      ...Array.from({ length: REACTION_COUNT }, () => buildReaction('ada2')),
    ]);
  }

  function mergeInPages(device: SyncDevice, onFirstCommit: () => Promise<void>) {
    return runWriteTransactions(
      device.context,
      context => mergeChildren(context, ['ada2', 'ada']),
      jest.fn().mockImplementationOnce(onFirstCommit)
    );
  }

  async function interruptMerge() {
    const phone = await createLargeDuplicate();
    await expect(
      mergeInPages(phone, () => Promise.reject(new Error('Simulated interruption')))
    ).rejects.toThrow('interruption');
    return phone;
  }

  function countReactions({ repository }: SyncDevice, childId: string) {
    return repository.countRecords({ recordType: 'reaction', childId });
  }

  test('moves the allergies, and not every record, in its first transaction', async () => {
    const phone = await interruptMerge();

    expect(await phone.listProfiles()).toMatchObject([{ allergies: [{ allergenKey: 'peanut' }] }]);
    expect(await countReactions(phone, 'ada')).toBeLessThan(WRITE_PAGE_SIZE);
  });

  test('is resumed after an interruption', async () => {
    const phone = await interruptMerge();

    await phone.runWrite(followChildMerges);

    expect(await countReactions(phone, 'ada')).toBe(REACTION_COUNT);
  });

  test('can be restored whole when the survivor is deleted between two pages', async () => {
    const phone = await createLargeDuplicate();
    await mergeInPages(phone, () => phone.writeRecords(buildDelete('ada')));

    await phone.restoreItem('ada');

    expect(await countReactions(phone, 'ada-r1')).toBe(REACTION_COUNT);
  });
});
