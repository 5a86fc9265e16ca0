import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import type { PartIdentity } from '@/services/editor/partSearch';
import { radii, spacing, type Theme } from '@/theme/theme';

const PICTURE_HEIGHT_POINTS = { short: 46, regular: 58 };
const MAX_PICTURE_WIDTH_POINTS = 80;

interface PartTileProps {
  part: PartIdentity;
  colorHex: string;
  isSelected: boolean;
  onSelect: (part: PartIdentity) => void;
}

export const PartTile = memo(function PartTile({
  part,
  colorHex,
  isSelected,
  onSelect,
}: PartTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isShort } = useScreenLayout();
  const caption = part.code || 'Your own part';
  return (
    <Touchable
      role="radio"
      label={`${part.name}, ${caption}`}
      aria-checked={isSelected}
      onPress={() => {
        onSelect(part);
        Keyboard.dismiss();
      }}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.picture}>
        <PartPicture
          code={part.code}
          colorHex={colorHex}
          size={isShort ? PICTURE_HEIGHT_POINTS.short : PICTURE_HEIGHT_POINTS.regular}
          maxWidth={MAX_PICTURE_WIDTH_POINTS}
        />
      </View>
      <AppText variant="captionStrong" isCentered numberOfLines={1} style={styles.name}>
        {part.name}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.caption}>
        {caption}
      </AppText>
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flexShrink: 1,
      minWidth: 100,
      marginRight: spacing.sm,
      padding: spacing.xs,
      paddingBottom: 6,
      borderWidth: 2,
      borderRadius: radii.inset,
      borderColor: colors.inset,
      backgroundColor: colors.inset,
    },
    selectedTile: { borderColor: colors.accent },
    picture: {
      alignItems: 'center',
      padding: spacing.xs,
      borderRadius: radii.small,
      backgroundColor: colors.partSurface,
    },
    name: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
    caption: { paddingHorizontal: spacing.xs },
  });
