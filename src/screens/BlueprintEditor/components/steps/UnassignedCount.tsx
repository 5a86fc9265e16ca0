import type { ReactElement } from 'react';

import { AppText } from '@/components/shared/AppText';
import { describeUnassignedCount } from '@/services/editor/assignments';
import type { ColorName } from '@/theme/colors';

function getCountColor(count: number): ColorName {
  if (count < 0) {
    return 'danger';
  }
  return count === 0 ? 'textSecondary' : 'text';
}

export function UnassignedCount({ count }: { count: number }): ReactElement {
  return (
    <AppText variant={count === 0 ? 'caption' : 'captionStrong'} color={getCountColor(count)}>
      {describeUnassignedCount(count)}
    </AppText>
  );
}
