import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { findFreeCorner, type Corner } from '@/services/viewport/badgeCorner';
import type { DiagramLayout } from '@/services/viewport/camera';
import type { ViewIndex } from '@/types/geometry';

import { CornerBadge } from './CornerBadge';

const CORNER_SIZE_POINTS = { width: 68, height: 28 };
const BOTTOM_LEFT: Corner = { vertical: 'bottom', horizontal: 'left' };
const BOTTOM_RIGHT: Corner = { vertical: 'bottom', horizontal: 'right' };

/** Where the model's front points in each view, and the badge's corners in order of preference. */
const FRONT_DIRECTIONS: Record<ViewIndex, { arrow: LucideIcon; corners: Corner[] }> = {
  0: { arrow: ArrowDownLeft, corners: [BOTTOM_LEFT, BOTTOM_RIGHT] },
  1: { arrow: ArrowUpLeft, corners: [BOTTOM_LEFT, BOTTOM_RIGHT] },
  2: { arrow: ArrowUpRight, corners: [BOTTOM_RIGHT, BOTTOM_LEFT] },
  3: { arrow: ArrowDownRight, corners: [BOTTOM_RIGHT, BOTTOM_LEFT] },
};

interface FrontBadgeProps {
  viewIndex: ViewIndex;
  layout: DiagramLayout;
}

/** A step's text says "front" and "left", which a view from a corner leaves ambiguous. */
export function FrontBadge({ viewIndex, layout }: FrontBadgeProps): ReactElement | null {
  const { arrow, corners } = FRONT_DIRECTIONS[viewIndex];
  const corner = findFreeCorner(layout, corners, CORNER_SIZE_POINTS);
  return corner ? <CornerBadge {...corner} label="Front" tone="neutral" icon={arrow} /> : null;
}
