import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { BottomBar } from '@/components/shared/BottomBar';
import { Screen } from '@/components/shared/Screen';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { Instructions } from '@/services/stepViewer/instructions';
import { getStepContent } from '@/services/stepViewer/stepContent';
import { spacing } from '@/theme/theme';

import { StepListSheet } from './list/StepListSheet';
import { StepPage } from './page/StepPage';
import { getPageMargin } from './pageMargin';
import { StageProgress } from './StageProgress';
import { StepButton } from './StepButton';
import { useStepAnnouncement } from './useStepAnnouncement';

/** The handlers keep their references, so that a new step renders no control again. */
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
  onActivity?: () => void;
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
  onActivity,
}: StepViewerProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const position = { instructions, stepIndex, currentStep };
  const step = useMemo(() => getStepContent(instructions, stepIndex), [instructions, stepIndex]);
  useStepAnnouncement(instructions, step);
  // Each row is inset by `spacing.lg`, which this reduces on a narrow screen.
  const marginHorizontal = getPageMargin(useScreenLayout()) - spacing.lg;

  const showPreviousStep = useLatestCallback(() => onShowStep(stepIndex - 1));

  const openList = useLatestCallback(() => {
    setIsListOpen(true);
    onActivity?.();
  });

  return (
    <Screen isFullWidth>
      <View style={{ flex: 1, marginHorizontal }}>
        {header}
        <StageProgress {...position} onShowStep={onShowStep} onOpenList={openList} />
        <StepPage
          step={step}
          geometry={instructions.geometry}
          onSwipeBack={stepIndex > 1 ? showPreviousStep : undefined}
          onSwipeForward={stepIndex < instructions.steps.length ? onSwipeForward : undefined}
          onActivity={onActivity}
        />
        <BottomBar direction="row" isFullWidth>
          <StepButton
            label="Back"
            variant="secondary"
            icon={ChevronLeft}
            disabled={stepIndex === 1}
            onPress={showPreviousStep}
          />
          {mainButton}
        </BottomBar>
      </View>
      <StepListSheet
        {...position}
        isOpen={isListOpen}
        onShowStep={onShowStep}
        onClose={() => setIsListOpen(false)}
      />
    </Screen>
  );
}
