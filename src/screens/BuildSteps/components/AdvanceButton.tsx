import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { MainStepButton } from '@/components/step/StepButtonBar';

import type { BuildSteps } from '../hooks/useBuildSteps';
import { useFinishDelay } from '../hooks/useFinishDelay';

export function AdvanceButton({ build }: { build: BuildSteps }): ReactElement {
  const isAhead = build.stepIndex > build.currentStep;
  const showsFinish = !isAhead && build.stepIndex === build.stepCount;
  const isFinishDelayed = useFinishDelay(showsFinish);

  if (isAhead) {
    return <MainStepButton label="Continue from here" onPress={build.continueFromHere} />;
  }
  if (showsFinish) {
    return (
      <MainStepButton
        label="Finish"
        icon={Check}
        disabled={isFinishDelayed}
        onPress={build.finishBuild}
      />
    );
  }
  return <MainStepButton label="Next" icon={ChevronRight} onPress={build.advanceStep} />;
}
