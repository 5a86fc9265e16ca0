import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useStyles';
import { MAX_CONTENT_WIDTH_POINTS, radii, spacing, type Theme } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';

import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { useSheetMotion } from './useSheetMotion';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** For a FlashList, which needs a parent of a definite height. */
  isTall?: boolean;
  /**
   * Usually a `SheetScrollView` and a `SheetFooter`. Keep a text field's state in a component
   * among `children`: state above the sheet arrives a render late, which moves the caret.
   */
  children: ReactNode;
}

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay onDismiss={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, isTall = false, children }: SheetPanelProps): ReactElement {
  const styles = useStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  const { dragGesture, slideStyle } = useSheetMotion(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the panel already includes.
      keyboardVerticalOffset={-bottom}
      style={[styles.container, { paddingTop: top + spacing.sm }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.panel,
          isTall && styles.tallPanel,
          { paddingBottom: bottom + spacing.md },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <View style={styles.titleRow}>
              <OverlayTitle title={title} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} />
              <IconButton label="Close" icon={X} variant="plain" onPress={() => onClose()} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH_POINTS,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    tallPanel: { height: '92%' },
    grabber: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.track,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
    },
  });
