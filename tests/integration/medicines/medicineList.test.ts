import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { buildInjector, buildSyrup, openMedicine, renderMedicineFamily } from './medicineActions';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { pressButton } from '../../support/userActions';

const NOW = new Date('2027-01-09T12:00');

test('shows a medicine’s last dose after 100 doses of another', async () => {
  await renderMedicineFamily([
    buildSyrup(),
    buildDoseLog('ada', subHours(NOW, 10 * 24)),
    ...Array.from({ length: 100 }, (_, index) =>
      buildDoseLog('ada', subHours(NOW, index), { drug: 'Inhaler' })
    ),
  ]);

  await pressButton(/^Medicines/);

  expect(await screen.findByText('Last recorded dose 10 days ago')).toBeOnTheScreen();
});

test('a future-dated dose is marked separately from the last dose', async () => {
  await renderMedicineFamily([
    buildSyrup(),
    buildDoseLog('ada', subHours(NOW, 2)),
    buildDoseLog('ada', subHours(NOW, -48)),
  ]);

  await openMedicine(/^Cetirizine/);

  expect(await screen.findByText(/^Time looks wrong · Cetirizine/)).toBeOnTheScreen();
  expect(screen.getByText('Last recorded dose 2 hours ago')).toBeOnTheScreen();
});

test('two devices with one name and location are numbered', async () => {
  await renderMedicineFamily([
    buildInjector({ id: 'first', location: 'Red bag' }),
    buildInjector({ id: 'second', location: 'red bag' }),
  ]);

  await openMedicine(/red bag · no\. 2/);

  expect(await screen.findByText(/Write 2 on this one/)).toBeOnTheScreen();
});

test('lists adrenaline before other kinds', async () => {
  await renderMedicineFamily([buildSyrup(), buildInjector()]);

  await pressButton(/^Medicines/);

  const [firstHeading] = await screen.findAllByText(/^(Auto-injectors|Antihistamines)$/);
  expect(firstHeading).toHaveTextContent('Auto-injectors');
});

test('does not list a sibling’s medicines', async () => {
  await renderMedicineFamily([{ ...buildInjector(), childId: 'theo' }]);

  await pressButton(/^Medicines/);

  expect(await screen.findByText('No medicines yet')).toBeOnTheScreen();
});
