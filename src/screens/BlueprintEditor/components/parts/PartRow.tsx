import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { countUnassignedPieces, describePartRemoval } from '@/services/editor/assignments';
import { formatPartName, removePart } from '@/services/editor/partEdits';
import type { Part } from '@/types/records';
import { formatCount, formatNumber } from '@/utils/format';
import { preventDimensionBreaks } from '@/utils/text';

import { updateDraft, type EditorProps } from '../../editorStore';
import { EditorRow } from '../EditorRow';
import { PartSummary } from '../PartSummary';

interface PartRowProps extends EditorProps {
  part: Part;
}

export const PartRow = memo(function PartRow({ editor, part }: PartRowProps): ReactElement {
  const confirm = useConfirm();
  const { hasLargeText } = useScreenLayout();
  const hasSteps = useStore(editor, ({ draft }) => draft.steps.length > 0);
  const unassignedCount = useStore(editor, ({ draft }) => countUnassignedPieces(draft, part));
  const partName = formatPartName(part);
  const totalHint =
    hasSteps && unassignedCount !== 0
      ? `${formatNumber(part.quantity - unassignedCount)} in steps`
      : undefined;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${preventDimensionBreaks(partName)}?`,
      message: describePartRemoval(editor.getState().draft, part.id),
      confirmLabel: 'Remove part',
      isDestructive: true,
    });
    if (isConfirmed) {
      updateDraft(editor, (draft) => removePart(draft, part.id));
    }
  }

  const quantity = (
    <View style={!hasLargeText && styles.trailingQuantity}>
      <AppText variant="subheading">{`×${part.quantity}`}</AppText>
      {totalHint ? (
        <AppText variant="caption" color={unassignedCount < 0 ? 'danger' : 'textSecondary'}>
          {totalHint}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <EditorRow
      label={[`Edit ${partName}`, formatCount(part.quantity, 'piece'), totalHint]
        .filter(Boolean)
        .join(', ')}
      onPress={() => editor.setState({ editedPartId: part.id })}
      action={
        <IconButton
          label={`Remove ${partName}`}
          icon={Trash2}
          variant="plain"
          color="textSecondary"
          onPress={confirmRemoval}
        />
      }
    >
      <PartSummary part={part} showsCode>
        {hasLargeText ? quantity : null}
      </PartSummary>
      {hasLargeText ? null : quantity}
    </EditorRow>
  );
});

const styles = StyleSheet.create({
  trailingQuantity: { alignItems: 'flex-end' },
});
