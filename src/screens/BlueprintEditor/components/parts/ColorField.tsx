import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/shared/FieldLabel';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { findLibraryColor, getColorName, LIBRARY_COLORS } from '@/services/partLibrary';
import { spacing } from '@/theme/theme';

import type { PartFormMethods } from '../../hooks/usePartForm';
import { FormTextField } from '../fields/FormTextField';
import { ColorOption } from './ColorOption';

interface ColorFieldProps {
  form: PartFormMethods;
  /** Undefined while the typed color is invalid. */
  colorHex: string | undefined;
}

export function ColorField({ form, colorHex }: ColorFieldProps): ReactElement {
  const [isHexRequested, setIsHexRequested] = useState(false);
  const showsHexField = isHexRequested || !findLibraryColor(colorHex ?? '');

  function selectColor(hex: string): void {
    setIsHexRequested(false);
    form.setValue('colorHex', hex, { shouldValidate: true });
  }

  return (
    <View style={styles.field}>
      <FieldLabel
        label="Color"
        hint={colorHex ? `${getColorName(colorHex)} · ${colorHex}` : undefined}
      />
      <ColorGroup>
        {LIBRARY_COLORS.map(({ name, hex, isTransparent }) => {
          const isSelected = !showsHexField && hex === colorHex;
          return (
            <ColorOption
              key={hex}
              label={name}
              hex={hex}
              isTransparent={isTransparent}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => selectColor(hex)}
            />
          );
        })}
        <ColorOption
          label="Other color"
          hex={showsHexField ? colorHex : undefined}
          icon={Pipette}
          isSelected={showsHexField}
          onPress={() => setIsHexRequested(true)}
        />
      </ColorGroup>
      {showsHexField ? (
        <FormTextField
          control={form.control}
          name="colorHex"
          label="Hex color"
          placeholder="#FF8800"
          autoFocus={isHexRequested}
          onFocus={() => setIsHexRequested(true)}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="done"
        />
      ) : null}
    </View>
  );
}

/** A grid, or one scrolling row on a screen where the grid would push the quantity out of view. */
function ColorGroup({ children }: { children: ReactNode }): ReactElement {
  const { isShort } = useScreenLayout();
  return isShort ? (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Color"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  ) : (
    <View role="radiogroup" aria-label="Color" style={styles.grid}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: 3, paddingHorizontal: spacing.md },
});
