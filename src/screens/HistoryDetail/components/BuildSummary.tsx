import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { BuildStats } from '@/components/blueprint/BuildStats';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { HistoryEntry } from '@/types/records';
import { CATEGORY_LABELS } from '@/utils/labels';

const MIN_COVER_WINDOW_HEIGHT_FRACTION = 0.25;

/** The cover takes the screen's free height. */
export function BuildSummary({ entry }: { entry: HistoryEntry }): ReactElement {
  const minHeight = useScreenLayout().height * MIN_COVER_WINDOW_HEIGHT_FRACTION;
  return (
    <Card style={styles.card}>
      <BlueprintCover
        blueprintId={entry.blueprintId}
        category={entry.category}
        style={[styles.cover, { minHeight }]}
      />
      <View style={styles.details}>
        <AppText role="heading" variant="figure" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {entry.titleSnapshot}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {format(entry.finishedAt, "EEEE, MMMM d, yyyy 'at' h:mm a")}
        </AppText>
        <View style={styles.badges}>
          <Badge label="Finished" tone="green" icon={Check} />
          <Badge label={CATEGORY_LABELS[entry.category]} tone="neutral" />
        </View>
        <BuildStats entry={entry} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.sm },
  cover: { flexGrow: 1 },
  details: { gap: 2, padding: spacing.sm, paddingTop: spacing.md },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
