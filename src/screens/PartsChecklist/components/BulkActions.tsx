import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/shared/TextButton';
import { spacing } from '@/theme/theme';

import { useBulkActions } from '../hooks/useBulkActions';

interface BulkActionsProps {
  blueprintId: string;
  canMarkAll: boolean;
  canReset: boolean;
}

export const BulkActions = memo(function BulkActions({
  blueprintId,
  canMarkAll,
  canReset,
}: BulkActionsProps): ReactElement {
  const { markAll, confirmReset } = useBulkActions(blueprintId);
  return (
    <View style={styles.row}>
      <TextButton label="Mark all" disabled={!canMarkAll} onPress={markAll} />
      <TextButton label="Reset" disabled={!canReset} onPress={confirmReset} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
