import Crown from 'lucide-react-native/icons/crown';
import Hammer from 'lucide-react-native/icons/hammer';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DIFFICULTY_TONES } from '@/theme/theme';
import { DIFFICULTIES } from '@/types/records';
import { DIFFICULTY_LABELS } from '@/utils/labels';

import type { DetailsFieldProps } from '../../hooks/useDetailsForm';
import { TilePicker } from './TilePicker';

const DIFFICULTY_ICONS = {
  beginner: Sprout,
  intermediate: Hammer,
  advanced: Mountain,
  expert: Crown,
};

export function DifficultyField({ control }: DetailsFieldProps): ReactElement {
  const { field } = useController({ control, name: 'difficulty' });
  return (
    <TilePicker
      label="Difficulty"
      values={DIFFICULTIES}
      labels={DIFFICULTY_LABELS}
      tones={DIFFICULTY_TONES}
      icons={DIFFICULTY_ICONS}
      selectedValue={field.value}
      onSelect={field.onChange}
    />
  );
}
