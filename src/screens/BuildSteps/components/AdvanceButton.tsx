import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { StepButton } from '@/components/step/StepButton';

import type { BuildSteps } from '../hooks/useBuildSteps';
import { useFinishDelay } from '../hooks/useFinishDelay';

export function AdvanceButton({ build }: { build: BuildSteps }): ReactElement {
  const isAhead = build.stepIndex > build.currentStep;
  const showsFinish = !isAhead && build.stepIndex === build.stepCount;
  const isFinishDelayed = useFinishDelay(showsFinish);

  if (isAhead) {
    return <StepButton label="Continue from here" onPress={build.continueFromHere} />;
  }
  if (showsFinish) {
    return (
      <StepButton
        label="Finish"
        trailingIcon={Check}
        disabled={isFinishDelayed}
        onPress={build.finishBuild}
      />
    );
  }
  return <StepButton label="Next" trailingIcon={ChevronRight} onPress={build.advanceStep} />;
}
