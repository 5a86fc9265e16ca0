import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { detailsFormSchema } from '@/services/editor/formSchemas';
import { formatMinutes } from '@/utils/format';

import type { DetailsFieldProps } from '../../hooks/useDetailsForm';
import { FormTextField } from '../fields/FormTextField';

export function MinutesField({ control }: DetailsFieldProps): ReactElement {
  const text = useWatch({ control, name: 'estMinutes' });
  const minutes = detailsFormSchema.shape.estMinutes.safeParse(text).data ?? 0;
  return (
    <FormTextField
      control={control}
      name="estMinutes"
      label="Estimated minutes"
      hint={minutes >= minutesInHour ? formatMinutes(minutes) : undefined}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
    />
  );
}
