import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/shared/FieldLabel';
import { useTheme } from '@/hooks/useTheme';
import { getColorName } from '@/services/colorNames';
import { LIBRARY_COLORS } from '@/services/partLibrary';

import { useColorHex } from '../../hooks/useColorHex';
import type { PartFormMethods } from '../../hooks/usePartForm';
import { FormTextField } from '../fields/FormTextField';
import { ColorGroup } from './ColorGroup';
import { ColorOption } from './ColorOption';

export function ColorField({ form }: { form: PartFormMethods }): ReactElement {
  const { colors } = useTheme();
  const colorHex = useColorHex(form);
  const [isHexRequested, setIsHexRequested] = useState(false);
  const libraryIndex = LIBRARY_COLORS.findIndex(({ hex }) => hex === colorHex);
  const showsHexField = isHexRequested || libraryIndex === -1;
  const selectedIndex = showsHexField ? LIBRARY_COLORS.length : libraryIndex;

  const selectColor = useCallback(
    (hex: string) => {
      setIsHexRequested(false);
      form.setValue('colorHex', hex);
      form.clearErrors(['colorHex', 'root']);
    },
    [form],
  );

  return (
    <View style={styles.field}>
      <FieldLabel
        label="Color"
        hint={colorHex ? `${getColorName(colorHex)} · ${colorHex}` : undefined}
      />
      <ColorGroup selectedIndex={selectedIndex}>
        {LIBRARY_COLORS.map(({ name, hex, isTransparent }, index) => (
          <ColorOption
            key={hex}
            label={name}
            hex={hex}
            isTransparent={isTransparent}
            icon={index === selectedIndex ? Check : undefined}
            isSelected={index === selectedIndex}
            onSelect={selectColor}
          />
        ))}
        <ColorOption
          label="Other color"
          hex={showsHexField && colorHex ? colorHex : colors.inset}
          icon={Pipette}
          isSelected={showsHexField}
          onSelect={() => setIsHexRequested(true)}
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

const styles = StyleSheet.create({
  field: { gap: 6 },
});
