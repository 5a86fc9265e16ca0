import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartThumbnail } from '@/components/blueprint/PartThumbnail';
import { AppText } from '@/components/shared/AppText';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { StepContent } from '@/services/stepViewer/stepContent';
import { spacing } from '@/theme/theme';
import type { ModelGeometry } from '@/types/geometry';
import { preventDimensionBreaks } from '@/utils/text';

import { StepScrollView } from './StepScrollView';

interface StepWordsProps {
  step: StepContent;
  geometry: ModelGeometry;
  /** Starts with the step's own text, and leaves out the pictures to give each line more room. */
  isTextOnly: boolean;
}

export function StepWords({ step, geometry, isTextOnly }: StepWordsProps): ReactElement {
  const { isTablet } = useScreenLayout();
  const placements = geometry.placements.filter((placement) => placement.stepIndex === step.index);
  return (
    <StepScrollView stepIndex={step.index} contentStyle={styles.content}>
      {isTextOnly ? <AppText variant="bodyStrong">{step.text}</AppText> : null}
      {step.descriptions.map((description, index) => (
        <View key={index} accessible style={styles.row}>
          {isTextOnly ? null : (
            <PartThumbnail
              {...geometry.parts[placements[index].partId]}
              size={isTablet ? 64 : 44}
            />
          )}
          <View style={styles.text}>
            <AppText variant="captionStrong" color="textSecondary">
              {`Piece ${index + 1} of ${placements.length}`}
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
  content: { gap: spacing.lg, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});
