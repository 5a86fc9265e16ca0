import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartPicture } from '@/components/diagram/PartPicture';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useScreenLayout, type ScreenLayout } from '@/hooks/useScreenLayout';
import { useStyles } from '@/hooks/useStyles';
import type { StepContent } from '@/services/stepViewer/stepContent';
import { MAX_CONTENT_WIDTH_POINTS, radii, spacing, type Theme } from '@/theme/theme';
import { fontFamilies, type TextVariant } from '@/theme/typography';

import { PartTiles } from '../details/PartTiles';
import { StepScrollView } from '../details/StepScrollView';

/** Longer text reads better as a plain paragraph than in large centered type. */
const MAX_HEADLINE_LENGTH = 120;
/** The headline is then as large as a paragraph at its own maximum. */
const MAX_HEADLINE_FONT_SCALE = 1.6;
const MAX_PICTURED_PART_COUNT = 3;
const PICTURE_TO_WINDOW_HEIGHT_RATIO = 0.28;
const PICTURES_TO_WINDOW_WIDTH_RATIO = 0.7;
const MIN_TILES_HEIGHT_POINTS = 108;

interface TextStepProps {
  step: StepContent;
}

function getHeadlineVariant({ isShort, isTablet }: ScreenLayout): TextVariant {
  if (isShort) {
    return 'heading';
  }
  return isTablet ? 'title' : 'figure';
}

/** A user's step without a photo: its text replaces the picture. */
export function TextStep({ step }: TextStepProps): ReactElement {
  const { index, text, parts } = step;
  const styles = useStyles(createStyles);
  const screenLayout = useScreenLayout();
  return (
    <StepScrollView stepIndex={index} contentStyle={styles.content}>
      <Card style={styles.card}>
        {text.length <= MAX_HEADLINE_LENGTH ? (
          <>
            <StepFigure step={step} />
            <AppText
              variant={getHeadlineVariant(screenLayout)}
              isCentered
              maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
              style={[styles.text, styles.headline]}
            >
              {text}
            </AppText>
          </>
        ) : (
          <AppText
            variant="step"
            style={[styles.text, screenLayout.isTablet && styles.tabletParagraph]}
          >
            {text}
          </AppText>
        )}
      </Card>
      <PartTiles parts={parts} style={styles.tiles} />
    </StepScrollView>
  );
}

/** The step's first parts in large or, if it uses none, its number. */
function StepFigure({ step: { index, parts } }: TextStepProps): ReactElement {
  const styles = useStyles(createStyles);
  const { width, height } = useScreenLayout();
  if (parts.length === 0) {
    return (
      <View aria-hidden style={styles.numberCircle}>
        <AppText variant="title" color="onAccent">
          {index}
        </AppText>
      </View>
    );
  }
  const picturedParts = parts.slice(0, MAX_PICTURED_PART_COUNT);
  const size = Math.min(
    height * PICTURE_TO_WINDOW_HEIGHT_RATIO,
    (width * PICTURES_TO_WINDOW_WIDTH_RATIO) / picturedParts.length,
  );
  return (
    <View aria-hidden style={styles.pictures}>
      {picturedParts.map(({ id, code, colorHex }) => (
        <PartPicture key={id} code={code} colorHex={colorHex} size={size} />
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.sm, paddingBottom: spacing.xs },
    card: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      backgroundColor: colors.diagramSurface,
    },
    tiles: { minHeight: MIN_TILES_HEIGHT_POINTS },
    pictures: { flexDirection: 'row' },
    numberCircle: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 68,
      minHeight: 68,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
    text: { width: '100%', maxWidth: MAX_CONTENT_WIDTH_POINTS, paddingHorizontal: spacing.xs },
    tabletParagraph: { fontSize: 22, lineHeight: 34 },
    headline: { fontFamily: fontFamilies.semiBold },
  });
