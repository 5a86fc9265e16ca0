import type { ListRenderItemInfo } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { NO_STEPS_MESSAGE } from '@/services/editor/listErrors';

import type { EditorProps } from '../../editorStore';
import { EditorList } from '../EditorList';
import { EmptyList } from '../EmptyList';
import { StepRow } from './StepRow';
import { TotalsHint } from './TotalsHint';

interface StepsSegmentProps extends EditorProps {
  onAddStep: (rowIndex: number) => void;
}

export function StepsSegment({ editor, onAddStep }: StepsSegmentProps): ReactElement {
  // Each row reads its own step, so that a keystroke doesn't render the list.
  const stepIds = useStore(
    editor,
    useShallow(({ draft }) => draft.steps.map((step) => step.id)),
  );
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<string>) => <StepRow editor={editor} stepId={item} />,
    [editor],
  );

  function appendStep(): void {
    // The second tap of a double tap can arrive before the sheet covers the button.
    if (editor.getState().editedStepId === undefined) {
      onAddStep(stepIds.length);
    }
  }

  return (
    <>
      {stepIds.length === 0 ? (
        <EmptyList
          editor={editor}
          title="No steps yet"
          message="Say what to do, one step at a time. Each can have its parts and a photo."
          error={NO_STEPS_MESSAGE}
        />
      ) : (
        <EditorList
          editor={editor}
          rows={stepIds}
          getRowId={(stepId) => stepId}
          renderRow={renderRow}
          header={<TotalsHint editor={editor} />}
        />
      )}
      <BottomBar>
        <Button label="Add step" icon={Plus} onPress={appendStep} />
      </BottomBar>
    </>
  );
}
