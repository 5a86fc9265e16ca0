import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/theme';

interface StepScrollViewProps {
  stepIndex: number;
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Starts each step at the top, and shows its scroll bar so that nobody misses the rest. */
export function StepScrollView({
  stepIndex,
  style,
  contentStyle,
  children,
}: StepScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  useLayoutEffect(() => {
    if (offsetRef.current > 0) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
    scrollViewRef.current?.flashScrollIndicators();
  }, [stepIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      persistentScrollbar
      alwaysBounceVertical={false}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={style}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
