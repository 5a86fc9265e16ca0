import { useRecyclingState } from '@shopify/flash-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/shared/AppText';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme/theme';

interface SwipeToDeleteProps {
  /** A recycled row gets another `itemId`, and must not keep the previous item's offset. */
  itemId: string;
  /** The row stays open until the promise resolves. */
  onDelete: () => Promise<unknown>;
  /** The row moves with the pointer, so it must not take the end of a swipe for a press. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemId]);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  async function deleteAndClose(): Promise<void> {
    await onDelete();
    swipeableRef.current?.close();
  }

  function renderDeletePanel(): ReactElement {
    return (
      <View aria-hidden style={styles.panel}>
        <Trash2 size={22} color={colors.onAccent} />
        <AppText variant="captionStrong" color="onAccent">
          Delete
        </AppText>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderDeletePanel}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={deleteAndClose}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const createStyles = ({ colors, shadow }: Theme) =>
  StyleSheet.create({
    // It clips the sliding card and that card's shadow, so it has the card's appearance itself.
    container: {
      flexGrow: 1,
      borderRadius: radii.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
    content: { flexGrow: 1, backgroundColor: colors.card },
    panel: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xl,
      backgroundColor: colors.danger,
    },
  });
