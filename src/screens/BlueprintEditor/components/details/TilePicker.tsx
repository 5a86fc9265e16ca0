import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/shared/AppIcon';
import { AppText } from '@/components/shared/AppText';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { Touchable } from '@/components/shared/Touchable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Tone } from '@/theme/colors';
import { radii, spacing, type Theme } from '@/theme/theme';

interface TilePickerProps<Value extends string> {
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  tones: Record<Value, Tone>;
  icons: Record<Value, LucideIcon>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function TilePicker<Value extends string>({
  label,
  values,
  labels,
  tones,
  icons,
  selectedValue,
  onSelect,
}: TilePickerProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => (
          <Tile
            key={value}
            label={labels[value]}
            tone={tones[value]}
            icon={icons[value]}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

interface TileProps {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

function Tile({ label, tone, icon, isSelected, onPress }: TileProps): ReactElement {
  const { colors, tones } = useTheme();
  const { hasLargeText, isNarrow, isTablet } = useScreenLayout();
  const styles = useStyles(createStyles);
  const layoutStyle = hasLargeText
    ? styles.wideTile
    : [(isNarrow || isTablet) && styles.stackedTile, isTablet && styles.tabletTile];
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, layoutStyle, isSelected && styles.selectedTile]}
    >
      <AppIcon icon={icon} size={isTablet ? 28 : 20} color={tones[tone].foreground} />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      {isSelected ? (
        <View style={styles.checkMark}>
          <Check size={12} strokeWidth={3.5} color={colors.onAccent} />
        </View>
      ) : null}
    </Touchable>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      flexBasis: '40%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 52,
      paddingLeft: 10,
      borderWidth: 2,
      borderRadius: radii.inset,
      borderColor: colors.inset,
      backgroundColor: colors.inset,
    },
    wideTile: { flexBasis: '100%' },
    stackedTile: {
      flexDirection: 'column',
      justifyContent: 'center',
      gap: 2,
      paddingLeft: 0,
      paddingVertical: 6,
    },
    tabletTile: { flexBasis: '20%', minHeight: 88, gap: spacing.sm },
    selectedTile: { borderColor: colors.accent, backgroundColor: tones.blue.background },
    label: { flexShrink: 1 },
    checkMark: {
      position: 'absolute',
      top: -6,
      right: -6,
      padding: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  });
