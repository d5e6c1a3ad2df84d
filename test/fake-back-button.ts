import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTimers } from './render-app';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Gives both presets Android's back button, which calls the newest listener first. Returns the function that presses it. */
export function fakeBackButton(): () => Promise<void> {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async () => {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    act(() => void [...listeners].reverse().some((listener) => listener(event)));
    await advanceTimers();
  };
}
