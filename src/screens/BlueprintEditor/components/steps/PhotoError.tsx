import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/shared/FieldError';
import { TextButton } from '@/components/shared/TextButton';
import { useDependencies } from '@/hooks/useDependencies';

import type { PhotoErrorCause } from '../../editorStore';
import { PHOTO_ERROR_MESSAGES } from '../../hooks/useStepPhotos';

export function PhotoError({ cause }: { cause: PhotoErrorCause }): ReactElement {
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

const styles = StyleSheet.create({
  settingsLink: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
