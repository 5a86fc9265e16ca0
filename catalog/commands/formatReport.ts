import { groupBy } from '@/utils/collections';

import { CORNERS, type ModelSource } from '../authoring/types';
import type { CompiledModel } from '../compiler/compileModel';
import { calculateMedianStepSize, listSteps } from '../compiler/modelMetrics';
import { describePiece, formatViolation, type Violation } from '../compiler/violation';

const MAX_PRINTED_VIOLATIONS_PER_RULE = 15;

function listTurns({ geometry }: CompiledModel): string[] {
  return geometry.stepViewIndexes.flatMap((viewIndex, index, viewIndexes) =>
    viewIndex === (viewIndexes[index - 1] ?? geometry.bestViewIndex)
      ? []
      : [`step ${index + 1} to ${CORNERS[viewIndex]}`],
  );
}

function summarizeViolations(violations: readonly Violation[]): string[] {
  return [...groupBy(violations, ({ rule }) => rule)].flatMap(([rule, ruleViolations]) => {
    const lines = ruleViolations.slice(0, MAX_PRINTED_VIOLATIONS_PER_RULE).map(formatViolation);
    const omittedCount = ruleViolations.length - lines.length;
    return omittedCount > 0 ? [...lines, `[${rule}] ${omittedCount} more in steps.txt`] : lines;
  });
}

export function formatSummary(source: ModelSource, model: CompiledModel): string {
  const [{ title, difficulty, estMinutes }] = model.records.blueprints;
  const steps = listSteps(source);
  const turns = listTurns(model);
  return [
    `${title}: ${difficulty}, ${estMinutes} minutes`,
    `Pieces: ${model.geometry.placements.length} of ${model.records.parts.length} kinds`,
    `Steps: ${steps.length}, with a median of ${calculateMedianStepSize(steps)} pieces`,
    [`Turns: ${turns.length}`, ...turns].join(', '),
    `Violations: ${model.violations.length}`,
    ...summarizeViolations(model.violations),
  ].join('\n');
}

/** Each step's text, placements and violations. */
export function formatStepListing(source: ModelSource, { violations }: CompiledModel): string {
  return listSteps(source)
    .flatMap(({ text, pieces }, index) => [
      `${index + 1}. ${text}`,
      ...pieces.map((piece) => `    ${describePiece(piece)}`),
      ...violations
        .filter(({ stepIndex }) => stepIndex === index + 1)
        .map((violation) => `    ${formatViolation(violation)}`),
    ])
    .join('\n');
}
