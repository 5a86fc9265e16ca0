import ImagePlus from 'lucide-react-native/icons/image-plus';
import Settings from 'lucide-react-native/icons/settings';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { StepPhoto } from '@/components/blueprint/StepPhoto';
import { Chip } from '@/components/shared/Chip';
import { FieldError } from '@/components/shared/FieldError';
import { IconButton } from '@/components/shared/IconButton';
import { TextButton } from '@/components/shared/TextButton';
import { useDependencies } from '@/hooks/useDependencies';
import { useStyles } from '@/hooks/useStyles';
import { findDraftStep, setStepImage } from '@/services/editor/stepEdits';
import { radii, spacing, type Theme } from '@/theme/theme';
import { formatCount } from '@/utils/format';

import { updateDraft, type PhotoErrorCause, type StepProps } from '../../editorStore';
import { useAssignedParts } from '../../hooks/useAssignedParts';
import { PHOTO_ERROR_MESSAGES } from '../../hooks/useStepPhotos';
import { StepPartRow } from './StepPartRow';

/** These rows aren't virtualized. The part picker lists any number. */
const MAX_PART_ROW_COUNT = 20;

interface StepAttachmentsProps extends StepProps {
  onPickPhoto: () => void;
}

/** A step's parts and photo. Their buttons come first, so that they stay above the keyboard. */
export function StepAttachments({
  editor,
  stepId,
  onPickPhoto,
}: StepAttachmentsProps): ReactElement {
  const styles = useStyles(createStyles);
  const parts = useAssignedParts(editor, stepId);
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
            onPickPhoto();
          }}
          style={styles.button}
        />
      </View>
      {photoError?.stepId === stepId ? <PhotoError cause={photoError.cause} /> : null}
      {parts.slice(0, MAX_PART_ROW_COUNT).map((part) => (
        <StepPartRow key={part.id} editor={editor} stepId={stepId} part={part} />
      ))}
      {parts.length > MAX_PART_ROW_COUNT ? (
        <TextButton
          label={`Show all ${formatCount(parts.length, 'part')}`}
          onPress={openPartPicker}
        />
      ) : null}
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
}

function PhotoError({ cause }: { cause: PhotoErrorCause }): ReactElement {
  const styles = useStyles(createStyles);
  const { openSystemSettings } = useDependencies();
  return (
    <View>
      <FieldError message={PHOTO_ERROR_MESSAGES[cause]} />
      {cause === 'denied' ? (
        <TextButton
          role="link"
          label="Open Settings"
          icon={Settings}
          onPress={() => openSystemSettings()}
          style={styles.settingsLink}
        />
      ) : null}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minWidth: '45%', gap: 6, borderRadius: radii.inset },
    photo: { height: 180, borderRadius: radii.inset, backgroundColor: colors.inset },
    removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    settingsLink: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  });
