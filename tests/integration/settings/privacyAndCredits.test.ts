import { fireEvent, screen } from '@testing-library/react-native';

import { buildDelete } from '@/domain/records/recordChanges';
import { PRIVACY_POLICY } from '@/translations/en/privacyPolicy';

import { buildChild } from '../../../dev/fixtures/children';
import { launchApp, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { receiveChanges, renderSyncedApp } from '../sync/syncActions';

async function openSettingsRow(name: RegExp) {
  const services = await renderApp([buildChild('Ada')]);
  await pressButton('Settings');
  await pressButton(name);
  return services;
}

async function searchLibraries(searchText: string) {
  await openSettingsRow(/^Sources and credits/);
  await pressButton(/^Software licences/);
  await fireEvent.changeText(await screen.findByRole('searchbox'), searchText);
}

test('Settings opens every paragraph and list item of the privacy policy', async () => {
  const expectedTexts = PRIVACY_POLICY.sections.flatMap(({ items = [], paragraphs }) => [
    ...items.map(item => item.description),
    ...paragraphs,
  ]);

  await openSettingsRow(/^Privacy policy/);

  await screen.findByText(PRIVACY_POLICY.summary);
  expect(expectedTexts.filter(text => !screen.queryByText(text))).toEqual([]);
});

test('Welcome opens the privacy policy before the disclaimer is accepted', async () => {
  await launchApp();

  await pressButton(/Privacy policy$/);

  expect(await screen.findByText(PRIVACY_POLICY.summary)).toBeOnTheScreen();
});

test('the first run continues after the privacy policy is closed', async () => {
  await launchApp();
  await pressButton(/Privacy policy$/);

  await pressButton('Back');
  await pressButton('I understand');

  expect(await screen.findByRole('heading', { name: 'Add your child' })).toBeOnTheScreen();
});

test('the privacy policy closes when another device deletes the only child', async () => {
  const services = await renderSyncedApp([buildChild('Ada')]);
  await pressButton('Settings');
  await pressButton(/^Privacy policy/);

  await receiveChanges(services, buildDelete('ada'));

  expect(await screen.findByRole('heading', { name: 'Add your child' })).toBeOnTheScreen();
});

test('a source of the emergency plan opens its website', async () => {
  const services = await openSettingsRow(/^Sources and credits/);

  await pressButton(/^BSACI/);

  expect(services.systemUi.openedUrls).toEqual(['https://www.bsaci.org']);
});

test('a library shows its copyright notice with its licence text', async () => {
  await searchLibraries('zod');

  await pressButton(/^zod/);

  expect(await screen.findByText(/^Copyright .* Colin McDonnell/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

test('the library search ignores case and extra spaces', async () => {
  await searchLibraries(' ml  KIT ');

  expect(await screen.findByRole('button', { name: /^Google ML Kit/ })).toBeOnTheScreen();
});

test('a library search with no match shows the empty state', async () => {
  await searchLibraries('(haggis');

  expect(await screen.findByText('No software matches')).toBeOnTheScreen();
});
