import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findThumbnail } from '@/repositories/bundledCatalog';
import { findCoverImageUri, rankPartColors } from '@/services/cover';
import { getParts } from '@/services/lookups';
import { lightTones } from '@/theme/colors';
import { CATEGORY_TONES, radii, spacing } from '@/theme/theme';
import type { Category } from '@/types/records';

import { CategoryEmblem } from './CategoryEmblem';
import { ModelImage } from './ModelImage';
import { StepPhoto } from './StepPhoto';

interface CoverPictureProps {
  /** May name a deleted blueprint. */
  blueprintId: string;
  category: Category;
  /** Lowers the model from under the badges along the top edge. A photo still fills the cover. */
  hasBadges?: boolean;
}

interface BlueprintCoverProps extends CoverPictureProps {
  /** The hero card is dark in both themes, so a cover on it always has the light tint. */
  isOnHero?: boolean;
  /** Sets the size. By default the cover fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the surrounding control names the blueprint. */
export const BlueprintCover = memo(function BlueprintCover({
  blueprintId,
  category,
  hasBadges,
  isOnHero,
  style = StyleSheet.absoluteFill,
}: BlueprintCoverProps): ReactElement {
  const { tones } = useTheme();
  const { background } = (isOnHero ? lightTones : tones)[CATEGORY_TONES[category]];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: background }, style]}>
      {findThumbnail(blueprintId) === undefined ? (
        <UserCover blueprintId={blueprintId} category={category} hasBadges={hasBadges} />
      ) : (
        <View style={[styles.thumbnail, hasBadges && styles.loweredThumbnail]}>
          <ModelImage blueprintId={blueprintId} />
        </View>
      )}
    </View>
  );
});

function UserCover({ blueprintId, category, hasBadges }: CoverPictureProps): ReactElement {
  const imageUri = useWorkshop((data) => findCoverImageUri(data, blueprintId));
  const partColors = useWorkshop((data) => rankPartColors(getParts(data, blueprintId)));
  const emblem = (
    <View style={[styles.emblem, hasBadges && styles.loweredEmblem]}>
      <CategoryEmblem category={category} partColors={partColors} />
    </View>
  );
  if (imageUri === undefined) {
    return emblem;
  }
  return (
    <StepPhoto
      imageUri={imageUri}
      contentFit="cover"
      placeholder={emblem}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.inset },
  thumbnail: { flex: 1, margin: '5%' },
  loweredThumbnail: { marginTop: spacing.xxl },
  emblem: { position: 'absolute', inset: '14%' },
  loweredEmblem: { top: spacing.xxl, bottom: '8%' },
});
