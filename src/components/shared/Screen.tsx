import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useStyles';
import { MAX_CONTENT_WIDTH_POINTS, type Theme } from '@/theme/theme';

import { Backdrop } from './Backdrop';

interface ScreenProps {
  /** On a tablet, grids and diagrams take the whole width; other content is a centered column. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** An opaque screen, inset at the top and sides. `BottomBar` or the tab bar insets the bottom. */
export function Screen({ isFullWidth = false, children }: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={styles.screen}>
      <Backdrop />
      <View style={[styles.content, !isFullWidth && styles.column, insetStyle]}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdropMiddle },
    content: { flex: 1 },
    column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH_POINTS },
  });
