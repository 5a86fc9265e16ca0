import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useStyles } from '@/hooks/useStyles';
import type { PartIdentity } from '@/services/editor/partSearch';
import { radii, spacing, type Theme } from '@/theme/theme';

const PICTURE_SIZE_POINTS = 64;

interface PartTileProps {
  part: PartIdentity;
  colorHex: string;
  isSelected: boolean;
  onPress: () => void;
}

export function PartTile({ part, colorHex, isSelected, onPress }: PartTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const caption = part.code || 'Your own part';
  return (
    <Touchable
      role="radio"
      label={`${part.name}, ${caption}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <PartThumbnail code={part.code} colorHex={colorHex} size={PICTURE_SIZE_POINTS} />
      <AppText variant="captionStrong" numberOfLines={1}>
        {part.name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      gap: 2,
      minWidth: 100,
      marginRight: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: 6,
      borderWidth: 2,
      borderRadius: radii.inset,
      borderColor: colors.inset,
      backgroundColor: colors.inset,
    },
    selectedTile: { borderColor: colors.accent },
  });
