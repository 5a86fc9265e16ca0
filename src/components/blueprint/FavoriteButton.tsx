import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton, type IconButtonVariant } from '@/components/shared/IconButton';
import { useDispatch, useWorkshop } from '@/hooks/useWorkshop';
import { toggleFavorite } from '@/services/favorites';
import { findFavorite } from '@/services/lookups';

interface FavoriteButtonProps {
  blueprintId: string;
  /** In a list, the accessible name must also identify the blueprint. */
  label?: string;
  variant?: IconButtonVariant;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({
  blueprintId,
  label = 'Favorite',
  variant,
  style,
}: FavoriteButtonProps): ReactElement {
  const dispatch = useDispatch();
  const isFavorite = useWorkshop((data) => findFavorite(data, blueprintId) !== undefined);
  return (
    <IconButton
      label={label}
      aria-selected={isFavorite}
      icon={Heart}
      isIconFilled={isFavorite}
      color={isFavorite ? 'favorite' : 'textSecondary'}
      variant={variant}
      onPress={() => dispatch(toggleFavorite, { blueprintId })}
      style={style}
    />
  );
}
