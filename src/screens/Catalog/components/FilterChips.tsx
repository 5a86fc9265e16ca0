import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { FILTER_GROUPS, type FilterGroup } from '@/services/catalogSearch/filters';
import { spacing } from '@/theme/theme';

/** In a narrower window, the chips fit on one line only without their chevrons. */
const MIN_CHEVRON_WINDOW_WIDTH_POINTS = 375;

interface FilterChipsProps {
  onOpenGroup: (group: FilterGroup) => void;
}

export const FilterChips = memo(function FilterChips({
  onOpenGroup,
}: FilterChipsProps): ReactElement {
  const { width, isTablet } = useScreenLayout();
  return (
    <View style={styles.row}>
      {FILTER_GROUPS.map((group) => (
        <Chip
          key={group}
          label={group}
          accessibilityHint="Opens this filter"
          trailingIcon={width >= MIN_CHEVRON_WINDOW_WIDTH_POINTS ? ChevronDown : undefined}
          onPress={() => onOpenGroup(group)}
          style={!isTablet && styles.flexibleChip}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  flexibleChip: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.xs },
});
