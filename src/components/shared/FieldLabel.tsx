import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { CaptionedRow } from './CaptionedRow';

interface FieldLabelProps {
  label: string;
  hint?: string;
}

export function FieldLabel({ label, hint }: FieldLabelProps): ReactElement {
  return (
    <CaptionedRow caption={hint}>
      <AppText variant="bodyStrong">{label}</AppText>
    </CaptionedRow>
  );
}
