import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { useScreenLayout } from '@/hooks/useScreenLayout';

interface FilterOptionProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function FilterOption({ isChecked, ...chipProps }: FilterOptionProps): ReactElement {
  const { hasLargeText } = useScreenLayout();
  return (
    <Chip
      aria-checked={isChecked}
      isActive={isChecked}
      icon={isChecked ? Check : undefined}
      surface="inset"
      style={hasLargeText ? styles.wideOption : styles.option}
      {...chipProps}
    />
  );
}

// Fixed widths, so that a check mark moves no other option.
const styles = StyleSheet.create({
  option: { width: '48.8%' },
  wideOption: { width: '100%' },
});
