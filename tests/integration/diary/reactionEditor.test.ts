import { screen } from '@testing-library/react-native';

import { buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import { createStoreContext } from '@/store/storeContext';

import { openDiary } from './diaryActions';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { readRecords, setDeviceState } from '../../support/renderApp';
import {
  fillField,
  pickDate,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../support/userActions';

const CETIRIZINE = buildMedicine('ada', {
  name: 'Cetirizine',
  kind: 'antihistamine',
  prescribedDose: '5 ml',
});

const ENTRY_WITH_DOSE = [
  buildReaction('ada', { id: 'entry', food: 'Cake' }),
  buildDoseLog('ada', new Date('2020-03-14T12:40Z'), { reactionId: 'entry' }),
];

async function startEntry(changes: RecordChange[] = []) {
  const services = await openDiary(changes);
  await pressButton('Log a reaction');
  await fillField('Suspected food', 'Pesto');
  return services;
}

async function saveEntry() {
  await pressButton('Save to Ada’s diary');
  await screen.findByText('Saved to Ada’s diary.');
}

async function addMedication(name: string) {
  await pressButton('Add medication');
  await selectRadio(name);
  await pressButton('Save dose');
  await screen.findByText('Dose recorded.');
}

async function recordAdrenalineFromForm() {
  await pressButton('Give auto-injector');
  await pressButton('Adrenaline given');
  await screen.findByText(/Saved$/);
}

test('an incomplete entry is saved with the label "To finish"', async () => {
  await startEntry();

  await saveEntry();
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Pesto.*To finish/ })).toBeOnTheScreen();
});

test('completing an entry removes the label "To finish"', async () => {
  await openDiary(ENTRY_WITH_DOSE);
  await pressButton(/^Cake/);
  await pressButton('Finish this entry');

  await toggleCheckbox('A few hives');
  await toggleCheckbox('Vomiting');
  await selectRadio('Moderate');
  await fillField('Outcome', 'Settled');
  await saveEntry();

  expect(await screen.findByText('A few hives, Vomiting')).toBeOnTheScreen();
  expect(screen.queryByText('To finish')).toBeNull();
});

test('a future time fails validation', async () => {
  await startEntry();

  await pickDate(/^Started/, '01/01/2099');
  await pressButton('Save to Ada’s diary');

  expect(await screen.findByText('This time is in the future.')).toBeOnTheScreen();
});

test('the emergency call is dialled without discarding the draft', async () => {
  const services = await startEntry();

  await pressButton('Call emergency services (999)');

  expect(services.dialer.dialedNumbers).toEqual(['999']);
  expect(screen.getByLabelText('Suspected food')).toHaveDisplayValue('Pesto');
});

test('opening the auto-injector steps keeps the draft', async () => {
  await startEntry();

  await pressButton('Give auto-injector');
  await screen.findByText('Give adrenaline now');
  await pressButton('Back');

  expect(screen.getByLabelText('Suspected food')).toHaveDisplayValue('Pesto');
});

test('opening the auto-injector steps records no dose', async () => {
  const services = await startEntry();

  await pressButton('Give auto-injector');

  await screen.findByText('Give adrenaline now');
  expect(await readRecords(services, 'doseLog')).toEqual([]);
});

test.each([
  [null, 'Give nasal spray'],
  ['2020-01-01T12:00:00.000Z', 'Give adrenaline'],
])('for a nasal spray with usedAt=%s, the emergency button is "%s"', async (usedAt, name) => {
  await openDiary([buildMedicine('ada', { kind: 'nasalSpray', usedAt })]);

  await pressButton('Log a reaction');

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('adrenaline recorded from the form stores the draft immediately', async () => {
  const services = await startEntry();

  await recordAdrenalineFromForm();

  expect(await readRecords(services, 'reaction')).toMatchObject([{ food: 'Pesto' }]);
});

test('adrenaline recorded from the form references the entry of that form', async () => {
  const services = await startEntry();
  await recordAdrenalineFromForm();

  await pressButton('Add details to the diary');
  await fillField('Outcome', 'Hospital');
  await saveEntry();

  const reactions = await readRecords(services, 'reaction');
  expect(reactions).toMatchObject([{ food: 'Pesto', outcome: 'Hospital' }]);
  expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId: reactions[0]!.id }]);
});

test('adrenaline recorded while editing an old entry creates a new entry', async () => {
  const services = await openDiary(ENTRY_WITH_DOSE);
  await pressButton(/^Cake/);
  await pressButton('Finish this entry');

  await recordAdrenalineFromForm();

  expect(await readRecords(services, 'reaction')).toHaveLength(2);
});

test('the draft can be saved after its adrenaline dose is undone', async () => {
  const services = await openDiary();
  await pressButton('Log a reaction');
  await recordAdrenalineFromForm();
  await pressButton('Undo dose 1');
  await screen.findByText(/dose was removed/);
  await pressButton('Back');

  await fillField('Suspected food', 'Pesto');
  await saveEntry();

  expect(await readRecords(services, 'reaction')).toMatchObject([{ food: 'Pesto' }]);
});

test('medication is written to the dose log and linked to the entry', async () => {
  const services = await startEntry([CETIRIZINE]);

  await addMedication('Cetirizine');
  await saveEntry();

  const [reaction] = await readRecords(services, 'reaction');
  expect(await readRecords(services, 'doseLog')).toMatchObject([
    { drug: 'Cetirizine', amount: '5 ml', reactionId: reaction!.id },
  ]);
});

test('medication for a past reaction defaults to the time of that reaction', async () => {
  const services = await startEntry([CETIRIZINE]);
  await pickDate(/^Started/, '01/02/2020');

  await addMedication('Cetirizine');
  await saveEntry();

  const [reaction] = await readRecords(services, 'reaction');
  expect(await readRecords(services, 'doseLog')).toMatchObject([{ givenAt: reaction!.occurredAt }]);
});

test('a device added as medication is marked as used', async () => {
  const services = await startEntry([buildMedicine('ada')]);

  await addMedication('Auto-injector');
  await saveEntry();

  expect(await readRecords(services, 'medicine')).toMatchObject([{ usedAt: expect.any(String) }]);
});

test('a retry after a failed save logs the medication once', async () => {
  const services = await startEntry([CETIRIZINE]);
  await addMedication('Cetirizine');
  await setDeviceState(services, { storageMode: 'failingWrites' });
  await pressButton('Save to Ada’s diary');
  await screen.findByText(/That didn’t save/);

  await setDeviceState(services, { storageMode: 'normal' });
  await saveEntry();

  expect(await readRecords(services, 'doseLog')).toHaveLength(1);
});

test('medication added to an unsaved entry is listed on the timer screen', async () => {
  await startEntry([CETIRIZINE]);
  await addMedication('Cetirizine');

  await recordAdrenalineFromForm();

  expect(screen.getByText(/^Cetirizine at /)).toBeOnTheScreen();
});

test('leaving an unsaved entry that has only medication requires confirmation', async () => {
  await openDiary([CETIRIZINE]);
  await pressButton('Log a reaction');
  await addMedication('Cetirizine');
  await screen.findByText('Cetirizine · 5 ml');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('saving keeps a field that another device changed after the draft was stored', async () => {
  const services = await startEntry();
  await recordAdrenalineFromForm();
  const [reaction] = await readRecords(services, 'reaction');
  const { recordRepository } = await createStoreContext(services);
  await recordRepository.writeRecords([buildUpdate(reaction!, { outcome: 'Hospital' })]);

  await pressButton('Add details to the diary');
  await saveEntry();

  expect(await readRecords(services, 'reaction')).toMatchObject([{ outcome: 'Hospital' }]);
});

test('a new entry shows the emergency call button while the database is stalled', async () => {
  const services = await openDiary();
  await setDeviceState(services, { storageMode: 'stalled' });

  await pressButton('Log a reaction');

  expect(screen.getByRole('button', { name: 'Call emergency services (999)' })).toBeOnTheScreen();
});

test('the emergency card of an old entry refers to a current reaction', async () => {
  await openDiary(ENTRY_WITH_DOSE);
  await pressButton(/^Cake/);

  await pressButton('Finish this entry');

  expect(await screen.findByText('A severe reaction right now?')).toBeOnTheScreen();
});

test('collapsed symptoms and the exposure are saved', async () => {
  const services = await startEntry();

  await pressButton('More symptoms');
  await pressButton('Tummy and stools');
  await toggleCheckbox('Blood in stools');
  await pressButton('Other');
  await fillField('Other symptoms and notes', 'Arched her back');
  await pressButton('When and how much');
  await fillField('How much', 'One feed');
  await toggleCheckbox(/^Through breast milk/);
  await saveEntry();

  expect(await readRecords(services, 'reaction')).toMatchObject([
    {
      symptoms: ['bloodInStools'],
      notes: 'Arched her back',
      amountEaten: 'One feed',
      isThroughBreastMilk: true,
    },
  ]);
});
