import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';

import { StepList, type StepListProps } from './StepList';

interface StepListSheetProps extends StepListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function StepListSheet({
  isOpen,
  onClose,
  onShowStep,
  ...listProps
}: StepListSheetProps): ReactElement {
  const { stepIndex, currentStep = stepIndex } = listProps;

  function selectStep(selectedIndex: number): void {
    onShowStep(selectedIndex);
    onClose();
  }

  return (
    <Sheet title="All steps" isTall isOpen={isOpen} onClose={onClose}>
      <StepList {...listProps} onShowStep={selectStep} />
      {currentStep === stepIndex ? null : (
        <SheetFooter>
          <Button
            label={`Return to step ${currentStep}`}
            variant="tonal"
            icon={Undo2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            onPress={() => selectStep(currentStep)}
            style={styles.returnButton}
          />
        </SheetFooter>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  returnButton: { flexGrow: 1 },
});
