import ListChecks from 'lucide-react-native/icons/list-checks';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, useState, type ReactElement } from 'react';

import { NoteSheet } from '@/components/blueprint/NoteSheet';
import { IconButton } from '@/components/shared/IconButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';

interface HeaderActionsProps {
  blueprintId: string;
  onActivity: () => void;
}

export const HeaderActions = memo(function HeaderActions({
  blueprintId,
  onActivity,
}: HeaderActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  function openChecklist(): void {
    onActivity();
    navigation.navigate('PartsChecklist', { blueprintId });
  }

  function changeNoteVisibility(isOpen: boolean): void {
    onActivity();
    setIsNoteOpen(isOpen);
  }

  return (
    <>
      <IconButton label="Parts Checklist" icon={ListChecks} onPress={openChecklist} />
      <IconButton label="Notes" icon={StickyNote} onPress={() => changeNoteVisibility(true)} />
      <NoteSheet
        blueprintId={blueprintId}
        isOpen={isNoteOpen}
        onClose={() => changeNoteVisibility(false)}
      />
    </>
  );
});
