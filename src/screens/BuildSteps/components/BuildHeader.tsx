import ListChecks from 'lucide-react-native/icons/list-checks';
import Pause from 'lucide-react-native/icons/pause';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';

import { NoteSheet } from '@/components/blueprint/NoteSheet';
import { IconButton } from '@/components/shared/IconButton';
import { StepHeader } from '@/components/step/StepHeader';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Instructions } from '@/services/stepViewer/instructions';

interface BuildHeaderProps {
  instructions: Instructions;
  stepIndex: number;
  onActivity: () => void;
}

export function BuildHeader({
  instructions,
  stepIndex,
  onActivity,
}: BuildHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const blueprintId = instructions.blueprint.id;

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
      <StepHeader
        instructions={instructions}
        stepIndex={stepIndex}
        leading={
          <IconButton
            label="Pause"
            icon={Pause}
            // Not `goBack`: the resume banner opens this screen with no Detail below it.
            onPress={() => navigation.popTo('BlueprintDetail', { blueprintId })}
          />
        }
        trailing={
          <>
            <IconButton label="Parts Checklist" icon={ListChecks} onPress={openChecklist} />
            <IconButton
              label="Notes"
              icon={StickyNote}
              onPress={() => changeNoteVisibility(true)}
            />
          </>
        }
      />
      <NoteSheet
        blueprintId={blueprintId}
        isOpen={isNoteOpen}
        onClose={() => changeNoteVisibility(false)}
      />
    </>
  );
}
