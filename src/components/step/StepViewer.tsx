import { useState, type ReactElement, type ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';
import type { Instructions } from '@/services/stepViewer/instructions';

import { StepListSheet } from './list/StepListSheet';
import { StepPage } from './page/StepPage';
import { StageProgress } from './StageProgress';
import { StepButtonBar } from './StepButtonBar';
import { useStepAnnouncement } from './useStepAnnouncement';

interface StepViewerProps {
  instructions: Instructions;
  /** The displayed step. */
  stepIndex: number;
  /** The furthest step reached. A preview has none. */
  currentStep?: number;
  /** A `StepHeader`. */
  header: ReactNode;
  /** A `MainStepButton`. */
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
  const showPreviousStep = stepIndex > 1 ? (): void => onShowStep(stepIndex - 1) : undefined;
  useStepAnnouncement(instructions, stepIndex);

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
        onSwipeBack={showPreviousStep}
        onSwipeForward={stepIndex < instructions.steps.length ? onSwipeForward : undefined}
        onViewChange={onViewChange}
      />
      <StepButtonBar onBack={showPreviousStep}>{mainButton}</StepButtonBar>
      <StepListSheet
        {...position}
        isOpen={isListOpen}
        onShowStep={onShowStep}
        onClose={() => setIsListOpen(false)}
      />
    </Screen>
  );
}
