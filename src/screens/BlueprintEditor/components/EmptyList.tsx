import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EmptyStateIllustration } from '@/components/illustration/EmptyStateIllustration';
import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { FieldError } from '@/components/shared/FieldError';
import { spacing } from '@/theme/theme';

import type { EditorProps } from '../editorStore';

interface EmptyListProps extends EditorProps {
  title: string;
  message: string;
  /** Shown once Save has been tapped. */
  error: string;
}

export function EmptyList({ editor, title, message, error }: EmptyListProps): ReactElement {
  const showsListErrors = useStore(editor, (state) => state.showsListErrors);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {showsListErrors ? (
        <Card>
          <FieldError message={error} />
        </Card>
      ) : null}
      <EmptyState
        illustration={<EmptyStateIllustration name="pile" />}
        title={title}
        message={message}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
