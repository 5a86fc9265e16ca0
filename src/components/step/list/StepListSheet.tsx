import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetFooter } from '@/components/shared/overlay/SheetFooter';
import { VirtualList } from '@/components/shared/VirtualList';
import type { Instructions } from '@/services/stepViewer/instructions';
import { listStepItems, type StepListItem } from '@/services/stepViewer/stepList';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';

import { StageHeading } from './StageHeading';
import { StepRow } from './StepRow';

/** The list opens with this many rows above the displayed step. A stage's heading covers one. */
const LEADING_ROW_COUNT = 2;

interface StepListProps {
  instructions: Instructions;
  /** The displayed step. */
  stepIndex: number;
  currentStep?: number;
  onShowStep: (stepIndex: number) => void;
}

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

function StepList({
  instructions,
  stepIndex,
  currentStep,
  onShowStep,
}: StepListProps): ReactElement {
  const items = useMemo(() => listStepItems(instructions), [instructions]);
  const displayedItemIndex = items.findIndex(
    (item) => item.type === 'step' && item.stepIndex === stepIndex,
  );

  function renderItem({ item }: { item: StepListItem }): ReactElement {
    if (item.type === 'stage') {
      const stageNumber = instructions.stages.indexOf(item.stage) + 1;
      return (
        <StageHeading stage={item.stage} stageNumber={stageNumber} currentStep={currentStep} />
      );
    }
    return (
      <StepRow
        instructions={instructions}
        stepIndex={item.stepIndex}
        currentStep={currentStep}
        isDisplayed={item.stepIndex === stepIndex}
        onPress={onShowStep}
      />
    );
  }

  // With `getItemType`, FlashList would guess the headings' height until it had measured one.
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      initialScrollIndex={Math.max(0, displayedItemIndex - LEADING_ROW_COUNT)}
      stickyHeaderIndices={items.flatMap((item, index) => (item.type === 'stage' ? [index] : []))}
    />
  );
}

const styles = StyleSheet.create({
  returnButton: { flexGrow: 1 },
});
