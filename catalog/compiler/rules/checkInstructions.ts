import type { ModelSource, StepSource } from '../../authoring/types';
import { calculateMedianStepSize, listSteps } from '../modelMetrics';
import type { Violation } from '../violation';

const MIN_MEDIAN_STEP_SIZE = 2;
const MAX_MEDIAN_STEP_SIZE = 6;
const MAX_UNSTAGED_STEP_COUNT = 20;

function listViolationMessages(model: ModelSource, steps: readonly StepSource[]): string[] {
  const messages: string[] = [];
  const median = calculateMedianStepSize(steps);
  if (median < MIN_MEDIAN_STEP_SIZE || median > MAX_MEDIAN_STEP_SIZE) {
    messages.push(
      `the median step has ${median} pieces; expected ${MIN_MEDIAN_STEP_SIZE} to ${MAX_MEDIAN_STEP_SIZE}.`,
    );
  }
  if (steps.length > MAX_UNSTAGED_STEP_COUNT && model.stages.length === 1) {
    messages.push(
      `${steps.length} steps are in one stage; the limit is ${MAX_UNSTAGED_STEP_COUNT}.`,
    );
  }
  if (model.stages.some((stage) => stage.name.trim() === '' || stage.steps.length === 0)) {
    messages.push('every stage needs a name and at least one step.');
  }
  if (model.description.trim() === '') {
    messages.push('description is empty.');
  }
  return messages;
}

function checkRepeatedText(steps: readonly StepSource[]): Violation[] {
  const texts = steps.map(({ text }) => text);
  return texts.flatMap((text, index): Violation[] => {
    const firstIndex = texts.indexOf(text);
    const message = `repeats the text of step ${firstIndex + 1}: "${text}"`;
    return firstIndex < index ? [{ rule: 'instructions', stepIndex: index + 1, message }] : [];
  });
}

/** The instructions are evenly paced, staged when long, and never repeat a sentence. */
export function checkInstructions(model: ModelSource): Violation[] {
  const steps = listSteps(model);
  return [
    ...listViolationMessages(model, steps).map((message): Violation => ({
      rule: 'instructions',
      message,
    })),
    ...checkRepeatedText(steps),
  ];
}
