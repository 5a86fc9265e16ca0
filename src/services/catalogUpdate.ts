import type { BuildSession } from '@/types/records';
import type {
  BlueprintContent,
  BundledCatalog,
  WorkshopChanges,
  WorkshopData,
} from '@/types/workshop';

import { getSettings, getSteps } from './lookups';

const CONTENT_COLLECTION_NAMES = ['blueprints', 'parts', 'steps', 'stepParts'] as const;

/** Bundled records come first, so that editing a user blueprint never shifts their pages. */
function mergeContent(stored: BlueprintContent, catalog: BlueprintContent): BlueprintContent {
  const blueprintIds = new Set(catalog.blueprints.map((blueprint) => blueprint.id));
  const replacedSteps = stored.steps.filter((step) => blueprintIds.has(step.blueprintId));
  // The catalog's own step ids cover step parts whose stored step was lost to corruption.
  const stepIds = new Set([...replacedSteps, ...catalog.steps].map((step) => step.id));
  return {
    blueprints: catalog.blueprints.concat(
      stored.blueprints.filter((blueprint) => !blueprintIds.has(blueprint.id)),
    ),
    parts: catalog.parts.concat(stored.parts.filter((part) => !blueprintIds.has(part.blueprintId))),
    steps: catalog.steps.concat(stored.steps.filter((step) => !stepIds.has(step.id))),
    stepParts: catalog.stepParts.concat(
      stored.stepParts.filter((stepPart) => !stepIds.has(stepPart.stepId)),
    ),
  };
}

function clampCurrentStep(session: BuildSession, content: BlueprintContent): BuildSession {
  const stepCount = getSteps(content, session.blueprintId).length;
  const isOutOfRange = stepCount > 0 && session.currentStep > stepCount;
  return isOutOfRange ? { ...session, currentStep: stepCount } : session;
}

/** `contentVersion` is a content hash, so any difference is an update. So is a missing record. */
export function isCatalogCurrent(data: WorkshopData, catalog: BundledCatalog): boolean {
  if (getSettings(data).contentVersion !== catalog.contentVersion) {
    return false;
  }
  // Bundled records come first, so the last one is at its index only if none is missing.
  return CONTENT_COLLECTION_NAMES.every((name) => {
    const lastIndex = catalog[name].length - 1;
    return JSON.stringify(data[name][lastIndex]) === JSON.stringify(catalog[name][lastIndex]);
  });
}

/** Replaces each blueprint of `catalog` by id. A stored blueprint that `catalog` lacks is kept. */
export function applyCatalogUpdate(data: WorkshopData, catalog: BundledCatalog): WorkshopChanges {
  const content = mergeContent(data, catalog);
  return {
    ...content,
    sessions: data.sessions.map((session) => clampCurrentStep(session, content)),
    settings: [{ ...getSettings(data), contentVersion: catalog.contentVersion }],
  };
}
