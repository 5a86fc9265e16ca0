import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';

import { NoteSheet } from '@/components/blueprint/NoteSheet';
import { TextButton } from '@/components/shared/TextButton';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findNote, findOpenSession } from '@/services/lookups';

import { BenchNoteCard } from './BenchNoteCard';

/** The card while there is a note or an open session, and otherwise "Add note". */
export function BenchNote({ blueprintId }: { blueprintId: string }): ReactElement {
  const noteText = useWorkshop((data) => findNote(data, blueprintId)?.text);
  const currentStep = useWorkshop((data) => findOpenSession(data, blueprintId)?.currentStep);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  return (
    <>
      {noteText === undefined && currentStep === undefined ? (
        <TextButton label="Add note" icon={StickyNote} onPress={openSheet} />
      ) : (
        <BenchNoteCard noteText={noteText} currentStep={currentStep} onEdit={openSheet} />
      )}
      <NoteSheet
        blueprintId={blueprintId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
