import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { radii } from '@/theme/theme';

import { BlueprintCover } from './BlueprintCover';

/** A cover's tint is close to the backdrop's, so there it needs a frame. `style` sets the size. */
export function FramedCover({
  style,
  ...subject
}: ComponentProps<typeof BlueprintCover>): ReactElement {
  return (
    <Card style={[styles.frame, style]}>
      <BlueprintCover {...subject} style={styles.cover} />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: radii.card - radii.inset },
  cover: { flexGrow: 1 },
});
