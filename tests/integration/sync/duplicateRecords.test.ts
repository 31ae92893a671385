import { screen, waitFor } from '@testing-library/react-native';

import { resolveDuplicateRecords } from '@/database/writes/mergedRecords';

import { renderSyncedApp, returnToForeground } from './syncActions';
import { buildChild } from '../../../dev/fixtures/children';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildDispute } from '../../support/disputes';
import { readRecords, renderApp, waitForAsync, waitForIdleDatabase } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { pressButton } from '../../support/userActions';

async function mergeChildrenWithPens() {
  const services = await renderApp([
    buildChild('Ada'),
    buildChild('Ada2', { name: 'Ada' }),
    buildMedicine('ada'),
    buildMedicine('ada2'),
  ]);
  await pressButton(/^This allergy list may be incomplete/);
  await pressButton('Same child: join them');
  return services;
}

test('the emergency plan says that two pens may be one', async () => {
  await mergeChildrenWithPens();
  await pressButton('Done');

  await pressButton(/emergency plan/i);

  await screen.findByText('Any one severe sign');
  expect(await screen.findByText('This may be listed twice')).toBeOnTheScreen();
});

test.each([
  ['full-screen plan', [/emergency plan/i, /full screen/i]],
  ['carer sheet form', ['Out and about', /^Carer sheet/]],
  ['translated plan form', ['Out and about', /^Plan in Spanish/]],
])('the %s says that two pens may be one', async (_name, buttonNames) => {
  await mergeChildrenWithPens();

  for (const name of ['Done', ...buttonNames]) {
    await pressButton(name);
  }

  expect(await screen.findByText('This may be listed twice')).toBeOnTheScreen();
});

describe('sharing a plan with two pens that may be one', () => {
  async function pressShare() {
    const services = await mergeChildrenWithPens();
    await pressButton('Done');
    await pressButton(/emergency plan/i);
    await screen.findByText('This may be listed twice');
    await pressButton('Share as PDF');
    return services;
  }

  test('exports the PDF only after a confirmation', async () => {
    const { documentExporter } = await pressShare();
    await waitForIdleDatabase();
    expect(documentExporter.documents).toHaveLength(0);

    await pressButton('Share anyway');

    await waitFor(() => expect(documentExporter.documents).toHaveLength(1));
  });

  test('links to the question', async () => {
    await pressShare();

    await pressButton('Check now');

    expect(await screen.findByRole('button', { name: /^The same one/ })).toBeOnTheScreen();
  });
});

test.each([
  ['The same one', 1],
  ['There are two', 2],
])('answering "%s" after a merge of two children leaves %d pens', async (answer, expectedCount) => {
  const services = await mergeChildrenWithPens();
  await pressButton(/^This may be listed twice/);

  await pressButton(`${answer}: Auto-injector`);

  await screen.findByText('Nothing to check');
  expect(await readRecords(services, 'medicine')).toHaveLength(expectedCount);
});

test('the diary entry of a dose follows it to the surviving OIT plan', async () => {
  const duplicatePlan = { id: 'b', childId: 'ada' };
  const services = await renderApp([
    buildChild('Ada'),
    buildOitPlan({ id: 'a', childId: 'ada' }),
    buildOitPlan(duplicatePlan),
    buildOitDose(duplicatePlan, '2020-03-14T12:00:00.000Z', { reaction: 'Itchy mouth' }),
  ]);
  const waitForEntry = (parentId: string) =>
    waitForAsync(async () =>
      expect(await readRecords(services, 'reaction')).toMatchObject([{ source: { parentId } }])
    );
  await waitForEntry('b');
  await pressButton(/^This may be listed twice/);

  await pressButton('The same one: Peanut');

  await waitForEntry('a');
});

test('the screen of a duplicate OIT plan shows the survivor after the merge', async () => {
  await renderApp([
    buildChild('Ada'),
    buildOitPlan({ id: 'a', childId: 'ada' }),
    buildOitPlan({ id: 'b', childId: 'ada' }, { food: 'Peanuts' }),
  ]);
  await pressButton(/^OIT doses/);
  await pressButton(/^Peanuts OIT/);
  await screen.findByRole('heading', { name: 'Peanuts OIT' });
  await pressButton(/^This may be listed twice/);

  await pressButton('The same one: Peanut');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Log today’s dose' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Peanut OIT' })).toBeOnTheScreen();
});

test('an unedited dose form follows its OIT plan when another device merges it', async () => {
  const services = await renderSyncedApp([
    buildChild('Ada'),
    buildOitPlan({ id: 'a', childId: 'ada' }),
    buildOitPlan({ id: 'b', childId: 'ada' }, { food: 'Peanuts' }),
  ]);
  for (const name of [/^OIT doses/, /^Peanuts OIT/, 'Log today’s dose']) {
    await pressButton(name);
  }
  await screen.findByRole('heading', { name: /peanuts dose/i });
  const otherDevice = await createSyncDevice(services.cloud.account!);
  await otherDevice.runSync();

  await otherDevice.runWrite(context =>
    resolveDuplicateRecords(context, { pairId: 'a.b', isSame: true })
  );
  await otherDevice.runSync();
  await returnToForeground(services);
  await waitForIdleDatabase();

  expect(screen.queryByText('This was deleted')).toBeNull();
  await pressButton('Save dose');
  await waitForAsync(async () =>
    expect(await readRecords(services, 'oitDose')).toMatchObject([{ parentId: 'a' }])
  );
});

test('a conflict between two identical pens names each by its number', async () => {
  await renderApp([
    buildChild('Ada'),
    buildMedicine('ada', { id: 'a', location: 'School' }),
    buildMedicine('ada', { id: 'b', location: 'School' }),
    buildDoseLog('ada', new Date('2020-03-14T12:00Z'), { id: 'dose', isAdrenaline: true }),
    ...buildDispute('dose', { medicineId: null }, { medicineId: 'a' }, { medicineId: 'b' }),
  ]);

  await pressButton(/^1 change to check/);

  expect(await screen.findByText(/^Auto-injector · School · \D*1 ·/)).toBeOnTheScreen();
  expect(screen.getByText(/^Auto-injector · School · \D*2 ·/)).toBeOnTheScreen();
});
