import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { CORNER_NAMES, hasStepTurnedModel } from '@/services/viewport/camera';
import type { StepView } from '@/services/viewport/framing';
import { spacing } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';

interface ViewBadgeProps extends StepView {
  showsWholeModel: boolean;
}

function getBadgeProps({
  geometry,
  stepIndex,
  viewIndex,
  showsWholeModel,
}: ViewBadgeProps): ComponentProps<typeof Badge> | undefined {
  const cornerName = CORNER_NAMES[viewIndex];
  if (viewIndex !== geometry.stepViewIndexes[stepIndex - 1]) {
    return { label: `From the ${cornerName}`, tone: 'blue', icon: Eye };
  }
  if (hasStepTurnedModel(geometry, stepIndex)) {
    return { label: `Model turned · ${cornerName}`, tone: 'orange', icon: RefreshCw };
  }
  return showsWholeModel ? { label: 'Whole model so far', tone: 'blue', icon: Eye } : undefined;
}

/** Says why the picture differs from the previous one, if the new pieces aren't the only reason. */
export function ViewBadge(props: ViewBadgeProps): ReactElement | null {
  const badgeProps = getBadgeProps(props);
  if (!badgeProps) {
    return null;
  }
  return (
    <Badge {...badgeProps} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} style={styles.badge} />
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    pointerEvents: 'none',
  },
});
