import Eye from 'lucide-react-native/icons/eye';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { hasStepTurnedModel } from '@/services/viewport/camera';
import type { StepView } from '@/services/viewport/framing';
import { spacing } from '@/theme/theme';
import type { ViewIndex } from '@/types/geometry';

/** From the top of the picture to the bottom of the badge. */
export const BADGE_INSET_POINTS = 32;

const CORNER_NAMES: Record<ViewIndex, string> = {
  0: 'front right',
  1: 'back right',
  2: 'back left',
  3: 'front left',
};

interface ViewBadgeProps extends StepView {
  showsWholeModel: boolean;
}

/** Says why the picture differs from the previous one, if the new pieces aren't the only reason. */
export function ViewBadge({
  geometry,
  stepIndex,
  viewIndex,
  showsWholeModel,
}: ViewBadgeProps): ReactElement | null {
  const cornerName = CORNER_NAMES[viewIndex];
  if (viewIndex !== geometry.stepViewIndexes[stepIndex - 1]) {
    return (
      <Badge label={`From the ${cornerName}`} tone="neutral" icon={Eye} style={styles.badge} />
    );
  }
  if (hasStepTurnedModel(geometry, stepIndex)) {
    return <Badge label="Model turned" tone="orange" icon={Rotate3d} style={styles.badge} />;
  }
  if (showsWholeModel) {
    return <Badge label="Whole model so far" tone="neutral" icon={Eye} style={styles.badge} />;
  }
  return null;
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '95%',
    pointerEvents: 'none',
  },
});
