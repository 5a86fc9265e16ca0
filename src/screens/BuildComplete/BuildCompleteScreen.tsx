import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { useOpenCatalog } from '@/hooks/useOpenCatalog';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findHistoryEntry } from '@/services/lookups';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { RootScreenProps } from '@/types/navigation';

import { BuildSummary } from './components/BuildSummary';
import { FinishedModel } from './components/FinishedModel';

export function BuildCompleteScreen({
  route,
  navigation,
}: RootScreenProps<'BuildComplete'>): ReactElement {
  const entry = useWorkshop((data) => findHistoryEntry(data, route.params.historyEntryId));
  const openCatalog = useOpenCatalog();
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {entry ? (
          <>
            <FinishedModel entry={entry} />
            <BuildSummary entry={entry} />
          </>
        ) : null}
      </ScrollView>
      <BottomBar>
        <Button
          label="Find your next build"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          onPress={openCatalog}
        />
        <Button
          label="See it in History"
          variant="secondary"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
