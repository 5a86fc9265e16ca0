import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { getColorName } from '@/services/colorNames';
import { spacing } from '@/theme/theme';
import type { Part } from '@/types/records';
import { preventDimensionBreaks } from '@/utils/text';

const PICTURE_SIZE_POINTS = { narrow: 40, regular: 48 };

interface PartSummaryProps {
  part: Part;
  showsCode?: boolean;
  /** Further lines, below the color. */
  children?: ReactNode;
}

export function PartSummary({ part, showsCode = false, children }: PartSummaryProps): ReactElement {
  const { isNarrow } = useScreenLayout();
  const colorName = getColorName(part.colorHex);
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      <PartThumbnail
        code={part.code}
        colorHex={part.colorHex}
        size={isNarrow ? PICTURE_SIZE_POINTS.narrow : PICTURE_SIZE_POINTS.regular}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {preventDimensionBreaks(part.name)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {showsCode && part.code ? `${colorName} · ${part.code}` : colorName}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowRow: { gap: spacing.sm },
  text: { flex: 1 },
});
