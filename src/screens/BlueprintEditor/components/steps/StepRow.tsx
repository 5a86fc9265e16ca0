import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { StepPhoto } from '@/components/blueprint/StepPhoto';
import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { countStepPieces } from '@/services/editor/assignments';
import { getStepError } from '@/services/editor/listErrors';
import { findDraftStep, findStepRowIndex } from '@/services/editor/stepEdits';
import { radii, spacing, type Theme } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import { formatCount } from '@/utils/format';

import type { StepProps } from '../../editorStore';
import { useAssignedParts } from '../../hooks/useAssignedParts';
import { EditorRow } from '../EditorRow';

const MAX_PICTURE_COUNT = 4;
const PICTURE_SIZE_POINTS = 26;

export const StepRow = memo(function StepRow({ editor, stepId }: StepProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const { hasLargeText } = useScreenLayout();
  const step = useStore(editor, ({ draft }) => findDraftStep(draft, stepId));
  // FlashList doesn't render an item again when only its index changes.
  const rowIndex = useStore(editor, ({ draft }) => findStepRowIndex(draft, stepId));
  const showsError = useStore(
    editor,
    (state) => state.showsListErrors && state.editedStepId !== stepId,
  );
  const pieceCount = useStore(editor, ({ draft }) => countStepPieces(draft, stepId));
  const parts = useAssignedParts(editor, stepId);
  if (!step) {
    return null;
  }

  const stepIndex = rowIndex + 1;
  const singleLineText = step.text.trim().replace(/\s+/g, ' ');
  const hasText = singleLineText !== '';
  const text = hasText ? singleLineText : 'No instruction yet';
  const piecesText = pieceCount > 0 ? formatCount(pieceCount, 'piece') : 'No parts';
  const photo = step.imageUri ? (
    <StepPhoto imageUri={step.imageUri} contentFit="cover" style={styles.photo} />
  ) : null;

  return (
    <EditorRow
      label={`Edit step ${stepIndex}, ${piecesText}${step.imageUri ? ', photo' : ''}: ${text}`}
      onPress={() => editor.setState({ editedStepId: stepId })}
      error={showsError ? getStepError(step, rowIndex) : undefined}
      action={
        <IconButton
          label={`Actions for step ${stepIndex}`}
          icon={EllipsisVertical}
          variant="plain"
          color="textSecondary"
          onPress={() => editor.setState({ actionsStepId: stepId })}
        />
      }
    >
      <View style={styles.indexBadge}>
        <AppText
          variant="subheading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.index}
        >
          {stepIndex}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText color={hasText ? 'text' : 'textSecondary'} numberOfLines={2}>
          {text}
        </AppText>
        <View style={styles.parts}>
          {parts.slice(0, MAX_PICTURE_COUNT).map(({ id, code, colorHex }) => (
            <PartThumbnail key={id} code={code} colorHex={colorHex} size={PICTURE_SIZE_POINTS} />
          ))}
          <AppText variant="caption" color="textSecondary">
            {piecesText}
          </AppText>
        </View>
        {hasLargeText ? photo : null}
      </View>
      {hasLargeText ? null : photo}
    </EditorRow>
  );
});

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    indexBadge: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 36,
      minHeight: 36,
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      backgroundColor: tones.blue.background,
    },
    index: { color: tones.blue.foreground },
    text: { flex: 1, gap: spacing.xs },
    parts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
    photo: { width: 52, height: 52, borderRadius: radii.small },
  });
