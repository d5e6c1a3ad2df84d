import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestServices } from '../../../test/create-test-services';
import { fakeBackButton } from '../../../test/fake-back-button';
import { pressControl, renderApp } from '../../../test/render-app';
import { getSettings } from '../../database/queries/settings';

const LOCK_TITLE = 'Your documents are locked';

async function createLockedServices(authenticationResult) {
  const services = await createTestServices({ settings: { appLockEnabled: true } });
  services.authenticator.result = authenticationResult;
  return services;
}

it('hides the screen that a link opens until the user authenticates', async () => {
  await renderApp(await createLockedServices('rejected'), '/settings');

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByText('Language')).toBeNull();
});

it('shows the linked screen after unlocking', async () => {
  const services = await createLockedServices('rejected');
  await renderApp(services, '/settings');

  services.authenticator.result = 'authenticated';
  await pressControl('Unlock');

  expect(screen.getByText('Language')).toBeVisible();
});

it('locks again when the app enters the background', async () => {
  const services = await createLockedServices('authenticated');
  await renderApp(services, '/settings');

  await act(async () => services.lifecycle.setState('background'));

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
});

it('leaves the app when the back button is pressed on the lock screen', async () => {
  const pressBackButton = fakeBackButton();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const services = await createLockedServices('authenticated');
  await renderApp(services, '/settings');
  await act(async () => services.lifecycle.setState('background'));

  await pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});

it('opens when the device no longer has a screen lock', async () => {
  await renderApp(await createLockedServices('unavailable'), '/settings');

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

it('explains that the lock needs a screen lock on the device', async () => {
  const services = await createTestServices();
  services.authenticator.result = 'unavailable';
  await renderApp(services, '/settings');

  await pressControl('App lock', 'switch');

  expect(screen.getByText(/Set a screen lock/)).toBeOnTheScreen();
  expect(getSettings(services.database).appLockEnabled).toBe(false);
});

it('keeps the lock on when the user fails to authenticate while turning it off', async () => {
  const services = await createLockedServices('authenticated');
  await renderApp(services, '/settings');

  services.authenticator.result = 'rejected';
  await pressControl('App lock', 'switch');

  expect(getSettings(services.database).appLockEnabled).toBe(true);
});
