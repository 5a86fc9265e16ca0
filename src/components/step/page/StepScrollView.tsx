import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/theme';

interface StepScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shows its scroll bar when the content overflows, so that nobody misses the rest of a step. */
export function StepScrollView({
  style,
  contentStyle,
  children,
}: StepScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      persistentScrollbar
      alwaysBounceVertical={false}
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={style}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
