import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { SegmentedControl, type Segment } from '@/components/shared/SegmentedControl';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import { formatNumber } from '@/utils/format';

import type { EditorProps, EditorSegment } from '../editorStore';

interface EditorHeaderProps extends EditorProps {
  onSave: () => void;
}

export function EditorHeader({ editor, onSave }: EditorHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const { hasLargeText } = useScreenLayout();
  const isNewBlueprint = useStore(editor, (state) => state.isNewBlueprint);
  const selectedSegment = useStore(editor, (state) => state.segment);
  const partCount = useStore(editor, ({ draft }) => draft.parts.length);
  const stepCount = useStore(editor, ({ draft }) => draft.steps.length);
  const isPhotoPending = useStore(editor, ({ draft }) => draft.pendingPhotoStepId !== undefined);
  const segments: Segment<EditorSegment>[] = [
    { value: 'details', label: 'Details' },
    createListSegment('parts', 'Parts', partCount),
    createListSegment('steps', 'Steps', stepCount),
  ];

  /** With large text, visible counts would wrap the segments onto a second row. */
  function createListSegment(
    value: EditorSegment,
    name: string,
    count: number,
  ): Segment<EditorSegment> {
    const label = `${name} · ${formatNumber(count)}`;
    return { value, label, text: hasLargeText ? name : label };
  }

  return (
    <>
      <ScreenHeader
        title={isNewBlueprint ? 'New blueprint' : 'Edit blueprint'}
        leading={<IconButton label="Close editor" icon={X} onPress={() => navigation.goBack()} />}
        trailing={
          <Button
            label="Save"
            size="small"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            disabled={isPhotoPending}
            onPress={() => onSave()}
          />
        }
      />
      <View style={styles.segments}>
        <SegmentedControl
          label="Blueprint sections"
          segments={segments}
          selectedValue={selectedSegment}
          onSelect={(segment) => editor.setState({ segment })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
