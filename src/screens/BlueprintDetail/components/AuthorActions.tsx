import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { TextButton } from '@/components/shared/TextButton';
import { showToast } from '@/components/shared/toasts';
import { useBlueprintActions } from '@/hooks/useBlueprintActions';
import { useConfirm } from '@/hooks/useConfirm';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function AuthorActions({ blueprintId }: { blueprintId: string }): ReactElement {
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const { deleteBlueprint, duplicateBlueprint } = useBlueprintActions();
  const [isDuplicating, setIsDuplicating] = useState(false);

  async function openDuplicate(): Promise<void> {
    setIsDuplicating(true);
    const copyId = await duplicateBlueprint(blueprintId);
    setIsDuplicating(false);
    // If the screen was closed during the write, `replace` would act on the screen below it.
    if (copyId !== undefined && navigation.isFocused()) {
      navigation.replace('BlueprintDetail', { blueprintId: copyId });
      showToast('Blueprint duplicated');
    }
  }

  /** `ScreenStoreProvider` closes the screen once its blueprint is deleted. */
  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this blueprint?',
      message:
        "Its parts, steps, photos, note and progress will be deleted. Finished builds stay in History. This can't be undone.",
      confirmLabel: 'Delete blueprint',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteBlueprint(blueprintId))) {
      showToast('Blueprint deleted');
    }
  }

  return (
    <Card style={styles.card}>
      <TextButton
        label="Edit"
        icon={Pencil}
        onPress={() => navigation.navigate('BlueprintEditor', { blueprintId })}
      />
      <TextButton label="Duplicate" icon={Copy} disabled={isDuplicating} onPress={openDuplicate} />
      <TextButton label="Delete" icon={Trash} color="danger" onPress={confirmDelete} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', padding: 2 },
});
