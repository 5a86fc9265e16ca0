import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

interface SearchFieldProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `card` on the backdrop, `inset` inside a card or sheet. */
  surface?: 'card' | 'inset';
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  surface = 'card',
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const searchIcon = (
    <View style={styles.icon}>
      <AppIcon icon={Search} size={19} color={colors.textSecondary} />
    </View>
  );
  const clearButton = (
    <IconButton
      label="Clear search"
      icon={X}
      variant="plain"
      color="textSecondary"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      surface={surface}
      borderColor={surface}
      leading={searchIcon}
      trailing={value === '' ? null : clearButton}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
});
