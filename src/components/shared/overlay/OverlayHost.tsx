import { PortalHost } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

interface OverlayStack {
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Renders sheets and dialogs above `children`, which screen readers skip meanwhile.
 * A native `Modal` is no option: on Android it covers the toasts.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  return (
    <OverlayStackContext value={stack}>
      <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalHost name="root" />
    </OverlayStackContext>
  );
}

/** Keeps the calling overlay on the stack while it is mounted. */
export function useOverlayStack(): { isCovered: boolean } {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useRequiredContext(
    OverlayStackContext,
    'OverlayStackContext',
  );
  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);
  return { isCovered: overlayIds.slice(0, -1).includes(overlayId) };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
