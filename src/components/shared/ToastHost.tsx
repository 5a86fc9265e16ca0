import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import {
  MAX_CONTENT_WIDTH_POINTS,
  MIN_TARGET_POINTS,
  radii,
  spacing,
  type Theme,
} from '@/theme/theme';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';

const HEADER_CLEARANCE_POINTS = 48;
/** Clears the tab bar and a screen's main button. */
const BOTTOM_BAR_CLEARANCE_POINTS = 72;
/** Where the message would be narrower, the button wraps below it. */
const MIN_MESSAGE_WIDTH_POINTS = 100;

/**
 * A message appears below the header, clear of a step's text and a sheet's fields. Above an open
 * keyboard a field can reach that high, so the message then covers the header.
 */
export function ToastHost(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const clearance = {
    marginTop: keyboardHeight > 0 ? 0 : HEADER_CLEARANCE_POINTS,
    marginBottom: Math.max(0, keyboardHeight - bottom) + BOTTOM_BAR_CLEARANCE_POINTS,
  };
  return (
    <Toaster
      position="top-center"
      positionerStyle={clearance}
      swipeToDismissDirection="left"
      visibleToasts={2}
      // The iOS window overlay is modal to VoiceOver, and sheets are in the tree anyway.
      fullWindowOverlay={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      icons={{
        success: <CircleCheck size={20} color={colors.heroAccent} />,
        error: <CircleAlert size={20} color={colors.onHero} />,
      }}
      toastOptions={{
        toastContainerStyle: styles.container,
        style: styles.toast,
        toastContentStyle: styles.content,
        textContainerStyle: styles.textRow,
        titleStyle: { ...styles.title, flexBasis: MIN_MESSAGE_WIDTH_POINTS * fontScale },
        buttonsStyle: styles.buttons,
      }}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH_POINTS },
    toast: {
      marginHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.outline,
      backgroundColor: colors.toast,
    },
    content: { alignItems: 'center', gap: spacing.md, minHeight: MIN_TARGET_POINTS },
    textRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    title: {
      ...typography.bodyStrong,
      flexGrow: 1,
      paddingVertical: spacing.sm,
      fontWeight: 'normal',
      color: colors.onHero,
    },
    buttons: { marginTop: 0 },
  });
