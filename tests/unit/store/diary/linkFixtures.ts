import '@/translations/i18n';

import { buildReactionLinks } from '@/store/diary/linkReactions';

import { buildChild } from '../../../../dev/fixtures/children';
import { buildOitDose, buildOitPlan } from '../../../../dev/fixtures/oit';
import { buildFoodTrial, buildLadderStep, buildTrialEntry } from '../../../../dev/fixtures/trials';
import { createSyncDevice } from '../../../support/syncDevice';

export const PARENT = { id: 'parent', childId: 'ada' };
export const EVENING = new Date('2026-01-07T18:00').toISOString();
const PAUSE = { reason: 'reaction', notes: 'Rash', pausedAt: EVENING, resumedAt: null };

export function buildEntry(id = 'entry', date = '2026-01-07') {
  return { ...buildTrialEntry(PARENT, date, { outcome: 'reaction', notes: 'Hives' }), id };
}

export const TRIAL = [buildChild('Ada'), buildFoodTrial(PARENT, 'Salmon'), buildEntry()];
export const LADDER = [
  buildChild('Ada'),
  buildFoodTrial(PARENT, 'Egg', { kind: 'ladder' }),
  buildLadderStep(PARENT, 0, 'Pancake', { id: 'step', pauses: [PAUSE] }),
];
export const OIT = [
  buildChild('Ada'),
  buildOitPlan(PARENT),
  buildOitDose(PARENT, EVENING, { reaction: 'Itchy mouth' }),
];

/** Writes `changes`, links the reactions and returns the diary. */
export async function linkReactions({ database, repository }, changes = []) {
  await repository.writeRecords(changes);
  await repository.writeRecords(
    await buildReactionLinks({ database, recordRepository: repository })
  );
  return repository.listRecords({ recordType: 'reaction' });
}

export async function createLinkedTrial() {
  const phone = await createSyncDevice();
  const [reaction] = await linkReactions(phone, TRIAL);
  return { phone, reaction };
}

export function buildEntryUpdate(fields) {
  return { kind: 'update', id: 'entry', fields };
}
