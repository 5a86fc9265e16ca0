import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';

import { BottomBar } from '@/components/shared/BottomBar';
import { Screen } from '@/components/shared/Screen';
import type { Instructions } from '@/services/stepViewer/instructions';

import { StepListSheet } from './list/StepListSheet';
import { StepPage } from './page/StepPage';
import { StageProgress } from './StageProgress';
import { StepButton } from './StepButton';
import { useStepAnnouncement } from './useStepAnnouncement';

interface StepViewerProps {
  instructions: Instructions;
  /** The displayed step. */
  stepIndex: number;
  /** The furthest step reached. A preview has none. */
  currentStep?: number;
  /** A `StepHeader`. */
  header: ReactNode;
  /** The `StepButton` beside Back. */
  mainButton: ReactNode;
  onShowStep: (stepIndex: number) => void;
  /** Never called on the last step. */
  onSwipeForward: () => void;
  /** Called on each tap or gesture that changes the view but not the step. */
  onViewChange?: () => void;
}

/** The layout that Build Steps and Step Preview share. It never changes a build's progress. */
export function StepViewer({
  instructions,
  stepIndex,
  currentStep,
  header,
  mainButton,
  onShowStep,
  onSwipeForward,
  onViewChange,
}: StepViewerProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const position = { instructions, stepIndex, currentStep };
  useStepAnnouncement(instructions, stepIndex);

  function showPreviousStep(): void {
    onShowStep(stepIndex - 1);
  }

  function openList(): void {
    setIsListOpen(true);
    onViewChange?.();
  }

  return (
    <Screen isFullWidth>
      {header}
      <StageProgress {...position} onShowStep={onShowStep} onOpenList={openList} />
      <StepPage
        instructions={instructions}
        stepIndex={stepIndex}
        onSwipeBack={stepIndex > 1 ? showPreviousStep : undefined}
        onSwipeForward={stepIndex < instructions.steps.length ? onSwipeForward : undefined}
        onViewChange={onViewChange}
      />
      <BottomBar direction="row">
        <StepButton
          label="Back"
          variant="secondary"
          icon={ChevronLeft}
          disabled={stepIndex === 1}
          onPress={showPreviousStep}
        />
        {mainButton}
      </BottomBar>
      <StepListSheet
        {...position}
        isOpen={isListOpen}
        onShowStep={onShowStep}
        onClose={() => setIsListOpen(false)}
      />
    </Screen>
  );
}
