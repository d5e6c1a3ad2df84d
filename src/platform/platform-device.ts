import { nativeApplicationVersion } from 'expo-application';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Device, HapticEffect } from '../services/device';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const platformDevice: Device = {
  appVersion: nativeApplicationVersion ?? '',
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  openSystemSettings: () => Linking.openSettings(),
  playHaptic: (effect) => void HAPTIC_EFFECTS[effect](),
};
