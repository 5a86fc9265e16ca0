import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/theme';

const LABEL_WIDTH_POINTS = 42;

/** Its content mounts only once revealed. A swipe measures it before that, so its width is fixed. */
export function DeletePanel({ isRevealed }: { isRevealed: boolean }): ReactElement {
  const { colors } = useTheme();
  const width = LABEL_WIDTH_POINTS * useScreenLayout().fontScale + 2 * spacing.xl;
  return (
    <View aria-hidden style={[styles.panel, { width, backgroundColor: colors.danger }]}>
      {isRevealed ? (
        <>
          <Trash2 size={22} color={colors.onAccent} />
          <AppText variant="captionStrong" color="onAccent">
            Delete
          </AppText>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
