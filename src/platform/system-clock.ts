import { getCalendars } from 'expo-localization';

import { type Clock, toZonedTime } from '../domain/time';

export const systemClock: Clock = {
  // The zone is read from the system on each call, because it changes while the app runs when the user travels.
  getNow: () => toZonedTime(Date.now(), getCalendars()[0].timeZone ?? 'UTC'),
};
