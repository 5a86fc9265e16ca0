import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import { memo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Badge } from '@/components/shared/Badge';
import { IconButton } from '@/components/shared/IconButton';
import { MissingSteps } from '@/components/step/MissingSteps';
import { StepButton } from '@/components/step/StepButton';
import { StepHeader } from '@/components/step/StepHeader';
import { StepViewer } from '@/components/step/StepViewer';
import { useInstructions } from '@/components/step/useInstructions';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { RootScreenProps } from '@/types/navigation';

export function StepPreviewScreen({
  route,
  navigation,
}: RootScreenProps<'StepPreview'>): ReactElement {
  const instructions = useInstructions(route.params.blueprintId);
  const [stepIndex, setStepIndex] = useState(1);
  const showNextStep = useLatestCallback(() => setStepIndex(stepIndex + 1));
  if (!instructions) {
    return <MissingSteps />;
  }

  return (
    <StepViewer
      instructions={instructions}
      stepIndex={stepIndex}
      header={
        <StepHeader
          instructions={instructions}
          stepIndex={stepIndex}
          leading={<BackButton />}
          trailing={<PreviewBadge />}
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

const BackButton = memo(function BackButton(): ReactElement {
  const navigation = useRootNavigation();
  return <IconButton label="Go back" icon={ChevronLeft} onPress={() => navigation.goBack()} />;
});

const PreviewBadge = memo(function PreviewBadge(): ReactElement {
  return (
    <Badge label="Preview" tone="purple" icon={Eye} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} />
  );
});
