import type { ReactElement } from 'react';

import { MissingSteps } from '@/components/step/MissingSteps';
import { StepHeader } from '@/components/step/StepHeader';
import { StepViewer } from '@/components/step/StepViewer';
import { useInstructions } from '@/components/step/useInstructions';
import type { Instructions } from '@/services/stepViewer/instructions';
import type { RootScreenProps } from '@/types/navigation';

import { AdvanceButton } from './components/AdvanceButton';
import { HeaderActions } from './components/HeaderActions';
import { PauseButton } from './components/PauseButton';
import { useBuildSteps } from './hooks/useBuildSteps';
import { useBuildVisit } from './hooks/useBuildVisit';

export function BuildStepsScreen({ route }: RootScreenProps<'BuildSteps'>): ReactElement {
  const instructions = useInstructions(route.params.blueprintId);
  return instructions ? <Build instructions={instructions} /> : <MissingSteps />;
}

function Build({ instructions }: { instructions: Instructions }): ReactElement {
  const { blueprint, steps } = instructions;
  const build = useBuildSteps(blueprint.id, steps.length);
  useBuildVisit(blueprint.id);

  return (
    <StepViewer
      instructions={instructions}
      stepIndex={build.stepIndex}
      currentStep={build.currentStep}
      header={
        <StepHeader
          instructions={instructions}
          stepIndex={build.stepIndex}
          leading={<PauseButton blueprintId={blueprint.id} />}
          trailing={<HeaderActions blueprintId={blueprint.id} onActivity={build.recordActivity} />}
        />
      }
      mainButton={<AdvanceButton build={build} />}
      onShowStep={build.showStep}
      onSwipeForward={build.advanceStep}
      onActivity={build.recordActivity}
    />
  );
}
