import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { MIN_TARGET_POINTS, spacing, type Theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const PILL_INSET_POINTS = 3;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The visible text, where it is shorter than the accessible name. */
  text?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText variant="captionStrong" color={isSelected ? 'onAccent' : 'text'} isCentered>
                {segment.text ?? segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: MIN_TARGET_POINTS / 2,
      backgroundColor: colors.card,
    },
    segment: { flexGrow: 1, padding: PILL_INSET_POINTS },
    pill: {
      minHeight: MIN_TARGET_POINTS - 2 * PILL_INSET_POINTS,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: MIN_TARGET_POINTS / 2,
      backgroundColor: colors.card,
    },
    selectedPill: { backgroundColor: colors.accent },
  });
