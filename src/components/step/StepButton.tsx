import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';

/** Two lines of a label at this scale fit the button's height. */
const MAX_LABEL_FONT_SCALE = 1.15;

type StepButtonProps = Omit<ComponentProps<typeof Button>, 'size' | 'style'>;

/** Keeps its size whatever its label, so that Back and Next never move. */
export const StepButton = memo(function StepButton(buttonProps: StepButtonProps): ReactElement {
  const { isShort } = useScreenLayout();
  return (
    <Button
      size={isShort ? 'regular' : 'large'}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.button, { flex: buttonProps.variant === 'secondary' ? 1 : 2 }]}
      {...buttonProps}
    />
  );
});

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm, paddingVertical: 0 },
});
