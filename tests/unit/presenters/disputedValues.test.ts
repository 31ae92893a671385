import '@/translations/i18n';

import { toDoseSource } from '@/domain/medicines/doses';
import { createDoseChart } from '@/domain/oit/doseChart';
import type { InsertChange } from '@/domain/records/recordChanges';
import { formatConflictOptions } from '@/presenters/conflictText';
import { getDateFormatter } from '@/presenters/dateFormatter';
import { formatMedicineDose } from '@/presenters/emergencyText';
import { formatWeight } from '@/presenters/formatters';
import { formatDose } from '@/presenters/medicinesText';
import {
  formatOitDoseAmount,
  formatPrescribedDose,
  formatPrescriptionHistory,
} from '@/presenters/oitText';
import type { RecordOf, RecordType } from '@/schemas/records';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { buildChild } from '../../../dev/fixtures/children';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { createRecord } from '../../support/recordFactory';
import { createSyncedDevices, syncDevices } from '../../support/syncDevice';

const OIT_PLAN = { id: 'oit', childId: 'ada' };
const OIT_DOSE = buildOitDose(OIT_PLAN, '2026-05-01T17:30:00.000Z');

/** Returns the record of `change` after two devices have set `fieldName`. It shows `laterValue`. */
async function createDispute<T extends RecordType>(
  change: InsertChange,
  fieldName: string,
  earlierValue: unknown,
  laterValue: unknown
) {
  const id = change.id ?? 'disputed';
  const { phone, tablet } = await createSyncedDevices([
    buildChild('Ada'),
    buildOitPlan(OIT_PLAN),
    { ...change, id },
  ]);
  await phone.updateRecord(id, { [fieldName]: earlierValue });
  await tablet.updateRecord(id, { [fieldName]: laterValue });
  await syncDevices(phone, tablet);
  return (await phone.listDisputes())[0]!.record as RecordOf<T>;
}

test('a disputed weight shows both values', async () => {
  const child = await createDispute<'child'>(buildChild('Ada'), 'weightKg', 15, 26);

  expect(formatWeight(child)).toBe('26 kg or 15 kg');
});

test('a disputed prescribed dose shows both values and prefills neither', async () => {
  const medicine = await createDispute<'medicine'>(
    buildMedicine('ada'),
    'prescribedDose',
    '3 ml',
    '5 ml'
  );

  expect(formatMedicineDose(medicine)).toContain('5 ml or 3 ml');
  expect(toDoseSource(medicine).amount).toBe('');
});

test('a disputed logged amount shows both values', async () => {
  const dose = await createDispute<'doseLog'>(
    buildDoseLog('ada', new Date()),
    'amount',
    '3 ml',
    '5 ml'
  );

  expect(formatDose(dose)).toContain('5 ml or 3 ml');
});

test('a disputed OIT prescription shows both values', async () => {
  const plan = await createDispute<'oitPlan'>(buildOitPlan(OIT_PLAN), 'doseMg', 40, 80);

  expect(formatPrescribedDose(plan)).toBe('40 or 80 mg protein');
});

test('the history of a disputed OIT prescription shows both values', async () => {
  const plan = await createDispute<'oitPlan'>(buildOitPlan(OIT_PLAN), 'doseMg', 40, 80);

  expect(formatPrescriptionHistory(plan, getDateFormatter(createFakeDevice().info))).toBe(
    '80 mg or 40 mg'
  );
});

test('a disputed OIT dose shows both values', async () => {
  const dose = await createDispute<'oitDose'>(OIT_DOSE, 'doseMg', 40, 80);

  expect(formatOitDoseAmount(dose)).toBe('80 mg or 40 mg');
});

describe('the OIT chart', () => {
  function listDisputedDosesMg(plan: RecordOf<'oitPlan'>, dose: RecordOf<'oitDose'>) {
    const { markers } = createDoseChart(plan, [dose])!;
    return markers.filter(({ kind }) => kind === 'disputed').map(marker => marker.doseMg);
  }

  test('marks both values of a disputed dose', async () => {
    const dose = await createDispute<'oitDose'>(OIT_DOSE, 'doseMg', 400, 80);

    expect(listDisputedDosesMg(createRecord<'oitPlan'>(buildOitPlan(OIT_PLAN)), dose)).toEqual([
      80, 400,
    ]);
  });

  test('marks both values of a disputed prescription', async () => {
    const previousPrescriptions = [
      { doseMg: 20, dailyDoseCount: 1, replacedAt: '2026-04-29T12:00:00.000Z' },
    ];
    const plan = await createDispute<'oitPlan'>(
      buildOitPlan(OIT_PLAN, { previousPrescriptions }),
      'doseMg',
      40,
      80
    );

    expect(listDisputedDosesMg(plan, createRecord<'oitDose'>(OIT_DOSE))).toEqual([80, 40]);
  });
});

test('each option of a conflict shows only its own value', async () => {
  const dose = await createDispute<'oitDose'>(OIT_DOSE, 'doseMg', 40, 80);
  const context = { childName: 'Ada', dates: getDateFormatter(createFakeDevice().info) };

  const options = formatConflictOptions(dose, dose.conflicts![0]!, context);

  expect(options.map(({ fields }) => fields.map(field => field.value))).toEqual([
    ['80 mg'],
    ['40 mg'],
  ]);
});
