import { useMemo, type ReactElement } from 'react';

import { VirtualList } from '@/components/shared/VirtualList';
import type { Instructions } from '@/services/stepViewer/instructions';
import { listStepItems, type StepListItem } from '@/services/stepViewer/stepList';

import { StageHeading } from './StageHeading';
import { StepRow } from './StepRow';

/** The list opens with this many items above the displayed step. A stage's heading covers one. */
const LEADING_ITEM_COUNT = 2;

export interface StepListProps {
  instructions: Instructions;
  /** The displayed step. */
  stepIndex: number;
  currentStep?: number;
  onShowStep: (stepIndex: number) => void;
}

export function StepList({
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
      initialScrollIndex={Math.max(0, displayedItemIndex - LEADING_ITEM_COUNT)}
      stickyHeaderIndices={items.flatMap((item, index) => (item.type === 'stage' ? [index] : []))}
    />
  );
}
