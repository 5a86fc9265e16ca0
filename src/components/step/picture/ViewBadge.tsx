import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { findFreeCorner, type Corner } from '@/services/viewport/badgeCorner';
import { CORNER_NAMES, hasStepTurnedModel, type DiagramLayout } from '@/services/viewport/camera';
import type { StepView } from '@/services/viewport/framing';

import { CornerBadge, type BadgeContent } from './CornerBadge';

const CORNER_SIZE_POINTS = { width: 176, height: 28 };
const TOP_CORNERS: readonly Corner[] = [
  { vertical: 'top', horizontal: 'left' },
  { vertical: 'top', horizontal: 'right' },
];

interface ViewBadgeProps extends StepView {
  layout: DiagramLayout;
  showsWholeModel: boolean;
}

function getBadgeContent({
  geometry,
  stepIndex,
  viewIndex,
  showsWholeModel,
}: ViewBadgeProps): BadgeContent | undefined {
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
  const content = getBadgeContent(props);
  if (!content) {
    return null;
  }
  const corner = findFreeCorner(props.layout, TOP_CORNERS, CORNER_SIZE_POINTS) ?? TOP_CORNERS[0];
  return <CornerBadge {...corner} {...content} />;
}
