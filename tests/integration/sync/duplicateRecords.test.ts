import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../dev/fixtures/children';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildDispute } from '../../support/disputes';
import { readRecords, renderApp, waitForAsync } from '../../support/renderApp';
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
