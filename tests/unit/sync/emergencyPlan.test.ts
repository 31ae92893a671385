import { readMedicinePage } from '@/database/queries/medicineStock';
import { buildPlanDocument } from '@/documents/planDocument';
import { getDefaultSteps, getCustomSteps } from '@/domain/emergency/planSteps';
import { buildDeviceAssignment } from '@/domain/medicines/stockChanges';
import type { PlanStep } from '@/schemas/actionPlan';

import { buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { createDocumentSource } from '../../support/documentSources';
import { rewordSteps } from '../../support/planSteps';
import { createSyncedDevices, syncDevices } from '../../support/syncDevice';

function addStep(text: string): PlanStep[] {
  return [...rewordSteps({}), { key: null, text, id: text }];
}

describe.each([
  ['a stored plan', [buildActionPlan('ada')]],
  ['a plan that neither phone had stored', []],
])('concurrent edits of %s', (_description, changes) => {
  async function mergeSteps(phoneSteps: PlanStep[], tabletSteps: PlanStep[]) {
    const { phone, tablet } = await createSyncedDevices([buildChild('Ada'), ...changes]);
    await phone.writeRecords(buildActionPlan('ada', { severeSteps: phoneSteps }));
    await tablet.writeRecords(buildActionPlan('ada', { severeSteps: tabletSteps }));
    await syncDevices(phone, tablet);
    expect(await tablet.listStoredRecords()).toEqual(await phone.listStoredRecords());
    return (await phone.repository.listRecords({ recordType: 'actionPlan' }))[0]!;
  }

  test.each([
    ['reworded', rewordSteps({ position: 'A' }), rewordSteps({ cpr: 'B' })],
    ['added', addStep('A'), addStep('B')],
  ])('keep two different %s steps without a conflict', async (_kind, phoneSteps, tabletSteps) => {
    const plan = await mergeSteps(phoneSteps, tabletSteps);

    expect(getCustomSteps(plan).map(step => step.text)).toEqual(['A', 'B']);
    expect(plan.conflicts ?? []).toEqual([]);
  });

  test('conflict when they reword the same step', async () => {
    const plan = await mergeSteps(rewordSteps({ cpr: 'A' }), rewordSteps({ cpr: 'B' }));

    expect(plan.conflicts).toHaveLength(1);
  });
});

describe('a disputed step', () => {
  async function renderMergedPlan(phoneFields: object, tabletFields: object) {
    const { phone, tablet } = await createSyncedDevices([
      buildChild('Ada'),
      buildActionPlan('ada'),
    ]);
    await phone.updateRecord('plan-ada', phoneFields);
    await tablet.updateRecord('plan-ada', tabletFields);
    await syncDevices(phone, tablet);
    const [plan] = await phone.repository.listRecords({ recordType: 'actionPlan' });
    return buildPlanDocument({ ...createDocumentSource([buildChild('Ada')]), plan: plan! }).html;
  }

  test('is shown in both wordings', async () => {
    const html = await renderMergedPlan(
      { severeSteps: rewordSteps({ adrenaline: 'Give 0.3 mg' }) },
      { severeSteps: rewordSteps({ adrenaline: 'Give 0.15 mg' }) }
    );

    expect(html).toContain('Give 0.15 mg\nAnother phone says: Give 0.3 mg');
  });

  test('is shown when the later write removed it', async () => {
    const otherSteps = getDefaultSteps('international', 'mildSteps').filter(
      ({ key }) => key !== 'antihistamine'
    );

    const html = await renderMergedPlan(
      { mildSteps: [...otherSteps, { key: 'antihistamine', text: 'Give 5 ml' }] },
      { mildSteps: otherSteps }
    );

    expect(html).toContain('Give 5 ml');
  });
});

test('the plan shows both values of a disputed dose and weight', async () => {
  const { phone, tablet } = await createSyncedDevices([
    buildChild('Ada', { weightKg: 14 }),
    buildMedicine('ada', { id: 'pen', prescribedDose: '0.1 mg' }),
  ]);
  for (const [device, weightKg, prescribedDose] of [
    [phone, 15, '0.15 mg'],
    [tablet, 26, '0.3 mg'],
  ] as const) {
    await device.updateRecord('ada', { weightKg });
    await device.updateRecord('pen', { prescribedDose });
  }
  await syncDevices(phone, tablet);

  const { html } = buildPlanDocument({
    ...createDocumentSource([buildChild('Ada')]),
    profile: (await phone.listProfiles())[0]!,
    medicines: (await readMedicinePage(phone.repository)).records,
  });

  expect(html).toMatch(/(15|26) kg or (15|26) kg/);
  expect(html).toMatch(/0\.(15|3) mg or 0\.(15|3) mg \(two phones differ/);
});

test('one injection recorded on two phones causes no conflict in its device', async () => {
  const { phone, tablet } = await createSyncedDevices([buildChild('Ada'), buildMedicine('ada')]);
  const [pen] = (await readMedicinePage(phone.repository)).records;
  for (const [index, device] of [phone, tablet].entries()) {
    const givenAt = new Date(2037, 2, 10, 12, index);
    const dose = { id: `dose-${index}`, givenAt: givenAt.toISOString() };
    await device.writeRecords(
      buildDoseLog('ada', givenAt, dose),
      ...buildDeviceAssignment(dose, pen!)
    );
  }

  await syncDevices(phone, tablet);

  const [mergedPen] = (await readMedicinePage(phone.repository)).records;
  expect(mergedPen!.usedAt).not.toBeNull();
  expect(mergedPen!.conflicts ?? []).toEqual([]);
});
