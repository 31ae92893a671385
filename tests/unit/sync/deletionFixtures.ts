import type { RecordType } from '@/schemas/records';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { type SyncDevice } from '../../support/syncDevice';

const OIT_PLAN = { id: 'oit', childId: 'ada' };
export const TAKEN_AT = '2026-05-01T17:30:00.000Z';
export const FAMILY = [
  buildChild('Ada'),
  buildAllergy('ada', 'milk'),
  buildActionPlan('ada'),
  buildReaction('ada', { id: 'rash' }),
  buildOitPlan(OIT_PLAN),
];

export function buildDoses(count: number) {
  return Array.from({ length: count }, () => buildOitDose(OIT_PLAN, TAKEN_AT));
}

export function listRecords<T extends RecordType>(device: SyncDevice, recordType: T) {
  return device.repository.listRecords({ recordType });
}

export function listNotices(device: SyncDevice) {
  return device.listDeletedItems({ hasNotice: true });
}
