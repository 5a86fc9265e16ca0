import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';
import { useOpenCatalog } from '@/hooks/useOpenCatalog';
import { spacing } from '@/theme/theme';

import type { IllustrationName } from './BrickIllustration';
import { EmptyStateIllustration } from './EmptyStateIllustration';

interface EmptyScreenContentProps {
  illustrationName: IllustrationName;
  title: string;
  message: string;
}

/** Fills a screen that has nothing to list, and leads to the catalog. */
export function EmptyScreenContent({
  illustrationName,
  title,
  message,
}: EmptyScreenContentProps): ReactElement {
  const openCatalog = useOpenCatalog();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<EmptyStateIllustration name={illustrationName} />}
        title={title}
        message={message}
        action={{ label: 'Browse the catalog', onPress: openCatalog }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the button above the toast that offers to undo the last removal.
  content: { flexGrow: 1, paddingBottom: spacing.xxxl },
});
