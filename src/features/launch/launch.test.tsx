import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices } from '../../../test/create-test-services';
import { buildText, insertDocument } from '../../../test/insert-records';
import { advanceTimers, pressControl, renderApp } from '../../../test/render-app';
import { ServicesLoader } from './services-loader';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

describe('a database that cannot be opened', () => {
  async function renderFailingLaunch() {
    const createServices = jest
      .fn()
      .mockRejectedValueOnce(new Error('file is not a database'))
      .mockResolvedValue(await createTestServices());
    jest.useFakeTimers();
    render(
      <ServicesLoader createServices={createServices}>
        <Text>App content</Text>
      </ServicesLoader>,
    );
    await advanceTimers();
  }

  it('shows the recovery screen', async () => {
    await renderFailingLaunch();

    expect(screen.getByText('Your documents could not be opened')).toBeOnTheScreen();
  });

  it('opens the app when a retry succeeds', async () => {
    await renderFailingLaunch();

    await pressControl('Try again');

    expect(screen.getByText('App content')).toBeOnTheScreen();
  });
});

it('recovers from a render error with the documents intact', async () => {
  const services = await createTestServices();
  insertDocument(services, { title: buildText('Water bill') });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getNow = jest.spyOn(services.clock, 'getNow').mockImplementation(() => {
    throw new Error('getNow failed');
  });
  await renderApp(services);
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  getNow.mockRestore();
  consoleError.mockRestore();

  await pressControl('Try again');

  expect(screen.getByText('Water bill')).toBeOnTheScreen();
});

it('leads from an unknown link to the Dashboard', async () => {
  await renderApp(await createTestServices(), '/unknown');

  await pressControl('Go to Home');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

it('hides the app in the app switcher without the app lock', async () => {
  const services = await createTestServices();

  await renderApp(services);

  expect(services.device.isAppSwitcherProtected).toBe(true);
});
