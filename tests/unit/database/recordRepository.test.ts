import { listChildProfiles } from '@/database/queries/childProfiles';
import { buildDelete, buildUpdate } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { createTestRepository } from '../../support/testRepository';

const ADA = { id: 'ada', recordType: 'child' } as const;

function createFamily() {
  return createTestRepository([
    buildChild('Ada', { photoNames: ['ada.1.jpg'] }),
    buildAllergy('ada', 'milk'),
    buildChild('Theo'),
    buildAllergy('theo', 'egg'),
  ]);
}

describe('update', () => {
  test('increases updatedAt when the clock is behind the previous version', async () => {
    const { repository, device, readStoredRecord } = await createFamily();
    const previousRecord = await readStoredRecord('ada');
    device.setNow('2001-01-01');

    await repository.writeRecords([buildUpdate(ADA, { weightKg: 17 })]);

    const { updatedAt } = await readStoredRecord('ada');
    expect(Date.parse(updatedAt)).toBe(Date.parse(previousRecord.updatedAt) + 1);
  });

  test('adds version data only for the edited unit', async () => {
    const { repository, readStoredRecord } = await createFamily();

    await repository.writeRecords([buildUpdate(ADA, { name: 'Addie' })]);

    expect(Object.keys((await readStoredRecord('ada')).versions!.units)).toEqual(['name']);
  });

  test('writes no version when no field changes', async () => {
    const { repository, readStoredRecord } = await createFamily();
    const previousRecord = await readStoredRecord('ada');

    await repository.writeRecords([buildUpdate(ADA, { name: 'Ada' })]);

    expect(await readStoredRecord('ada')).toEqual(previousRecord);
  });

  test('keeps a field that changed after the caller read the record', async () => {
    const { repository, readStoredRecord } = await createFamily();
    const [initialChild] = await repository.listRecords(ADA);
    await repository.writeRecords([buildUpdate(ADA, { weightKg: 17 })]);

    await repository.writeRecords([buildUpdate(initialChild!, { name: 'Addie', weightKg: null })]);

    expect(await readStoredRecord('ada')).toMatchObject({ name: 'Addie', weightKg: 17 });
  });

  test('preserves an unknown field', async () => {
    const { repository, readStoredRecord, writeStoredRecord } = await createFamily();
    await writeStoredRecord({ ...(await readStoredRecord('ada')), heightCm: 104 });

    await repository.writeRecords([buildUpdate(ADA, { weightKg: 17 })]);

    expect(await readStoredRecord('ada')).toMatchObject({ heightCm: 104 });
  });

  test('rejects a record with a newer schemaVersion', async () => {
    const { repository, readStoredRecord, writeStoredRecord } = await createFamily();
    await writeStoredRecord({ ...(await readStoredRecord('ada')), schemaVersion: 2 });

    const write = repository.writeRecords([buildUpdate(ADA, { weightKg: 17 })]);

    await expect(write).rejects.toThrow('schemaVersion');
  });
});

describe('deleting a child', () => {
  test('leaves tombstones with ids and version fields only', async () => {
    const { repository, readStoredRecord } = await createFamily();

    await repository.writeRecords([buildDelete('ada')]);

    expect(await readStoredRecord('ada-milk')).toEqual({
      id: 'ada-milk',
      recordType: 'allergy',
      childId: 'ada',
      parentId: null,
      updatedAt: expect.any(String),
      changeTag: expect.any(String),
      ancestorTags: [expect.any(String)],
      deleted: true,
    });
  });

  test('keeps the records of a sibling', async () => {
    const { repository } = await createFamily();

    await repository.writeRecords([buildDelete('ada')]);

    expect(await repository.listRecords({ recordType: 'allergy' })).toMatchObject([
      { id: 'theo-egg' },
    ]);
  });

  test('returns the names of the removed photos', async () => {
    const { repository } = await createFamily();

    const result = await repository.writeRecords([buildDelete('ada')]);

    expect(result.removedPhotoNames).toEqual(['ada.1.jpg']);
  });

  test('rejects a later insert for that child', async () => {
    const { repository } = await createFamily();
    await repository.writeRecords([buildDelete('ada')]);

    const write = repository.writeRecords([buildAllergy('ada', 'soy')]);

    await expect(write).rejects.toThrow('id=ada is missing or deleted');
  });
});

describe('transactions', () => {
  test('rolls back every change of a failed write', async () => {
    const { repository } = await createFamily();

    await repository
      .writeRecords([buildChild('Isla'), buildAllergy('none', 'soy')])
      .catch(() => {});

    expect(await repository.countRecords({ recordType: 'child' })).toBe(2);
  });

  test('keeps a write that is concurrent with a rollback', async () => {
    const { repository } = await createFamily();

    await Promise.allSettled([
      repository.writeRecords([buildChild('Isla'), buildAllergy('none', 'soy')]),
      repository.writeRecords([buildChild('Sam')]),
    ]);

    expect(await repository.countRecords({ recordType: 'child', id: 'sam' })).toBe(1);
  });
});

describe('visibility', () => {
  test('hides a record until its child arrives', async () => {
    const { repository, readStoredRecord, writeStoredRecord } = await createFamily();
    const query = { recordType: 'allergy', childId: 'isla' } as const;
    await writeStoredRecord({ ...(await readStoredRecord('ada-milk')), id: 'a', childId: 'isla' });
    expect(await repository.countRecords(query)).toBe(0);

    await repository.writeRecords([buildChild('Isla')]);

    expect(await repository.countRecords(query)).toBe(1);
  });

  test('hides a record whose deletion is staged', async () => {
    const { repository } = await createFamily();

    await repository.setDeletionStaged('ada-milk', true);

    expect(await repository.countRecords({ recordType: 'allergy', childId: 'ada' })).toBe(0);
  });

  test('writes no version when a staged deletion is undone', async () => {
    const { repository, readStoredRecord } = await createFamily();
    const previousRecord = await readStoredRecord('ada-milk');

    await repository.setDeletionStaged('ada-milk', true);
    await repository.setDeletionStaged('ada-milk', false);
    await repository.commitStagedDeletions();

    expect(await readStoredRecord('ada-milk')).toEqual(previousRecord);
  });

  test('marks an allergy list as incomplete when one row is unreadable', async () => {
    const { repository, readStoredRecord, writeStoredRecord } = await createFamily();
    await writeStoredRecord({ ...(await readStoredRecord('ada-milk')), schemaVersion: 2 });

    const profiles = await listChildProfiles(repository);

    expect(profiles.map(profile => profile.isAllergyListIncomplete)).toEqual([true, false]);
  });
});
