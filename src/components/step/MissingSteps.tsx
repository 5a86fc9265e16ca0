import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BrickIllustration } from '@/components/illustration/BrickIllustration';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';

export function MissingSteps(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<BrickIllustration name="pile" size={160} />}
          title="No steps to show"
          message="This blueprint has no steps. Go back and edit it to add some."
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
