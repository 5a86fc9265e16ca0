import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useStyles';
import { radii, spacing, type Theme } from '@/theme/theme';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from '../AppText';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

interface DialogProps {
  title: string;
  message: string;
  onDismiss: () => void;
  /** The buttons, which are stacked with the main one first. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <Overlay onDismiss={onDismiss}>
      <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
        <View role="alertdialog" aria-label={title} style={styles.panel}>
          <ScrollView
            ref={scrollViewRef}
            persistentScrollbar
            onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <OverlayTitle title={title} maxFontSizeMultiplier={MAX_FONT_SCALE} />
            <AppText color="textSecondary">{message}</AppText>
            <View style={styles.buttons}>{children}</View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
      pointerEvents: 'box-none',
    },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 344,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radii.sheet,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    buttons: { gap: spacing.sm, marginTop: spacing.lg },
  });
