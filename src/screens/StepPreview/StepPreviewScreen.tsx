import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/shared/Badge';
import { IconButton } from '@/components/shared/IconButton';
import { MissingSteps } from '@/components/step/MissingSteps';
import { StepButton } from '@/components/step/StepButton';
import { StepHeader } from '@/components/step/StepHeader';
import { StepViewer } from '@/components/step/StepViewer';
import { useInstructions } from '@/components/step/useInstructions';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { RootScreenProps } from '@/types/navigation';

export function StepPreviewScreen({
  route,
  navigation,
}: RootScreenProps<'StepPreview'>): ReactElement {
  const instructions = useInstructions(route.params.blueprintId);
  const [stepIndex, setStepIndex] = useState(1);
  if (!instructions) {
    return <MissingSteps />;
  }

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  return (
    <StepViewer
      instructions={instructions}
      stepIndex={stepIndex}
      header={
        <StepHeader
          instructions={instructions}
          stepIndex={stepIndex}
          leading={
            <IconButton label="Go back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
          }
          trailing={
            <Badge
              label="Preview"
              tone="purple"
              icon={Eye}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            />
          }
        />
      }
      mainButton={
        stepIndex < instructions.steps.length ? (
          <StepButton label="Next" trailingIcon={ChevronRight} onPress={showNextStep} />
        ) : (
          <StepButton label="Close preview" onPress={() => navigation.goBack()} />
        )
      }
      onShowStep={setStepIndex}
      onSwipeForward={showNextStep}
    />
  );
}
