import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/shared/Touchable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { getBrightness } from '@/services/diagram/colorMixing';
import { darkColors, lightColors } from '@/theme/colors';
import { MIN_TARGET_POINTS, radii, type Theme } from '@/theme/theme';

interface ColorOptionProps {
  label: string;
  hex: string | undefined;
  isTransparent?: boolean;
  icon: LucideIcon | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorOption({
  label,
  hex,
  isTransparent = false,
  icon: Icon,
  isSelected,
  onPress,
}: ColorOptionProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { isTablet, isShort } = useScreenLayout();
  const gridCellStyle = isTablet ? styles.tabletCell : styles.phoneCell;
  const fill = hex ?? colors.inset;
  const iconColor = getBrightness(fill) > 0.5 ? lightColors.text : darkColors.text;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, !isShort && gridCellStyle]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: fill }]}>
          {isTransparent ? <View style={styles.highlight} /> : null}
          {Icon ? <Icon size={18} strokeWidth={2.5} color={iconColor} /> : null}
        </View>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: { alignItems: 'center' },
    // The 28 options fill rows of 7, or of 14.
    phoneCell: { width: '14.28%' },
    tabletCell: { width: '7.14%' },
    ring: {
      width: MIN_TARGET_POINTS,
      height: MIN_TARGET_POINTS,
      padding: 2,
      borderWidth: 2,
      borderRadius: radii.pill,
      borderColor: colors.card,
    },
    selectedRing: { borderColor: colors.accent },
    swatch: {
      flex: 1,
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
