import { waitFor } from '@testing-library/react-native';

import { deleteChild } from './childActions';
import { buildChild } from '../../../dev/fixtures/children';
import { createTestServices, renderApp } from '../../support/renderApp';

async function renderAppWithDeletionSpy() {
  const services = createTestServices();
  const deleteTemporaryFiles = jest.spyOn(services, 'deleteTemporaryFiles');
  await renderApp([buildChild('Ada')], services);
  return deleteTemporaryFiles;
}

test('a launch deletes the temporary files', async () => {
  const deleteTemporaryFiles = await renderAppWithDeletionSpy();

  await waitFor(() => expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1));
});

test('deleting a child deletes the temporary files, which include exported PDFs', async () => {
  const deleteTemporaryFiles = await renderAppWithDeletionSpy();

  await deleteChild('Ada');

  await waitFor(() => expect(deleteTemporaryFiles).toHaveBeenCalledTimes(2));
});
