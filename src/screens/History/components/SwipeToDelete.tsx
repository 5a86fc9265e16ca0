import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import useLatestCallback from 'use-latest-callback';

import { useStyles } from '@/hooks/useStyles';
import { radii, type Theme } from '@/theme/theme';

import { DeletePanel } from './DeletePanel';

interface SwipeToDeleteProps {
  /** A recycled row gets another `itemId`, and must not keep the previous item's offset. */
  itemId: string;
  /** The row stays open until the promise resolves. */
  onDelete: () => Promise<unknown>;
  /** The row moves with the pointer, so it must not take the end of a swipe for a press. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemId]);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  // A new handler would make the swipeable rebuild its gestures each time the row is recycled.
  const startSwipe = useLatestCallback(() => setIsSwiping(true));
  const endSwipe = useLatestCallback(() => setIsSwiping(false));
  const deleteAndClose = useLatestCallback(async () => {
    await onDelete();
    swipeableRef.current?.close();
  });

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={() => <DeletePanel isRevealed={isSwiping} />}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableWillOpen={deleteAndClose}
      onSwipeableClose={endSwipe}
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
  });
