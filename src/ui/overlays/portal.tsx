/**
 * Overlays are views above the navigator, not native modals. A native modal would cover the lock screen, and
 * iOS cannot present a picker or the share sheet while one is closing.
 */
import {
  createContext,
  Fragment,
  type ReactNode,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SetOverlay = (id: string, overlay: ReactNode) => void;

const PortalContext = createContext<SetOverlay | null>(null);

export function PortalHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  const setOverlay = useCallback<SetOverlay>((id, overlay) => {
    setOverlays((previous) => {
      const next = new Map(previous);
      if (overlay === null) next.delete(id);
      else next.set(id, overlay);
      return next;
    });
  }, []);

  return (
    <PortalContext value={setOverlay}>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {Array.from(overlays, ([id, overlay]) => (
        <Fragment key={id}>{overlay}</Fragment>
      ))}
    </PortalContext>
  );
}

/** Renders `children` in the PortalHost. They receive the host's contexts, not those of the calling screen. */
export function Portal({ children }: { children: ReactNode }) {
  const setOverlay = use(PortalContext);
  if (!setOverlay) throw new Error('Portal must be rendered inside a PortalHost');
  const id = useId();
  useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
