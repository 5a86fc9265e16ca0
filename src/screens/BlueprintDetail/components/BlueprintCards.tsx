import { useState, type ReactElement } from 'react';

import { NoteSheet } from '@/components/blueprint/NoteSheet';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findNote, findOpenSession } from '@/services/lookups';
import type { Blueprint } from '@/types/records';

import { AuthorActions } from './AuthorActions';
import { BenchNoteCard } from './BenchNoteCard';
import { FactsCard } from './FactsCard';

/** Doesn't subscribe to the note's text, so that a keystroke doesn't render the sheet again. */
export function BlueprintCards({ blueprint }: { blueprint: Blueprint }): ReactElement {
  const { id, source } = blueprint;
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const hasNoteCard = useWorkshop((data) =>
    Boolean(findNote(data, id) ?? findOpenSession(data, id)),
  );

  function openNote(): void {
    setIsNoteOpen(true);
  }

  return (
    <>
      <FactsCard blueprint={blueprint} onAddNote={hasNoteCard ? undefined : openNote} />
      {source === 'user' ? <AuthorActions blueprintId={id} /> : null}
      {hasNoteCard ? <BenchNoteCard blueprintId={id} onEdit={openNote} /> : null}
      <NoteSheet blueprintId={id} isOpen={isNoteOpen} onClose={() => setIsNoteOpen(false)} />
    </>
  );
}
