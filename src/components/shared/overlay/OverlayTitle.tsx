import { useRef, type ReactElement } from 'react';
import { StyleSheet, type Text } from 'react-native';

import { useDependencies } from '@/hooks/useDependencies';

import { AppText } from '../AppText';

interface OverlayTitleProps {
  title: string;
  maxFontSizeMultiplier: number;
}

/** The heading of a sheet or dialog. It takes the screen reader's focus once it is laid out. */
export function OverlayTitle({ title, maxFontSizeMultiplier }: OverlayTitleProps): ReactElement {
  const { focusScreenReader } = useDependencies();
  const titleRef = useRef<Text>(null);

  function focusTitle(): void {
    if (titleRef.current) {
      focusScreenReader(titleRef.current);
    }
  }

  return (
    <AppText
      ref={titleRef}
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      onLayout={focusTitle}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
