import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/theme';

/** Room above a focused field for its label. */
const LABEL_CLEARANCE_POINTS = 40;

/** The keyboard shrinks a sheet, so this scrolls the focused field into what remains of it. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current) {
        input.measureLayout(contentRef.current, (_x, y) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE_POINTS) });
        });
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
