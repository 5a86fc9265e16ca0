import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { TouchableCard } from '@/components/shared/Card';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findBlueprint } from '@/services/lookups';
import { CATEGORY_TONES, radii, spacing } from '@/theme/theme';
import type { Draft } from '@/types/draft';

interface DraftCardProps {
  draft: Draft;
  onOpen: (blueprintId: string) => void;
}

export function DraftCard({ draft, onOpen }: DraftCardProps): ReactElement {
  const { blueprintId } = draft;
  const { hasLargeText } = useScreenLayout();
  const tone = useTheme().tones[CATEGORY_TONES[draft.category]];
  const isEdit = useWorkshop((data) => findBlueprint(data, blueprintId) !== undefined);
  const status = isEdit ? 'Unsaved changes' : 'Unfinished blueprint';
  const title = draft.title.trim() || 'Untitled';

  return (
    <TouchableCard
      label={`Continue ${status.toLowerCase()}: ${title}`}
      onPress={() => onOpen(blueprintId)}
      style={[styles.card, !hasLargeText && styles.row]}
    >
      {hasLargeText ? null : (
        <View style={[styles.iconCircle, { backgroundColor: tone.background }]}>
          <PencilRuler size={20} color={tone.foreground} />
        </View>
      )}
      <View style={!hasLargeText && styles.text}>
        <AppText variant="caption" color="textSecondary">
          {status}
        </AppText>
        <AppText variant="subheading" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color="accent">
        Continue
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.md },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
