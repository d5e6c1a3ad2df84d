import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

/** For motion outside Reanimated, which honours Reduce Motion itself. True until the system has answered. */
export function useIsMotionReduced(): boolean {
  const { data } = useQuery({
    queryKey: ['reduce-motion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
  });
  return data ?? true;
}
