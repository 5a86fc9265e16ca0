import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';

/** Two lines of a label at this scale fit the button's height, so the bar never moves. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface StepButtonBarProps {
  /** Undefined on the first step. */
  onBack?: () => void;
  /** A `MainStepButton`. */
  children: ReactNode;
}

interface MainStepButtonProps {
  label: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

export function StepButtonBar({ onBack, children }: StepButtonBarProps): ReactElement {
  const { isShort } = useScreenLayout();
  return (
    <BottomBar direction="row">
      <Button
        label="Back"
        variant="secondary"
        size={isShort ? 'regular' : 'large'}
        icon={ChevronLeft}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        disabled={!onBack}
        onPress={onBack}
        style={[styles.button, styles.backButton]}
      />
      {children}
    </BottomBar>
  );
}

export function MainStepButton({ icon, ...buttonProps }: MainStepButtonProps): ReactElement {
  const { isShort } = useScreenLayout();
  return (
    <Button
      size={isShort ? 'regular' : 'large'}
      trailingIcon={icon}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.button, styles.mainButton]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm, paddingVertical: 0 },
  backButton: { flex: 1 },
  mainButton: { flex: 2 },
});
