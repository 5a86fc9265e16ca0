import {
  blueprintSchema,
  type Category,
  type Part,
  partSchema,
  type StepPart,
  stepPartSchema,
  stepSchema,
} from '@/types/records';
import type { BlueprintContent } from '@/types/workshop';
import { groupBy } from '@/utils/collections';

import type { ModelSource, Piece } from '../authoring/types';
import { getColorSpec } from '../data/colorSpecs';
import { getPartSpec } from '../data/partSpecs';
import { estimateMinutes, getDifficulty, listSteps } from './modelMetrics';

/** A model with the id and category that its path in catalog/models/ gives it. */
export interface CatalogModel extends ModelSource {
  id: string;
  category: Category;
}

/** Fixed, so that the output depends on the sources alone. */
const BUNDLED_TIMESTAMP = '2027-01-01T00:00:00.000Z';

export function getPartId(blueprintId: string, { code, color }: Piece): string {
  return `${blueprintId}-${code}-${color}`;
}

function getStepId(blueprintId: string, stepIndex: number): string {
  return `${blueprintId}-step-${stepIndex}`;
}

function groupByPartId(blueprintId: string, pieces: readonly Piece[]): [string, Piece[]][] {
  return [...groupBy(pieces, (piece) => getPartId(blueprintId, piece))];
}

function compileParts(blueprintId: string, pieces: readonly Piece[]): Part[] {
  return groupByPartId(blueprintId, pieces).map(([id, copies]) => {
    const [{ code, color }] = copies;
    return partSchema.parse({
      id,
      blueprintId,
      name: getPartSpec(code).name,
      code,
      colorHex: getColorSpec(color).hex,
      quantity: copies.length,
    });
  });
}

function compileStepParts(
  blueprintId: string,
  stepIndex: number,
  pieces: readonly Piece[],
): StepPart[] {
  const stepId = getStepId(blueprintId, stepIndex);
  return groupByPartId(blueprintId, pieces).map(([partId, copies]) =>
    stepPartSchema.parse({ stepId, partId, quantity: copies.length }),
  );
}

/** Throws if a record does not match the schema that the app validates it with. */
export function compileRecords(model: CatalogModel): BlueprintContent {
  const { id: blueprintId, title, description, category } = model;
  const steps = listSteps(model);
  const pieces = steps.flatMap((step) => step.pieces);
  const blueprint = blueprintSchema.parse({
    id: blueprintId,
    source: 'bundled',
    title,
    description,
    category,
    difficulty: getDifficulty(pieces.length),
    estMinutes: estimateMinutes(pieces.length, steps.length),
    createdAt: BUNDLED_TIMESTAMP,
    updatedAt: BUNDLED_TIMESTAMP,
  });
  return {
    blueprints: [blueprint],
    parts: compileParts(blueprintId, pieces),
    steps: steps.map(({ text }, index) =>
      stepSchema.parse({
        id: getStepId(blueprintId, index + 1),
        blueprintId,
        index: index + 1,
        text,
      }),
    ),
    stepParts: steps.flatMap((step, index) =>
      compileStepParts(blueprintId, index + 1, step.pieces),
    ),
  };
}
