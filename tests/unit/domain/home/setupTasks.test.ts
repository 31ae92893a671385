import { addDays } from 'date-fns/addDays';

import type { ChildProfile } from '@/domain/children/childProfile';
import { listSetupTasks } from '@/domain/home/setupTasks';
import type { Allergy } from '@/schemas/allergy';

import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { createRecord } from '../../../support/recordFactory';
import { createMedicine } from '../medicines/medicineRecords';

const child = createRecord<'child'>(buildChild('Ada'));
const createdAt = new Date(child.createdAt);

function createProfile(allergyFields: Partial<Allergy> = {}) {
  const allergies = [createRecord<'allergy'>(buildAllergy('ada', 'egg', allergyFields))];
  return { child, allergies } as ChildProfile;
}

test.each([
  ['moderate', 6, 3],
  ['moderate', 7, 0],
  ['severe', 30, 3],
] as const)('a %s allergy after %d days has %d tasks', (severity, dayCount, expectedCount) => {
  const tasks = listSetupTasks(createProfile({ severity }), [], 0, addDays(createdAt, dayCount));

  expect(tasks).toHaveLength(expectedCount);
});

test('omits a recorded device', () => {
  expect(listSetupTasks(createProfile(), [createMedicine()], 0, createdAt)).toEqual([
    'contact',
    'weight',
  ]);
});

test('does not count a sibling’s device', () => {
  const device = { ...createMedicine(), childId: 'theo' };

  expect(listSetupTasks(createProfile(), [device], 0, createdAt)).toContain('device');
});

test('omits a recorded contact', () => {
  expect(listSetupTasks(createProfile(), [], 1, createdAt)).toEqual(['device', 'weight']);
});

test('omits the device for an intolerance', () => {
  const profile = createProfile({ type: 'intolerance', severity: 'mild' });

  expect(listSetupTasks(profile, [], 0, createdAt)).toEqual(['contact', 'weight']);
});
