import type { InsertChange } from '@/domain/records/recordChanges';

import { buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildFoodTrial, buildLadderStep } from '../../../dev/fixtures/trials';
import { createSyncedDevices, syncDevices } from '../../support/syncDevice';

const LADDER = { id: 'ladder', childId: 'ada' };
const OIT_PLAN = { id: 'oit', childId: 'ada' };
const REACTION_PAUSE = {
  reason: 'reaction',
  notes: '',
  pausedAt: '2026-05-01T09:00:00.000Z',
  resumedAt: null,
} as const;
const ILLNESS_PAUSE = {
  ...REACTION_PAUSE,
  reason: 'illness',
  pausedAt: '2026-05-02T09:00:00.000Z',
};

async function mergeEdits(change: InsertChange, phoneFields: object, tabletFields: object) {
  const { phone, tablet } = await createSyncedDevices([
    buildChild('Ada'),
    buildFoodTrial(LADDER, 'Egg', { kind: 'ladder' }),
    buildOitPlan(OIT_PLAN),
    { ...change, id: 'edited' },
  ]);
  await phone.updateRecord('edited', phoneFields);
  await tablet.updateRecord('edited', tabletFields);
  await syncDevices(phone, tablet);
  return { record: await phone.readStoredRecord('edited'), disputes: await phone.listDisputes() };
}

test.each([
  ['symptoms', buildReaction('ada', { symptoms: [] }), 'wheeze', 'hives'],
  ['cofactors', buildOitDose(OIT_PLAN, REACTION_PAUSE.pausedAt), 'illness', 'exercise'],
  ['pauses', buildLadderStep(LADDER, 0, 'Pancake'), REACTION_PAUSE, ILLNESS_PAUSE],
])('%s keep the item that each device added', async (fieldName, change, firstItem, secondItem) => {
  const result = await mergeEdits(
    change,
    { [fieldName]: [firstItem] },
    { [fieldName]: [secondItem] }
  );

  expect(result).toMatchObject({ record: { [fieldName]: [firstItem, secondItem] }, disputes: [] });
});

test('a pause that both devices resumed stays one pause', async () => {
  const resumeAt = (resumedAt: string) => ({ pauses: [{ ...REACTION_PAUSE, resumedAt }] });

  const { record } = await mergeEdits(
    buildLadderStep(LADDER, 0, 'Pancake', { pauses: [REACTION_PAUSE] }),
    resumeAt('2026-06-01T09:00:00.000Z'),
    resumeAt('2026-06-02T09:00:00.000Z')
  );

  expect(record.pauses).toHaveLength(1);
});
