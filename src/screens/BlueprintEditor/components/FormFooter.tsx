import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';

interface FormFooterProps {
  addLabel?: string;
  onAdd: () => void;
  onDone: () => void;
}

export function FormFooter({
  addLabel = 'Add another',
  onAdd,
  onDone,
}: FormFooterProps): ReactElement {
  return (
    <SheetFooter>
      <Button label={addLabel} variant="tonal" onPress={() => onAdd()} style={styles.button} />
      <Button label="Done" onPress={() => onDone()} style={styles.button} />
    </SheetFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
