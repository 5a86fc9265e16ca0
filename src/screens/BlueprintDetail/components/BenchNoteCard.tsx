import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { TextButton } from '@/components/shared/TextButton';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/theme';

interface BenchNoteCardProps {
  noteText: string | undefined;
  /** Undefined without an open session. */
  currentStep: number | undefined;
  onEdit: () => void;
}

export function BenchNoteCard({ noteText, currentStep, onEdit }: BenchNoteCardProps): ReactElement {
  const { colors, tones } = useTheme();
  const { isShort, isNarrow } = useScreenLayout();
  return (
    <Card style={[styles.card, { backgroundColor: colors.note }]}>
      <View style={styles.titleRow}>
        {isNarrow ? null : <StickyNote size={18} color={tones.orange.foreground} />}
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {currentStep === undefined ? 'Bench note' : `Bench note · Step ${currentStep}`}
        </AppText>
        <TextButton label="Edit note" onPress={onEdit} style={styles.editButton} />
      </View>
      <AppText color={noteText ? 'text' : 'textSecondary'} numberOfLines={isShort ? 1 : 2}>
        {noteText ?? 'Leave a note for next time.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -6 },
  title: { flex: 1, paddingVertical: spacing.sm },
  editButton: { paddingHorizontal: 0 },
});
