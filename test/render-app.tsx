import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '../src/features/shared/services-context';
import type { Services } from '../src/services/services';

/** Advances Jest's fake timers by `durationMs` and applies the promises and renders that follow. */
export async function advanceTimers(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app's real routes at `initialUrl`. Jest's fake timers are on from here. */
export async function renderApp(services: Services, initialUrl = '/') {
  const app = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTimers();
  return app;
}

/** Waits for the control with the accessible `name`, presses it, and applies the result. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

/** Presses the tab `label`, whose role differs between iOS and Android. */
export async function openTab(label: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTimers();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}
