import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/shared/Screen';
import { useDependencies } from '@/hooks/useDependencies';
import { useWorkshopStore } from '@/hooks/useWorkshop';
import type { RootScreenProps } from '@/types/navigation';

import { EditorContent } from './components/EditorContent';
import { createEditorStore } from './editorStore';
import { useDetailsForm } from './hooks/useDetailsForm';

interface BlueprintEditorProps {
  blueprintId: string | undefined;
  onReset: () => void;
}

/** `blueprintId` is that of a user blueprint or of a stored draft. */
export function BlueprintEditorScreen({ route }: RootScreenProps<'BlueprintEditor'>): ReactElement {
  const { blueprintId } = route.params;
  const [resetCount, setResetCount] = useState(0);
  return (
    <Screen>
      <BlueprintEditor
        key={`${blueprintId}-${resetCount}`}
        blueprintId={blueprintId}
        onReset={() => setResetCount(resetCount + 1)}
      />
    </Screen>
  );
}

function BlueprintEditor({ blueprintId, onReset }: BlueprintEditorProps): ReactElement {
  const { generateId } = useDependencies();
  const workshopStore = useWorkshopStore();
  const [editor] = useState(() =>
    createEditorStore(workshopStore.getState().data, blueprintId ?? generateId()),
  );
  const detailsForm = useDetailsForm(editor);
  return <EditorContent editor={editor} detailsForm={detailsForm} onReset={onReset} />;
}
