import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findThumbnail } from '@/repositories/bundledCatalog';
import { findCoverImageUri, rankPartColors } from '@/services/cover';
import { getParts } from '@/services/lookups';
import { CATEGORY_TONES, radii } from '@/theme/theme';
import type { Category } from '@/types/records';

import { CategoryEmblem } from './CategoryEmblem';
import { ModelImage } from './ModelImage';
import { StepPhoto } from './StepPhoto';

interface CoverSubject {
  /** May name a deleted blueprint. */
  blueprintId: string;
  category: Category;
}

interface BlueprintCoverProps extends CoverSubject {
  /** Sets the size. By default the cover fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the surrounding control names the blueprint. */
export const BlueprintCover = memo(function BlueprintCover({
  blueprintId,
  category,
  style = StyleSheet.absoluteFill,
}: BlueprintCoverProps): ReactElement {
  const { background } = useTheme().tones[CATEGORY_TONES[category]];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: background }, style]}>
      {findThumbnail(blueprintId) === undefined ? (
        <UserCover blueprintId={blueprintId} category={category} />
      ) : (
        <View style={styles.thumbnail}>
          <ModelImage blueprintId={blueprintId} />
        </View>
      )}
    </View>
  );
});

function UserCover({ blueprintId, category }: CoverSubject): ReactElement {
  const imageUri = useWorkshop((data) => findCoverImageUri(data, blueprintId));
  const partColors = useWorkshop((data) => rankPartColors(getParts(data, blueprintId)));
  const emblem = (
    <View style={styles.emblem}>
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
  emblem: { position: 'absolute', inset: '14%' },
});
