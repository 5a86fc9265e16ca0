import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FramedCover } from '@/components/blueprint/FramedCover';
import { spacing } from '@/theme/theme';
import type { Blueprint } from '@/types/records';

import { useModelView } from '../hooks/useModelView';
import { BlueprintTags } from './BlueprintTags';
import { BlueprintTitle } from './BlueprintTitle';
import { TurnableModel } from './TurnableModel';
import { TurnButtons } from './TurnButtons';

const MIN_PICTURE_HEIGHT_POINTS = 148;
const MIN_COMPACT_PICTURE_HEIGHT_POINTS = 112;

interface BlueprintHeroProps {
  blueprint: Blueprint;
  isCompact: boolean;
}

/** The picture, tags and title. The picture takes the height that the screen leaves free. */
export function BlueprintHero({ blueprint, isCompact }: BlueprintHeroProps): ReactElement {
  const { id, title, category, source } = blueprint;
  const minHeight = isCompact ? MIN_COMPACT_PICTURE_HEIGHT_POINTS : MIN_PICTURE_HEIGHT_POINTS;
  const { view, turnModel } = useModelView(id);

  return (
    <View style={styles.flexible}>
      {source === 'bundled' ? (
        <View style={[styles.flexible, { minHeight }]}>
          <TurnableModel blueprintId={id} view={view} onTurn={turnModel} />
        </View>
      ) : (
        <FramedCover blueprintId={id} category={category} style={[styles.cover, { minHeight }]} />
      )}
      <View style={styles.tagRow}>
        <BlueprintTags blueprint={blueprint} />
        {source === 'bundled' ? <TurnButtons onTurn={turnModel} /> : null}
      </View>
      <BlueprintTitle title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1 },
  cover: { flexGrow: 1, marginTop: spacing.xs, marginBottom: spacing.md },
  tagRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
