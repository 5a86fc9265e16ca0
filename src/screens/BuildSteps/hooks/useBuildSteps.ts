import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useConfirm } from '@/hooks/useConfirm';
import { useDependencies } from '@/hooks/useDependencies';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useDispatch, useWorkshop, useWorkshopStore } from '@/hooks/useWorkshop';
import { findOpenSession } from '@/services/lookups';
import { startBuild } from '@/services/sessions/lifecycle';
import {
  completeStep,
  continueFromStep,
  recordStepActivity,
} from '@/services/sessions/stepProgress';
import { formatCount } from '@/utils/format';

export interface BuildSteps {
  /** The displayed step. */
  stepIndex: number;
  /** The furthest step reached. */
  currentStep: number;
  stepCount: number;
  recordActivity: () => void;
  showStep: (stepIndex: number) => void;
  /** Completes the current step. From any other, it only shows the following one. */
  advanceStep: () => Promise<void>;
  finishBuild: () => Promise<void>;
  continueFromHere: () => Promise<void>;
}

export function useBuildSteps(blueprintId: string, stepCount: number): BuildSteps {
  const store = useWorkshopStore();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const navigation = useRootNavigation();
  const { playLightHaptic } = useDependencies();
  // The current step while no session is open: before Start is saved, and after Finish.
  const [fallbackStep, setFallbackStep] = useState(1);
  const currentStep = useWorkshop((data) =>
    Math.min(findOpenSession(data, blueprintId)?.currentStep ?? fallbackStep, stepCount),
  );
  // While undefined, the display follows `currentStep`, which a failed save leaves unchanged.
  const [selectedStep, setSelectedStep] = useState<number>();
  const isSavingRef = useRef(false);
  const stepIndex = selectedStep ?? currentStep;

  function recordActivity(): void {
    void dispatch(recordStepActivity, { blueprintId });
  }

  function showStep(nextIndex: number): void {
    setSelectedStep(nextIndex === currentStep ? undefined : nextIndex);
    recordActivity();
  }

  /** Resolves to false for a failed save, and for a repeated tap while the first is being saved. */
  async function saveProgress(rule: typeof completeStep): Promise<boolean> {
    if (isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    // There is no session yet if saving it failed when the screen opened.
    const hasSession =
      findOpenSession(store.getState().data, blueprintId) !== undefined ||
      (await dispatch(startBuild, { blueprintId }));
    const isSaved = hasSession && (await dispatch(rule, { blueprintId, stepIndex }));
    isSavingRef.current = false;
    return isSaved;
  }

  async function advanceStep(): Promise<void> {
    if (stepIndex !== currentStep) {
      showStep(stepIndex + 1);
    } else if (await saveProgress(completeStep)) {
      playLightHaptic();
    }
  }

  async function finishBuild(): Promise<void> {
    setFallbackStep(stepIndex);
    const isSaved = await saveProgress(completeStep);
    const entry = store.getState().data.history.at(-1);
    if (isSaved && entry && navigation.isFocused()) {
      playLightHaptic();
      navigation.replace('BuildComplete', { historyEntryId: entry.id });
    }
  }

  async function continueFromHere(): Promise<void> {
    recordActivity();
    const skippedSteps = formatCount(stepIndex - currentStep, 'step');
    const isConfirmed = await confirm({
      title: `Continue from step ${stepIndex}?`,
      message: `Your build moves ahead from step ${currentStep}. The ${skippedSteps} you skip won't count in your Stats.`,
      confirmLabel: 'Continue',
    });
    if (isConfirmed && (await saveProgress(continueFromStep))) {
      setSelectedStep(undefined);
    }
  }

  return {
    stepIndex,
    currentStep,
    stepCount,
    recordActivity: useLatestCallback(recordActivity),
    showStep: useLatestCallback(showStep),
    advanceStep: useLatestCallback(advanceStep),
    finishBuild: useLatestCallback(finishBuild),
    continueFromHere: useLatestCallback(continueFromHere),
  };
}
