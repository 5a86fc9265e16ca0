import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { MIN_TARGET_POINTS, spacing } from '@/theme/theme';

/** Leaves half an option at each edge of a narrow screen, which shows that the row scrolls. */
const OPTION_GAP_POINTS = 9;

interface ColorGroupProps {
  selectedIndex: number;
  children: ReactNode;
}

/** A grid, or one scrolling row on a screen where the grid would push the quantity out of view. */
export function ColorGroup(props: ColorGroupProps): ReactElement {
  const { isShort } = useScreenLayout();
  return isShort ? (
    <ColorRow {...props} />
  ) : (
    <View role="radiogroup" aria-label="Color" style={styles.grid}>
      {props.children}
    </View>
  );
}

/** Keeps the selected option centered. */
function ColorRow({ selectedIndex, children }: ColorGroupProps): ReactElement {
  const { width } = useScreenLayout();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const centerX = spacing.md + (selectedIndex + 0.5) * (MIN_TARGET_POINTS + OPTION_GAP_POINTS);
  const offsetX = Math.max(0, centerX - width / 2);

  useEffect(() => {
    if (hasLayout) {
      scrollViewRef.current?.scrollTo({ x: offsetX, animated: !isMotionReduced });
    }
  }, [hasLayout, offsetX, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Color"
      onContentSizeChange={() => setHasLayout(true)}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: OPTION_GAP_POINTS, paddingHorizontal: spacing.md },
});
