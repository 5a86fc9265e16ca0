import Bot from 'lucide-react-native/icons/bot';
import Car from 'lucide-react-native/icons/car';
import Castle from 'lucide-react-native/icons/castle';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CATEGORY_TONES } from '@/theme/theme';
import { CATEGORIES } from '@/types/records';
import { CATEGORY_LABELS } from '@/utils/labels';

import type { DetailsFieldProps } from '../../hooks/useDetailsForm';
import { TilePicker } from './TilePicker';

const CATEGORY_ICONS = { vehicles: Car, architecture: Castle, robots: Bot, micro: ToyBrick };

export function CategoryField({ control }: DetailsFieldProps): ReactElement {
  const { field } = useController({ control, name: 'category' });
  return (
    <TilePicker
      label="Category"
      values={CATEGORIES}
      labels={CATEGORY_LABELS}
      tones={CATEGORY_TONES}
      icons={CATEGORY_ICONS}
      selectedValue={field.value}
      onSelect={field.onChange}
    />
  );
}
