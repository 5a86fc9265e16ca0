import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { spacing } from '@/theme/theme';
import { MAX_TITLE_LENGTH } from '@/types/records';

import type { DetailsFieldProps } from '../../hooks/useDetailsForm';
import { FormTextField } from '../fields/FormTextField';
import { CategoryField } from './CategoryField';
import { DifficultyField } from './DifficultyField';
import { DraftOffer, type DraftOfferProps } from './DraftOffer';
import { MinutesField } from './MinutesField';
import { RestoredDraftNotice } from './RestoredDraftNotice';

interface DetailsSegmentProps extends DraftOfferProps, DetailsFieldProps {
  onDiscardDraft: () => void;
}

export function DetailsSegment({
  editor,
  control,
  onKeepDraft,
  onDiscardDraft,
}: DetailsSegmentProps): ReactElement {
  const isDraftRestored = useStore(editor, (state) => state.isDraftRestored);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const scrollRequest = useStore(editor, (state) => state.scrollRequest);

  // Both fields that can have an error are at the top.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRequest]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // Leaves room for the focused field's error.
      bottomOffset={spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.fields}>
        {isDraftRestored ? (
          <RestoredDraftNotice editor={editor} onDiscard={onDiscardDraft} />
        ) : (
          <DraftOffer editor={editor} onKeepDraft={onKeepDraft} />
        )}
        <Card style={styles.card}>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            hint="Required"
            placeholder="Model name"
            maxCodePointCount={MAX_TITLE_LENGTH}
            autoCapitalize="words"
            enterKeyHint="done"
          />
          <MinutesField control={control} />
        </Card>
        <Card style={styles.card}>
          <CategoryField control={control} />
          <DifficultyField control={control} />
        </Card>
      </View>
      {/* It scrolls with the fields, so a short screen doesn't offer it before the last one. */}
      <BottomBar>
        <Button
          label="Next: Parts"
          variant="secondary"
          trailingIcon={ArrowRight}
          onPress={() => editor.setState({ segment: 'parts' })}
        />
      </BottomBar>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  fields: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { gap: spacing.lg },
});
