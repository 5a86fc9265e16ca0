import { useWatch } from 'react-hook-form';

import { colorFieldSchema } from '@/services/editor/formSchemas';

import type { PartFormMethods } from './usePartForm';

/** The part form's color as `#RRGGBB`, or undefined while the typed color is invalid. */
export function useColorHex({ control }: PartFormMethods): string | undefined {
  return colorFieldSchema.safeParse(useWatch({ control, name: 'colorHex' })).data;
}
