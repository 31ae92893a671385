import { screen, waitFor } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import type { FakeServices } from '../../../dev/fakes';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan, buildContact } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { createTestServices, renderApp, restartApp } from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

const SESAME = buildAllergy('ada', 'sesame');

async function openToolOffline(name: RegExp, changes: RecordChange[] = [SESAME]) {
  const services = createTestServices();
  services.device.setState({ isOnline: false });
  await renderApp(
    [buildChild('Ada'), buildChild('Theo'), buildAllergy('theo', 'celery'), ...changes],
    services
  );
  await pressButton('Out and about');
  await pressButton(name);
  return services;
}

async function waitForSharedHtml({ documentExporter }: FakeServices) {
  await waitFor(() => expect(documentExporter.documents).toHaveLength(1));
  return documentExporter.documents[0]!.html;
}

test('the carer sheet has the answers just given, then the plan', async () => {
  const services = await openToolOffline(/^Carer sheet/);
  await selectRadio('Ask us first');
  await fillField('Foods to offer', 'Rice cakes');

  await pressButton('Share carer sheet');

  expect(await waitForSharedHtml(services)).toMatch(
    /tahini.*ask us first.*Rice cakes.*Any one severe sign/s
  );
});

test('the party message has one child’s foods, the emergency advice and a contact', async () => {
  const services = await openToolOffline(/^Message for a party/, [
    SESAME,
    buildMedicine('ada'),
    buildContact('ada', 'Nina'),
  ]);

  await pressButton('Send message');

  const [text] = services.systemUi.sharedTexts;
  expect(text).toMatch(/Sesame.*give the adrenaline and call 999.*Nina, 07700 900123/s);
  expect(text).not.toMatch(/celery/i);
});

test('the full-screen chef card shows both languages', async () => {
  await openToolOffline(/^Chef card/);
  await selectRadio('Español');

  await pressButton('Show to the waiter');

  expect(screen.getByText('Sésamo (ajonjolí)')).toBeOnTheScreen();
  expect(screen.getByText('Ada has a serious food allergy')).toBeOnTheScreen();
});

test('the chef card keeps its language across a restart', async () => {
  const services = await openToolOffline(/^Chef card/);
  await selectRadio('Italiano');
  await restartApp(services);
  await pressButton('Out and about');
  await pressButton(/^Chef card/);

  await pressButton('Share wallet cards as PDF');

  expect(await waitForSharedHtml(services)).toContain('Sesamo');
});

test('a child without allergies has no chef card', async () => {
  await openToolOffline(/^Chef card/, []);

  expect(screen.getByText(/^Add Ada’s allergies first/)).toBeOnTheScreen();
  expect(screen.queryByText('Show to the waiter')).toBeNull();
});

test('a translated plan is not shared until a country is chosen', async () => {
  const services = await openToolOffline(/^Plan in Spanish/);

  await pressButton('Share translated plan');

  expect(await screen.findByText(/^Choose a country/)).toBeOnTheScreen();
  expect(services.documentExporter.documents).toEqual([]);
});

test('a translated plan prints only the chosen country’s number', async () => {
  const services = await openToolOffline(/^Plan in Spanish/);
  await selectRadio('French');
  await selectRadio('Switzerland');

  await pressButton('Share translated plan');

  const html = await waitForSharedHtml(services);
  expect(html).toMatch(/Appelez le 144.*Call 144/s);
  expect(html).not.toContain('999');
});

test('typing another number deselects the country', async () => {
  await openToolOffline(/^Plan in Spanish/);
  await selectRadio('Spain');
  expect(screen.getByRole('radio', { name: 'Spain' })).toBeChecked();

  await fillField('Number to print', '911');

  expect(screen.getByRole('radio', { name: 'Spain' })).not.toBeChecked();
});

test('a translated plan gives each contact with its country code', async () => {
  const services = await openToolOffline(/^Plan in Spanish/, [buildContact('ada', 'Nina')]);
  await selectRadio('Spain');

  await pressButton('Share translated plan');

  expect(await waitForSharedHtml(services)).toContain('+44 7700 900123');
});

test('the carer sheet form warns about an allergen among the foods to offer', async () => {
  await openToolOffline(/^Carer sheet/);

  await fillField('Foods to offer', 'Carrots, tahini');

  expect(await screen.findByText('Some of these usually contain sesame')).toBeOnTheScreen();
});

test('the carer sheet includes a contact that is added from its form', async () => {
  const services = await openToolOffline(/^Carer sheet/);

  await pressButton(/^Add a contact/);
  await fillField('Name', 'Nina');
  await fillField('Phone number', '07700 900123');
  await pressButton('Save contact');
  await pressButton('Share carer sheet');

  expect(await waitForSharedHtml(services)).toContain('Nina');
});

test('the party message of a child without contacts offers the sibling’s', async () => {
  await openToolOffline(/^Message for a party/, [SESAME, buildContact('theo', 'Nina')]);

  await pressButton(/^Copy Theo’s contacts/);

  expect(await screen.findByText(/Any questions: Nina/)).toBeOnTheScreen();
});

test('the carer sheet offers the sibling’s home address', async () => {
  await openToolOffline(/^Carer sheet/, [
    buildActionPlan('theo', { homeAddress: '12 Example Road' }),
  ]);

  await pressButton('Use 12 Example Road');

  expect(screen.getByLabelText('Home address')).toHaveDisplayValue('12 Example Road');
});

test('the chef card lists its stored language first', async () => {
  await openToolOffline(/^Chef card/);
  await selectRadio('Nederlands');

  await pressButton('Back');
  await pressButton(/^Chef card/);

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Nederlands/);
});

test('an empty chef card links to the allergy form', async () => {
  await openToolOffline(/^Chef card/, []);

  await pressButton('Add allergy');

  expect(await screen.findByRole('heading', { name: 'Ada’s allergy' })).toBeOnTheScreen();
});
