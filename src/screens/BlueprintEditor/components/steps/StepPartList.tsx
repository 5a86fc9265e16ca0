import type { ReactElement } from 'react';

import { TextButton } from '@/components/shared/TextButton';
import { formatCount } from '@/utils/format';

import type { StepProps } from '../../editorStore';
import { useAssignedParts } from '../../hooks/useAssignedParts';
import { StepPartRow } from './StepPartRow';

/** These rows aren't virtualized. The part picker lists any number. */
const MAX_ROW_COUNT = 20;

interface StepPartListProps extends StepProps {
  onShowAll: () => void;
}

export function StepPartList({ editor, stepId, onShowAll }: StepPartListProps): ReactElement {
  const parts = useAssignedParts(editor, stepId);
  return (
    <>
      {parts.slice(0, MAX_ROW_COUNT).map((part) => (
        <StepPartRow key={part.id} editor={editor} stepId={stepId} part={part} />
      ))}
      {parts.length > MAX_ROW_COUNT ? (
        <TextButton label={`Show all ${formatCount(parts.length, 'part')}`} onPress={onShowAll} />
      ) : null}
    </>
  );
}
