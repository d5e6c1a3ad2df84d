import { nativeApplicationVersion } from 'expo-application';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';

import type { Device, HapticEffect } from '../services/device';

const MAX_BLUR_INTENSITY = 1;

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // Android hides the preview through FLAG_SECURE, which also blocks screenshots.
  return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
}

export const platformDevice: Device = {
  appVersion: nativeApplicationVersion ?? '',
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  openSystemSettings: () => Linking.openSettings(),
  playHaptic: (effect) => void HAPTIC_EFFECTS[effect](),
  setAppSwitcherProtection,
};
