import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { DIFFICULTY_TONES } from '@/theme/theme';
import type { Difficulty } from '@/types/records';
import { DIFFICULTY_LABELS } from '@/utils/labels';

interface DifficultyBadgeProps {
  difficulty: Difficulty;
  style?: StyleProp<ViewStyle>;
}

export function DifficultyBadge({ difficulty, style }: DifficultyBadgeProps): ReactElement {
  return (
    <Badge
      label={DIFFICULTY_LABELS[difficulty]}
      tone={DIFFICULTY_TONES[difficulty]}
      style={style}
    />
  );
}
