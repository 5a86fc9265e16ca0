import type { ReactElement } from 'react';

import { Badge } from '@/components/shared/Badge';
import { DIFFICULTY_TONES } from '@/theme/theme';
import type { Difficulty } from '@/types/records';
import { DIFFICULTY_LABELS } from '@/utils/labels';

export function DifficultyBadge({ difficulty }: { difficulty: Difficulty }): ReactElement {
  return <Badge label={DIFFICULTY_LABELS[difficulty]} tone={DIFFICULTY_TONES[difficulty]} />;
}
