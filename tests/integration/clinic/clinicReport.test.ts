import { screen, waitFor } from '@testing-library/react-native';

import { MAX_REPORT_PHOTO_COUNT } from '@/domain/clinic/clinicReport';

import type { FakeServices } from '../../../dev/fakes';
import { buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { SAMPLE_PHOTO_URIS } from '../../../dev/fixtures/photos';
import { renderApp } from '../../support/renderApp';
import { pickDate, pressButton, selectRadio, toggleCheckbox } from '../../support/userActions';

async function openReportOptions(photoCount = 0) {
  const photoNames = Array.from({ length: photoCount }, (_, index) => `entry.${index}.jpg`);
  const services = await renderApp([
    buildChild('Ada'),
    buildReaction('ada', {
      id: 'entry',
      food: 'Pesto',
      occurredAt: new Date().toISOString(),
      photoNames,
    }),
    buildReaction('ada', { food: 'Custard', occurredAt: '2020-03-14T12:00:00.000Z' }),
  ]);
  for (const photoName of photoNames) {
    await services.photoStorage.importPhoto(SAMPLE_PHOTO_URIS.rash, photoName);
  }
  await pressButton(/^Clinic visit/);
  await pressButton('Clinic report');
  return services;
}

async function shareReport(services: FakeServices) {
  await pressButton('Share Ada’s report');
  await waitFor(() => expect(services.documentExporter.documents).toHaveLength(1));
  return services.documentExporter.documents[0]!.html;
}

test('the default period excludes an entry from 2020', async () => {
  const html = await shareReport(await openReportOptions());

  expect(html).toContain('Pesto');
  expect(html).not.toContain('Custard');
});

test('a custom date range filters the entries', async () => {
  const services = await openReportOptions();
  await selectRadio('Choose dates');
  await pickDate(/^From/, '01/03/2020');
  await pickDate(/^To/, '31/03/2020');

  const html = await shareReport(services);

  expect(html).toContain('Custard');
  expect(html).not.toContain('Pesto');
});

test('an end date before the start date fails validation', async () => {
  const services = await openReportOptions();
  await selectRadio('Choose dates');
  await pickDate(/^To/, '31/03/2020');

  await pressButton('Share Ada’s report');

  expect(await screen.findByText('The end date is before the start date.')).toBeOnTheScreen();
  expect(services.documentExporter.documents).toEqual([]);
});

test('photos over the limit are counted instead of embedded', async () => {
  const html = await shareReport(await openReportOptions(MAX_REPORT_PHOTO_COUNT + 2));

  expect(html.match(/src="data:image/g)).toHaveLength(MAX_REPORT_PHOTO_COUNT);
  expect(html).toContain('2 photos are not included.');
});

test('photos can be excluded', async () => {
  const services = await openReportOptions(1);

  await toggleCheckbox(/^Include photos/);

  expect(await shareReport(services)).not.toContain('<img');
});
