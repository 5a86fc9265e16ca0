import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '@/components/shared/toasts';
import { useDependencies } from '@/hooks/useDependencies';
import { findDraftStep, setStepImage } from '@/services/editor/stepEdits';
import type { PhotoPickResult, PickedPhoto } from '@/types/photos';

import { updateDraft, type EditorStore, type PhotoErrorCause } from '../editorStore';
import type { FlushDraft } from './useDraftAutosave';

export const PHOTO_ERROR_MESSAGES: Record<PhotoErrorCause, string> = {
  denied: 'Allow photo access in Settings to add images',
  failed: "Couldn't add this photo. Try another one, or free up some space.",
};

export type PickStepPhoto = (stepId: string) => Promise<void>;

export function useStepPhotos(editor: EditorStore, flushDraft: FlushDraft): PickStepPhoto {
  const { photoPicker, imageStore } = useDependencies();

  function setPendingStepId(pendingPhotoStepId: string | undefined): void {
    updateDraft(editor, (draft) => ({ ...draft, pendingPhotoStepId }));
  }

  function showPhotoError(stepId: string, cause: PhotoErrorCause): void {
    if (editor.getState().editedStepId === stepId) {
      editor.setState({ photoError: { stepId, cause } });
    } else {
      showErrorToast(PHOTO_ERROR_MESSAGES[cause]);
    }
  }

  async function attachPhoto(stepId: string, photo: PickedPhoto): Promise<void> {
    const imageUri = await imageStore.saveImage(photo);
    // The step or the whole draft can be removed while the photo is being copied.
    const { draft, isClosing } = editor.getState();
    if (isClosing || !findDraftStep(draft, stepId)) {
      await imageStore.deleteImage(imageUri);
    } else {
      editor.setState({ draft: setStepImage(draft, stepId, imageUri) });
    }
  }

  async function receivePhoto(
    stepId: string,
    pendingResult: Promise<PhotoPickResult>,
  ): Promise<void> {
    try {
      const result = await pendingResult;
      if (result.status === 'picked') {
        await attachPhoto(stepId, result.photo);
      } else if (result.status === 'denied') {
        showPhotoError(stepId, 'denied');
      }
    } catch {
      showPhotoError(stepId, 'failed');
    }
    setPendingStepId(undefined);
    // Autosave has ended if the user kept the draft and left meanwhile.
    await flushDraft();
  }

  async function getInterruptedResult(): Promise<PhotoPickResult> {
    const photo = await photoPicker.getPendingPhoto();
    return photo ? { status: 'picked', photo } : { status: 'canceled' };
  }

  const receiveInterruptedPhoto = useEffectEvent(() => {
    const { pendingPhotoStepId } = editor.getState().draft;
    if (pendingPhotoStepId) {
      void receivePhoto(pendingPhotoStepId, getInterruptedResult());
    }
  });
  useEffect(() => receiveInterruptedPhoto(), []);

  return async (stepId) => {
    editor.setState({ photoError: undefined });
    setPendingStepId(stepId);
    // Android may destroy the app while the picker is open, so the draft is stored first.
    if (await flushDraft()) {
      await receivePhoto(stepId, photoPicker.pickPhoto());
    } else {
      setPendingStepId(undefined);
    }
  };
}
