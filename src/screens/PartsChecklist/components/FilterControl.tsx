import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { type Segment, SegmentedControl } from '@/components/shared/SegmentedControl';
import { spacing } from '@/theme/theme';
import type { Stage } from '@/types/geometry';

import type { PartFilter } from '../hooks/useChecklistFilter';

const SEGMENTS: readonly Segment<PartFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'needed', label: 'Still needed' },
];
const STAGE_SEGMENT: Segment<PartFilter> = { value: 'stage', label: 'This stage' };

interface FilterControlProps {
  filter: PartFilter;
  currentStage: Stage | undefined;
  onSelect: (filter: PartFilter) => void;
}

function describeStage({ name, firstStepIndex, lastStepIndex }: Stage): string {
  return firstStepIndex === lastStepIndex
    ? `${name} · Step\u00A0${firstStepIndex}`
    : `${name} · Steps\u00A0${firstStepIndex}–${lastStepIndex}`;
}

export function FilterControl({
  filter,
  currentStage,
  onSelect,
}: FilterControlProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Parts to show"
        segments={currentStage ? [...SEGMENTS, STAGE_SEGMENT] : SEGMENTS}
        selectedValue={filter}
        onSelect={onSelect}
      />
      {filter === 'stage' && currentStage ? (
        <AppText role="heading" variant="subheading" style={styles.stage}>
          {describeStage(currentStage)}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
