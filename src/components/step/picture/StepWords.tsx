import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { describeStep } from '@/services/stepWords/describeStep';
import { spacing } from '@/theme/theme';
import type { ModelGeometry } from '@/types/geometry';
import { preventDimensionBreaks } from '@/utils/text';

import { StepScrollView } from '../page/StepScrollView';

interface StepWordsProps {
  geometry: ModelGeometry;
  stepIndex: number;
}

export function StepWords({ geometry, stepIndex }: StepWordsProps): ReactElement {
  const { isTablet } = useScreenLayout();
  const descriptions = describeStep(geometry, stepIndex);
  const placements = geometry.placements.filter((placement) => placement.stepIndex === stepIndex);
  return (
    <StepScrollView style={styles.list} contentStyle={styles.content}>
      {descriptions.map((description, index) => (
        <View key={index} accessible style={styles.row}>
          <PartThumbnail {...geometry.parts[placements[index].partId]} size={44} />
          <View style={styles.text}>
            <AppText variant="captionStrong" color="textSecondary">
              Piece {index + 1} of {descriptions.length}
            </AppText>
            <AppText variant={isTablet ? 'step' : 'body'}>
              {preventDimensionBreaks(description)}
            </AppText>
          </View>
        </View>
      ))}
    </StepScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
