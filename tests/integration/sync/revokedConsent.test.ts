import { screen } from '@testing-library/react-native';

import { renderSyncedApp, returnToForeground } from './syncActions';
import { pressButton } from '../../support/userActions';

async function renderAppAfterRevocation() {
  const services = await renderSyncedApp();
  const { cloud } = services;
  const { account } = cloud;
  cloud.account = null;
  cloud.signIn = jest.fn(async () => {
    cloud.account = account;
    return true;
  });
  await returnToForeground(services);
  return services;
}

test('revoked consent ends in "Sign in again" without a prompt', async () => {
  const { cloud } = await renderAppAfterRevocation();

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect(cloud.signIn).not.toHaveBeenCalled();
});

test('sync resumes after signing in again', async () => {
  await renderAppAfterRevocation();
  await pressButton(/^Sign in again/);

  await pressButton('Sign in to Google Drive');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});
