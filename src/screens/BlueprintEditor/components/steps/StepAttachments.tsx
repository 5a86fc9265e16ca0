import ImagePlus from 'lucide-react-native/icons/image-plus';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { StepPhoto } from '@/components/blueprint/StepPhoto';
import { Chip } from '@/components/shared/Chip';
import { IconButton } from '@/components/shared/IconButton';
import { useStyles } from '@/hooks/useStyles';
import { findDraftStep, setStepImage } from '@/services/editor/stepEdits';
import { radii, spacing, type Theme } from '@/theme/theme';

import { updateDraft, type StepProps } from '../../editorStore';
import type { PickStepPhoto } from '../../hooks/useStepPhotos';
import { PhotoError } from './PhotoError';
import { StepPartList } from './StepPartList';

interface StepAttachmentsProps extends StepProps {
  onPickPhoto: PickStepPhoto;
}

/** A step's parts and photo. Their buttons come first, so that they stay above the keyboard. */
export const StepAttachments = memo(function StepAttachments({
  editor,
  stepId,
  onPickPhoto,
}: StepAttachmentsProps): ReactElement {
  const styles = useStyles(createStyles);
  const imageUri = useStore(editor, ({ draft }) => findDraftStep(draft, stepId)?.imageUri);
  const isPhotoPending = useStore(editor, ({ draft }) => draft.pendingPhotoStepId !== undefined);
  const photoError = useStore(editor, (state) => state.photoError);
  const photoLabel = imageUri ? 'Replace photo' : 'Add photo';

  function openPartPicker(): void {
    editor.setState({ partPickerStepId: stepId });
  }

  return (
    <>
      <View style={styles.buttons}>
        <Chip
          label="Choose parts"
          icon={ToyBrick}
          surface="inset"
          onPress={openPartPicker}
          style={styles.button}
        />
        <Chip
          label={isPhotoPending ? 'Adding photo…' : photoLabel}
          icon={ImagePlus}
          surface="inset"
          disabled={isPhotoPending}
          onPress={() => {
            Keyboard.dismiss();
            void onPickPhoto(stepId);
          }}
          style={styles.button}
        />
      </View>
      {photoError?.stepId === stepId ? <PhotoError cause={photoError.cause} /> : null}
      <StepPartList editor={editor} stepId={stepId} onShowAll={openPartPicker} />
      {imageUri ? (
        <View>
          <StepPhoto imageUri={imageUri} contentFit="contain" style={styles.photo} />
          <IconButton
            label="Remove photo"
            icon={Trash2}
            color="danger"
            onPress={() => updateDraft(editor, (draft) => setStepImage(draft, stepId, undefined))}
            style={styles.removeButton}
          />
        </View>
      ) : null}
    </>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minWidth: '45%', gap: 6, borderRadius: radii.inset },
    photo: { aspectRatio: 2, borderRadius: radii.inset, backgroundColor: colors.inset },
    removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  });
