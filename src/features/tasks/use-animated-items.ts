import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useDeferredValue, useLayoutEffect } from 'react';
import { LayoutAnimation } from 'react-native';

import { MOTION_DURATION_MS } from '../../ui/theme/tokens';
import { useIsMotionReduced } from '../shared/use-is-motion-reduced';

/**
 * Animates the rows of `listRef` when `items` change, unless Reduce Motion is on. It returns the changed `items` one
 * commit later, because a layout animation must be configured before the commit that it animates.
 */
export function useAnimatedItems<Items, Entry>(
  items: Items,
  listRef: RefObject<FlashListRef<Entry> | null>,
): Items {
  const isMotionReduced = useIsMotionReduced();
  const shownItems = useDeferredValue(items);
  const isAnimationDue = shownItems !== items && !isMotionReduced;

  useLayoutEffect(() => {
    if (!isAnimationDue) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(LayoutAnimation.create(MOTION_DURATION_MS, 'easeInEaseOut', 'opacity'));
  }, [isAnimationDue, listRef]);

  return shownItems;
}
