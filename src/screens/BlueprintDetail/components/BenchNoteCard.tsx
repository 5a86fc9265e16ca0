import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { TextButton } from '@/components/shared/TextButton';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findNote, findOpenSession } from '@/services/lookups';
import { spacing } from '@/theme/theme';

const MAX_NOTE_LINE_COUNT = 4;

interface BenchNoteCardProps {
  blueprintId: string;
  onEdit: () => void;
}

export function BenchNoteCard({ blueprintId, onEdit }: BenchNoteCardProps): ReactElement {
  const { colors, tones } = useTheme();
  const { isNarrow, hasLargeText } = useScreenLayout();
  const noteText = useWorkshop((data) => findNote(data, blueprintId)?.text);
  const currentStep = useWorkshop((data) => findOpenSession(data, blueprintId)?.currentStep);
  const hasIcon = !isNarrow && !hasLargeText;
  const editButton = <TextButton label="Edit note" onPress={onEdit} style={styles.editButton} />;

  return (
    <Card style={[styles.card, { backgroundColor: colors.note }]}>
      <View style={styles.titleRow}>
        {hasIcon ? <AppIcon icon={StickyNote} size={18} color={tones.orange.foreground} /> : null}
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {currentStep === undefined ? 'Bench note' : `Bench note · Step\u00A0${currentStep}`}
        </AppText>
        {hasLargeText ? null : editButton}
      </View>
      <AppText color={noteText ? 'text' : 'textSecondary'} numberOfLines={MAX_NOTE_LINE_COUNT}>
        {noteText ?? 'Leave a note for next time.'}
      </AppText>
      {hasLargeText ? editButton : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: -6,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  editButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
