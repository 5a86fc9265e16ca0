import type { BlueprintDraft, DraftStep } from '@/types/draft';
import type { WorkshopData } from '@/types/workshop';

export function listStepImageUris(steps: readonly DraftStep[]): string[] {
  return steps.map((step) => step.imageUri).filter((imageUri) => imageUri !== undefined);
}

/** Every image that `draft` uses or has used. */
export function listDraftImageUris({ steps, removedImageUris = [] }: BlueprintDraft): string[] {
  return listStepImageUris(steps).concat(removedImageUris);
}

/** Duplicates share files, so this looks at the steps and drafts of every blueprint. */
export function filterUnusedImageUris(data: WorkshopData, imageUris: readonly string[]): string[] {
  if (imageUris.length === 0) {
    return [];
  }
  const usedImageUris = new Set(listStepImageUris([...data.steps, ...data.draftSteps]));
  return [...new Set(imageUris)].filter((imageUri) => !usedImageUris.has(imageUri));
}
