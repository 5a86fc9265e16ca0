import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bot from 'lucide-react-native/icons/bot';
import Car from 'lucide-react-native/icons/car';
import Castle from 'lucide-react-native/icons/castle';
import Crown from 'lucide-react-native/icons/crown';
import Hammer from 'lucide-react-native/icons/hammer';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { CATEGORY_TONES, DIFFICULTY_TONES, spacing } from '@/theme/theme';
import { CATEGORIES, DIFFICULTIES, MAX_TITLE_LENGTH } from '@/types/records';
import { CATEGORY_LABELS, DIFFICULTY_LABELS } from '@/utils/labels';

import type { EditorProps } from '../../editorStore';
import type { DetailsForm } from '../../hooks/useDetailsForm';
import { FormTextField } from '../fields/FormTextField';
import { DraftOffer } from './DraftOffer';
import { TilePicker } from './TilePicker';

const CATEGORY_ICONS = { vehicles: Car, architecture: Castle, robots: Bot, micro: ToyBrick };
const DIFFICULTY_ICONS = {
  beginner: Sprout,
  intermediate: Hammer,
  advanced: Mountain,
  expert: Crown,
};

interface DetailsSegmentProps extends EditorProps {
  control: DetailsForm['control'];
  onDiscardDraft: () => void;
}

export function DetailsSegment({
  editor,
  control,
  onDiscardDraft,
}: DetailsSegmentProps): ReactElement {
  const { field: category } = useController({ control, name: 'category' });
  const { field: difficulty } = useController({ control, name: 'difficulty' });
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
        <DraftOffer editor={editor} onDiscard={onDiscardDraft} />
        <Card style={styles.card}>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            hint="Required"
            placeholder="Name your model"
            maxCodePointCount={MAX_TITLE_LENGTH}
            autoCapitalize="words"
            enterKeyHint="done"
          />
          <FormTextField
            control={control}
            name="estMinutes"
            label="Estimated minutes"
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
          />
        </Card>
        <Card style={styles.card}>
          <TilePicker
            label="Category"
            values={CATEGORIES}
            labels={CATEGORY_LABELS}
            tones={CATEGORY_TONES}
            icons={CATEGORY_ICONS}
            selectedValue={category.value}
            onSelect={category.onChange}
          />
          <TilePicker
            label="Difficulty"
            values={DIFFICULTIES}
            labels={DIFFICULTY_LABELS}
            tones={DIFFICULTY_TONES}
            icons={DIFFICULTY_ICONS}
            selectedValue={difficulty.value}
            onSelect={difficulty.onChange}
          />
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
