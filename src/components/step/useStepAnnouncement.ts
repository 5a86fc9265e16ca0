import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Instructions } from '@/services/stepViewer/instructions';
import { formatStepAnnouncement, type StepContent } from '@/services/stepViewer/stepContent';

/** A screen reader's focus stays on Next, so each step is read out, with its pieces in words. */
export function useStepAnnouncement(instructions: Instructions, step: StepContent): void {
  const announcement = formatStepAnnouncement(instructions, step);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
