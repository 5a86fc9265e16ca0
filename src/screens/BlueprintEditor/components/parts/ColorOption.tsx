import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/shared/Touchable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { getBrightness } from '@/services/diagram/colorMixing';
import { darkColors, lightColors } from '@/theme/colors';
import { MIN_TARGET_POINTS, radii, type Theme } from '@/theme/theme';

const SWATCH_SIZE_POINTS = 36;

interface ColorOptionProps {
  label: string;
  hex: string;
  isTransparent?: boolean;
  icon: LucideIcon | undefined;
  isSelected: boolean;
  onSelect: (hex: string) => void;
}

export const ColorOption = memo(function ColorOption({
  label,
  hex,
  isTransparent = false,
  icon: Icon,
  isSelected,
  onSelect,
}: ColorOptionProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isTablet, isShort } = useScreenLayout();
  const gridCellStyle = isTablet ? styles.tabletCell : styles.phoneCell;
  const iconColor = getBrightness(hex) > 0.5 ? lightColors.text : darkColors.text;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(hex)}
      style={[styles.cell, !isShort && gridCellStyle]}
    >
      {isSelected ? <View style={styles.ring} /> : null}
      <View style={[styles.swatch, { backgroundColor: hex }]}>
        {isTransparent ? <View style={styles.highlight} /> : null}
        {Icon ? <Icon size={18} strokeWidth={2.5} color={iconColor} /> : null}
      </View>
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: { alignItems: 'center', justifyContent: 'center' },
    // The 28 options fill rows of 7, or of 14.
    phoneCell: { width: '14.28%' },
    tabletCell: { width: '7.14%' },
    ring: {
      position: 'absolute',
      width: MIN_TARGET_POINTS,
      height: MIN_TARGET_POINTS,
      borderWidth: 2,
      borderRadius: radii.pill,
      borderColor: colors.accent,
    },
    swatch: {
      width: SWATCH_SIZE_POINTS,
      height: SWATCH_SIZE_POINTS,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: StyleSheet.hairlineWidth,
      borderRadius: radii.pill,
      borderColor: colors.outline,
    },
    // A diagonal reflection tells Trans-Yellow from Yellow.
    highlight: {
      position: 'absolute',
      width: 9,
      height: '120%',
      opacity: 0.6,
      backgroundColor: lightColors.backdropTop,
      transform: [{ rotate: '45deg' }, { translateX: -6 }],
    },
  });
