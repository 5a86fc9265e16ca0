import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FavoriteButton } from '@/components/blueprint/FavoriteButton';
import { BottomBar } from '@/components/shared/BottomBar';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findBlueprint, findOpenSession } from '@/services/lookups';
import { spacing } from '@/theme/theme';
import type { RootScreenProps } from '@/types/navigation';

import { AuthorActions } from './components/AuthorActions';
import { BenchNote } from './components/BenchNote';
import { BlueprintHeading } from './components/BlueprintHeading';
import { BuildButtons } from './components/BuildButtons';
import { FactsCard } from './components/FactsCard';
import { MissingBlueprint } from './components/MissingBlueprint';
import { ModelPicture } from './components/ModelPicture';
import { SessionActions } from './components/SessionActions';

export function BlueprintDetailScreen({
  navigation,
  route,
}: RootScreenProps<'BlueprintDetail'>): ReactElement {
  const { blueprintId } = route.params;
  const blueprint = useWorkshop((data) => findBlueprint(data, blueprintId));
  const hasOpenSession = useWorkshop((data) => findOpenSession(data, blueprintId) !== undefined);
  if (!blueprint) {
    return <MissingBlueprint />;
  }

  return (
    <Screen>
      <ScreenHeader
        trailing={
          <>
            <Chip
              label="Preview steps"
              icon={BookOpen}
              onPress={() => navigation.navigate('StepPreview', { blueprintId })}
            />
            <FavoriteButton blueprintId={blueprintId} />
          </>
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ModelPicture blueprint={blueprint} />
        <BlueprintHeading blueprint={blueprint} />
        <FactsCard blueprint={blueprint} />
        {hasOpenSession ? (
          <Card>
            <SessionActions blueprintId={blueprintId} />
          </Card>
        ) : null}
        {blueprint.source === 'user' ? (
          <Card>
            <AuthorActions blueprintId={blueprintId} />
          </Card>
        ) : null}
      </ScrollView>
      <BottomBar>
        <BenchNote blueprintId={blueprintId} />
        <BuildButtons blueprintId={blueprintId} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
