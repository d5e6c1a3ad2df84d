import type { Unsubscribe } from '../domain/event-emitter';

/** `inactive` is iOS only: the app is visible behind a system prompt or in the app switcher. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Device {
  appVersion: string;
  /** Returns the ISO 639 codes of the device's languages, in order of preference. */
  getLanguageCodes(): string[];
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  playHaptic(effect: HapticEffect): void;
  /** While enabled, the app switcher shows none of the app's content. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
