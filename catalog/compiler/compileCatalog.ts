import { createHash } from 'node:crypto';

import type { BlueprintContent, BundledCatalog } from '@/types/workshop';

import type { CompiledModel } from './compileModel';
import { formatViolation } from './violation';

const MAX_INT32 = 2 ** 31 - 1;

/** The app updates its stored catalog when this differs, so it is a hash and has no order. */
function calculateContentVersion(content: BlueprintContent): number {
  const digest = createHash('sha256').update(JSON.stringify(content)).digest();
  return (digest.readUInt32BE() % MAX_INT32) + 1;
}

function listErrorMessages(
  models: readonly CompiledModel[],
  shippedIds: readonly string[],
): string[] {
  const ids = models.map(({ id }) => id);
  return [
    ...models.flatMap(({ id, violations }) =>
      violations.map((violation) => `${id}: ${formatViolation(violation)}`),
    ),
    ...ids
      .filter((id, index) => ids.indexOf(id) < index)
      .map((id) => `${id}: more than one model has this id.`),
    ...shippedIds
      .filter((id) => !ids.includes(id))
      .map((id) => `${id}: is in catalog.json but has no source. Users' records refer to this id.`),
  ];
}

/** Throws one error that lists every problem of every model. */
export function compileCatalog(
  models: readonly CompiledModel[],
  shippedIds: readonly string[],
): BundledCatalog {
  const errorMessages = listErrorMessages(models, shippedIds);
  if (errorMessages.length > 0) {
    throw new Error(`The catalog is invalid:\n${errorMessages.join('\n')}`);
  }
  const content: BlueprintContent = {
    blueprints: models.flatMap(({ records }) => records.blueprints),
    parts: models.flatMap(({ records }) => records.parts),
    steps: models.flatMap(({ records }) => records.steps),
    stepParts: models.flatMap(({ records }) => records.stepParts),
  };
  return { contentVersion: calculateContentVersion(content), ...content };
}
