import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { type RefObject, useDeferredValue, useLayoutEffect } from 'react';
import { AccessibilityInfo, LayoutAnimation } from 'react-native';

import { MOTION_DURATION_MS } from '../../ui/theme/tokens';

/**
 * Animates the rows of `listRef` when `items` change, unless Reduce Motion is on. It returns the changed `items` one
 * commit later, because a layout animation must be configured before the commit that it animates.
 */
export function useAnimatedItems<Items, Entry>(
  items: Items,
  listRef: RefObject<FlashListRef<Entry> | null>,
): Items {
  const { data: isMotionReduced } = useQuery({
    queryKey: ['reduce-motion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
  });
  const shownItems = useDeferredValue(items);
  const isAnimationDue = shownItems !== items && isMotionReduced === false;

  useLayoutEffect(() => {
    if (!isAnimationDue) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(LayoutAnimation.create(MOTION_DURATION_MS, 'easeInEaseOut', 'opacity'));
  }, [isAnimationDue, listRef]);

  return shownItems;
}
