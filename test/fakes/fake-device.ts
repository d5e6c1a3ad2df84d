import { createEventEmitter } from '../../src/domain/event-emitter';
import type { AppLifecycle, AppState, Device, HapticEffect } from '../../src/services/device';

interface FakeDevice extends Device {
  languageCodes: string[];
  systemSettingsOpenCount: number;
  playedHaptics: HapticEffect[];
  isAppSwitcherProtected: boolean;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    appVersion: '1.0.0',
    languageCodes: ['en'],
    systemSettingsOpenCount: 0,
    playedHaptics: [],
    isAppSwitcherProtected: false,
    getLanguageCodes: () => device.languageCodes,
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
    async setAppSwitcherProtection(isEnabled) {
      device.isAppSwitcherProtected = isEnabled;
    },
    playHaptic(effect) {
      device.playedHaptics.push(effect);
    },
  };
  return device;
}

export function createFakeLifecycle(): AppLifecycle & { setState(state: AppState): void } {
  const stateChanges = createEventEmitter<AppState>();
  let currentState: AppState = 'active';
  return {
    getState: () => currentState,
    subscribe: (listener) => stateChanges.subscribe(listener),
    setState(state) {
      currentState = state;
      stateChanges.emit(state);
    },
  };
}
