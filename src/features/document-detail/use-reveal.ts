import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../shared/services-context';

export interface Reveal {
  isHidden: boolean;
  show: () => void;
  hide: () => void;
}

/** Hides sensitive content until `show`, and again when the app leaves the foreground or the screen loses focus. */
export function useReveal(isSensitive = true): Reveal {
  const { lifecycle } = useServices();
  const [isShown, setIsShown] = useState(false);
  const hide = useCallback(() => setIsShown(false), []);

  useFocusEffect(useCallback(() => hide, [hide]));
  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state !== 'active') hide();
      }),
    [lifecycle, hide],
  );
  return { isHidden: isSensitive && !isShown, show: () => setIsShown(true), hide };
}
