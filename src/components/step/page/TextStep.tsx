import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useStyles } from '@/hooks/useStyles';
import { MAX_CONTENT_WIDTH_POINTS, radii, spacing, type Theme } from '@/theme/theme';
import { fontFamilies, MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { Part } from '@/types/records';

import { PartTiles } from './PartTiles';
import { StepScrollView } from './StepScrollView';

/** Longer text reads better as a paragraph than in large centered type. */
const MAX_HEADLINE_LENGTH = 120;

interface TextStepProps {
  stepIndex: number;
  text: string;
  parts: readonly Part[];
}

/** A user's step without a photo: its text takes the picture's place. */
export function TextStep({ stepIndex, text, parts }: TextStepProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <StepScrollView contentStyle={styles.content}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.numberCircle}>
          <AppText variant="title" style={styles.number}>
            {stepIndex}
          </AppText>
        </View>
        {text.length <= MAX_HEADLINE_LENGTH ? (
          <AppText
            isCentered
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={[styles.text, styles.headline]}
          >
            {text}
          </AppText>
        ) : (
          <AppText variant="step" style={styles.text}>
            {text}
          </AppText>
        )}
      </Card>
      <PartTiles parts={parts} />
    </StepScrollView>
  );
}

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.md, paddingBottom: spacing.sm },
    card: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.xl,
    },
    numberCircle: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 68,
      minHeight: 68,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: tones.blue.background,
    },
    number: { color: tones.blue.foreground },
    text: { width: '100%', maxWidth: MAX_CONTENT_WIDTH_POINTS },
    headline: { fontFamily: fontFamilies.semiBold, fontSize: 24, lineHeight: 33 },
  });
