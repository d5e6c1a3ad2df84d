import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSettings } from '../../database/queries/settings';
import { useServices } from '../shared/services-context';
import { LockScreen } from './lock-screen';

/**
 * Covers `children` at launch and whenever the app enters the background, while the lock is enabled. They stay
 * mounted, so that unsaved edits survive and a link or a shared file opens beneath the lock screen.
 */
export function AppLock({ children }: { children: ReactNode }) {
  const { database, lifecycle } = useServices();
  const [isLocked, setIsLocked] = useState(() => getSettings(database).appLockEnabled);

  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'background' && getSettings(database).appLockEnabled) setIsLocked(true);
      }),
    [database, lifecycle],
  );

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={() => setIsLocked(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
