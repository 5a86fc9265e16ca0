import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { CaptionedRow } from './CaptionedRow';
import { Card } from './Card';

interface ChartCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function ChartCard({ title, caption, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <CaptionedRow caption={caption}>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      </CaptionedRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
