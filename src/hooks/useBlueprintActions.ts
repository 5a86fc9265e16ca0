import { deleteBlueprint } from '@/services/editor/deleteBlueprint';
import { deleteDraft, findStoredDraft } from '@/services/editor/draftStorage';
import { duplicateBlueprint } from '@/services/editor/duplicateBlueprint';
import {
  filterUnusedImageUris,
  listDraftImageUris,
  listStepImageUris,
} from '@/services/editor/images';
import { saveBlueprint } from '@/services/editor/saveBlueprint';
import { getSteps } from '@/services/lookups';
import type { BlueprintDraft } from '@/types/draft';
import type { Rule } from '@/types/workshop';

import { useDependencies } from './useDependencies';
import { useDispatch, useWorkshopStore } from './useWorkshop';

/** None asks for confirmation. After a failed write, each resolves to a falsy value. */
interface BlueprintActions {
  saveBlueprint: (draft: BlueprintDraft) => Promise<boolean>;
  discardDraft: (draft: BlueprintDraft) => Promise<boolean>;
  deleteBlueprint: (blueprintId: string) => Promise<boolean>;
  /** Resolves to the id of the copy. */
  duplicateBlueprint: (blueprintId: string) => Promise<string | undefined>;
}

export function useBlueprintActions(): BlueprintActions {
  const store = useWorkshopStore();
  const dispatch = useDispatch();
  const { imageStore, generateId } = useDependencies();

  /** Once the write has succeeded, deletes the blueprint's and draft's images that it left unused. */
  async function dispatchWithImageCleanup<Input extends { blueprintId: string }>(
    rule: Rule<Input>,
    input: Input,
    draft: BlueprintDraft | undefined,
  ): Promise<boolean> {
    const imageUris = [
      ...listStepImageUris(getSteps(store.getState().data, input.blueprintId)),
      ...(draft ? listDraftImageUris(draft) : []),
    ];
    const isSaved = await dispatch(rule, input);
    if (isSaved) {
      const unusedImageUris = filterUnusedImageUris(store.getState().data, imageUris);
      // A file that cannot be deleted only takes up space, so it doesn't fail the action.
      void Promise.allSettled(unusedImageUris.map((imageUri) => imageStore.deleteImage(imageUri)));
    }
    return isSaved;
  }

  return {
    saveBlueprint: (draft) => dispatchWithImageCleanup(saveBlueprint, draft, draft),
    discardDraft: (draft) => dispatchWithImageCleanup(deleteDraft, draft, draft),
    deleteBlueprint(blueprintId) {
      const draft = findStoredDraft(store.getState().data, blueprintId);
      return dispatchWithImageCleanup(deleteBlueprint, { blueprintId }, draft);
    },
    async duplicateBlueprint(blueprintId) {
      const copyId = generateId();
      const isSaved = await dispatch(duplicateBlueprint, { blueprintId, copyId });
      return isSaved ? copyId : undefined;
    },
  };
}
