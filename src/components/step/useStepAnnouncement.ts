import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Instructions } from '@/services/stepViewer/instructions';
import { describeStep } from '@/services/stepWords/describeStep';
import { formatStepPosition } from '@/utils/format';

/** A screen reader's focus stays on Next, so each step is read out, with its pieces in words. */
export function useStepAnnouncement({ steps, geometry }: Instructions, stepIndex: number): void {
  useEffect(() => {
    const sentences = [
      `${formatStepPosition(stepIndex, steps.length)}.`,
      steps[stepIndex - 1].text,
      ...(geometry ? describeStep(geometry, stepIndex) : []),
    ];
    AccessibilityInfo.announceForAccessibility(sentences.join(' '));
  }, [steps, geometry, stepIndex]);
}
