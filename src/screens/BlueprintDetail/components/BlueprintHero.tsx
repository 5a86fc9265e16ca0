import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlueprintCover } from '@/components/blueprint/BlueprintCover';
import { Card } from '@/components/shared/Card';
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
    <View style={styles.growing}>
      {source === 'bundled' ? (
        <View style={[styles.growing, { minHeight }]}>
          <TurnableModel blueprintId={id} view={view} onTurn={turnModel} />
        </View>
      ) : (
        <Card style={[styles.growing, styles.coverCard, { minHeight }]}>
          <BlueprintCover blueprintId={id} category={category} style={styles.growing} />
        </Card>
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
  growing: { flexGrow: 1 },
  coverCard: { marginTop: spacing.xs, marginBottom: spacing.md, padding: 6 },
  tagRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
