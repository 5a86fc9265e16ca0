import type { ReactElement } from 'react';

import { MAX_PART_CODE_LENGTH, MAX_PART_NAME_LENGTH } from '@/types/records';

import type { PartFormMethods } from '../../hooks/usePartForm';
import { FormTextField } from '../fields/FormTextField';

interface PartIdentityFieldsProps {
  form: PartFormMethods;
  autoFocus: boolean;
}

/** A free name and code, for a part of any other kit. */
export function PartIdentityFields({ form, autoFocus }: PartIdentityFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Beam, gear, bolt"
        maxCodePointCount={MAX_PART_NAME_LENGTH}
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint="Optional"
        maxCodePointCount={MAX_PART_CODE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
