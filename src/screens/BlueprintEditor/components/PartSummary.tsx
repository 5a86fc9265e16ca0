import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { getColorName } from '@/services/partLibrary';
import { spacing } from '@/theme/theme';
import type { Part } from '@/types/records';
import { preventDimensionBreaks } from '@/utils/text';

const PICTURE_SIZE_POINTS = 48;

interface PartSummaryProps {
  part: Part;
  /** Replaces the part's code. */
  status?: string;
}

export function PartSummary({ part, status }: PartSummaryProps): ReactElement {
  const colorName = getColorName(part.colorHex);
  return (
    <View style={styles.row}>
      <PartThumbnail code={part.code} colorHex={part.colorHex} size={PICTURE_SIZE_POINTS} />

      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {preventDimensionBreaks(part.name)}
        </AppText>
        <View style={styles.captions}>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {part.code && !status ? `${colorName} · ${part.code}` : colorName}
          </AppText>
          {status ? <AppText variant="captionStrong">{status}</AppText> : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
