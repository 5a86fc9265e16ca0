import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { OptionRow } from '@/components/shared/OptionRow';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { SheetScrollView } from '@/components/shared/overlay/SheetScrollView';
import { findStepRowIndex } from '@/services/editor/stepEdits';
import { formatStepPosition } from '@/utils/format';

import type { StepProps } from '../../editorStore';
import type { StepActions } from '../../hooks/useStepActions';
import { PositionForm } from './PositionForm';

interface StepActionsSheetProps extends StepProps {
  actions: StepActions;
}

export function StepActionsSheet({ editor, stepId, actions }: StepActionsSheetProps): ReactElement {
  const rowIndex = useStore(editor, ({ draft }) => findStepRowIndex(draft, stepId));
  const stepCount = useStore(editor, ({ draft }) => draft.steps.length);
  const [showsPositionForm, setShowsPositionForm] = useState(false);

  function closeSheet(): void {
    editor.setState({ actionsStepId: undefined });
  }

  function insertNextStep(): void {
    closeSheet();
    actions.addStep(rowIndex + 1);
  }

  return (
    <Sheet isOpen title={formatStepPosition(rowIndex + 1, stepCount)} onClose={closeSheet}>
      {showsPositionForm ? (
        <PositionForm
          stepCount={stepCount}
          onSubmit={(position) => actions.moveStep(stepId, position - 1)}
        />
      ) : (
        <SheetScrollView>
          <View>
            <OptionRow label="Insert step after" icon={ListPlus} onPress={insertNextStep} />
            <OptionRow
              label="Move up"
              icon={ArrowUp}
              disabled={rowIndex === 0}
              onPress={() => actions.moveStep(stepId, rowIndex - 1)}
            />
            <OptionRow
              label="Move down"
              icon={ArrowDown}
              disabled={rowIndex === stepCount - 1}
              onPress={() => actions.moveStep(stepId, rowIndex + 1)}
            />
            <OptionRow
              label="Move to position"
              icon={ArrowUpDown}
              disabled={stepCount === 1}
              onPress={() => setShowsPositionForm(true)}
            />
            <OptionRow
              label="Remove step"
              icon={Trash2}
              isDestructive
              onPress={() => actions.removeStep(stepId)}
            />
          </View>
        </SheetScrollView>
      )}
    </Sheet>
  );
}
