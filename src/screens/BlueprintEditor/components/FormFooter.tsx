import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';

interface FormFooterProps {
  addLabel?: string;
  onAdd: () => void;
  onDone: () => void;
}

/** One row at any font size, so that the fields keep their room above the keyboard. */
export function FormFooter({
  addLabel = 'Add another',
  onAdd,
  onDone,
}: FormFooterProps): ReactElement {
  const { hasLargeText } = useScreenLayout();
  const buttonProps = {
    maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
    style: hasLargeText ? styles.fittedButton : styles.equalButton,
  };
  return (
    <SheetFooter>
      <Button label={addLabel} variant="tonal" onPress={() => onAdd()} {...buttonProps} />
      <Button label="Done" onPress={() => onDone()} {...buttonProps} />
    </SheetFooter>
  );
}

const styles = StyleSheet.create({
  equalButton: { flex: 1 },
  fittedButton: { flexGrow: 1 },
});
