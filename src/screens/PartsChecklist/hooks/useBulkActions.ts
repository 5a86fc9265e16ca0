import { useEffect, useRef } from 'react';

import { showUndoToast } from '@/components/shared/toasts';
import { useConfirm } from '@/hooks/useConfirm';
import { useDispatch } from '@/hooks/useWorkshop';
import { markAllParts, resetChecklist, uncheckParts } from '@/services/checklist/partChecks';
import { getUncheckedParts } from '@/services/checklist/readyChecks';
import { formatCount } from '@/utils/format';

interface BulkActionHandlers {
  markAll: () => Promise<void>;
  confirmReset: () => Promise<void>;
}

export function useBulkActions(blueprintId: string): BulkActionHandlers {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const dismissUndoRef = useRef<() => void>(undefined);

  useEffect(() => () => dismissUndoRef.current?.(), []);

  async function markAll(): Promise<void> {
    let partIds: string[] = [];
    // Read inside the queue, so that Undo leaves alone a check that was still being saved.
    const isSaved = await dispatch(
      (data, input, context) => {
        partIds = getUncheckedParts(data, blueprintId).map((part) => part.id);
        return markAllParts(data, input, context);
      },
      { blueprintId },
    );
    if (isSaved && partIds.length > 0) {
      dismissUndoRef.current?.();
      dismissUndoRef.current = showUndoToast(
        `${formatCount(partIds.length, 'part')} marked`,
        () => void dispatch(uncheckParts, { blueprintId, partIds }),
      );
    }
  }

  async function confirmReset(): Promise<void> {
    // On a small screen the toast would cover the dialog's buttons.
    dismissUndoRef.current?.();
    const isConfirmed = await confirm({
      title: 'Reset the checklist?',
      message: 'This unchecks every part of this build. Your steps stay as they are.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(resetChecklist, { blueprintId });
    }
  }

  return { markAll, confirmReset };
}
