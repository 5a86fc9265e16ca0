import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCountStat } from '@/components/blueprint/createCountStat';
import { Card } from '@/components/shared/Card';
import { StatRow } from '@/components/shared/StatRow';
import { TextButton } from '@/components/shared/TextButton';
import { useStyles } from '@/hooks/useStyles';
import { useWorkshop } from '@/hooks/useWorkshop';
import { countPieces, getSteps } from '@/services/lookups';
import { spacing, type Theme } from '@/theme/theme';
import type { Blueprint } from '@/types/records';

import { BuildStatus } from './BuildStatus';

interface FactsCardProps {
  blueprint: Blueprint;
  /** Undefined while the bench note card is shown. */
  onAddNote: (() => void) | undefined;
}

export function FactsCard({ blueprint, onAddNote }: FactsCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const pieceCount = useWorkshop((data) => countPieces(data, blueprint.id));
  const stepCount = useWorkshop((data) => getSteps(data, blueprint.id).length);
  return (
    <Card style={styles.card}>
      <StatRow
        stats={[
          createCountStat(pieceCount, 'piece'),
          createCountStat(blueprint.estMinutes, 'minute'),
          createCountStat(stepCount, 'step'),
        ]}
      />
      <View style={styles.footer}>
        <BuildStatus blueprintId={blueprint.id} />
        {onAddNote ? (
          <TextButton
            label="Add note"
            icon={StickyNote}
            onPress={onAddNote}
            style={styles.noteButton}
          />
        ) : null}
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { paddingTop: spacing.md, paddingBottom: 0 },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      marginTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    noteButton: { paddingHorizontal: 0 },
  });
