import Check from 'lucide-react-native/icons/check';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactElement } from 'react';

import { Badge } from '@/components/shared/Badge';
import { useTheme } from '@/hooks/useTheme';
import type { BuildProgress } from '@/services/progress';

/** Lies on a cover, whose tint may equal the badge's own, so it takes the card's color. */
export function ProgressBadge({ progress }: { progress: BuildProgress }): ReactElement | null {
  const style = { backgroundColor: useTheme().colors.card };
  switch (progress.state) {
    case 'not_started':
      return null;
    case 'completed':
      return <Badge label="Built" tone="green" icon={Check} style={style} />;
    default:
      return <Badge label={`${progress.percent}%`} tone="blue" icon={Hammer} style={style} />;
  }
}
