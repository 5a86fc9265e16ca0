import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { OptionRow } from '@/components/shared/OptionRow';
import { showToast } from '@/components/shared/toasts';
import { useBlueprintActions } from '@/hooks/useBlueprintActions';
import { useConfirm } from '@/hooks/useConfirm';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function AuthorActions({ blueprintId }: { blueprintId: string }): ReactElement {
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const { deleteBlueprint, duplicateBlueprint } = useBlueprintActions();

  async function openDuplicate(): Promise<void> {
    const copyId = await duplicateBlueprint(blueprintId);
    if (copyId !== undefined) {
      navigation.replace('BlueprintDetail', { blueprintId: copyId });
      showToast('Blueprint duplicated');
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this blueprint?',
      message:
        "Its parts, steps, photos, note and progress will be deleted. Finished builds stay in History. This can't be undone.",
      confirmLabel: 'Delete blueprint',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteBlueprint(blueprintId))) {
      navigation.goBack();
      showToast('Blueprint deleted');
    }
  }

  return (
    <>
      <OptionRow
        label="Edit"
        icon={Pencil}
        onPress={() => navigation.navigate('BlueprintEditor', { blueprintId })}
      />
      <OptionRow label="Duplicate" icon={Copy} onPress={openDuplicate} />
      <OptionRow label="Delete" icon={Trash} isDestructive onPress={confirmDelete} />
    </>
  );
}
