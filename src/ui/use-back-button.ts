import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles the Android back button while `isEnabled`. The handler that was enabled last receives the press. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
