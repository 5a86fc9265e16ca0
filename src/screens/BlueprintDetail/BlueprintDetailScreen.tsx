import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FavoriteButton } from '@/components/blueprint/FavoriteButton';
import { BottomBar } from '@/components/shared/BottomBar';
import { FieldError } from '@/components/shared/FieldError';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useWorkshop } from '@/hooks/useWorkshop';
import { isBuildable } from '@/services/buildability';
import { findBlueprint } from '@/services/lookups';
import { spacing } from '@/theme/theme';
import type { RootScreenProps } from '@/types/navigation';

import { AuthorActions } from './components/AuthorActions';
import { BenchNote } from './components/BenchNote';
import { BlueprintHeading } from './components/BlueprintHeading';
import { BuildButtons } from './components/BuildButtons';
import { FactsCard } from './components/FactsCard';
import { MissingBlueprint } from './components/MissingBlueprint';
import { ModelPicture } from './components/ModelPicture';
import { PreviewButton } from './components/PreviewButton';

export function BlueprintDetailScreen({ route }: RootScreenProps<'BlueprintDetail'>): ReactElement {
  const { blueprintId } = route.params;
  const blueprint = useWorkshop((data) => findBlueprint(data, blueprintId));
  const canBuild = useWorkshop((data) => isBuildable(data, blueprintId));
  if (!blueprint) {
    return <MissingBlueprint />;
  }

  return (
    <Screen>
      <ScreenHeader
        trailing={
          <>
            {canBuild ? <PreviewButton blueprintId={blueprintId} /> : null}
            <FavoriteButton blueprintId={blueprintId} />
          </>
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ModelPicture blueprint={blueprint} />
        <BlueprintHeading blueprint={blueprint} />
        <FactsCard blueprint={blueprint} />
        {blueprint.source === 'user' ? <AuthorActions blueprintId={blueprintId} /> : null}
        <BenchNote blueprintId={blueprintId} />
      </ScrollView>
      <BottomBar>
        {canBuild ? (
          <BuildButtons blueprintId={blueprintId} />
        ) : (
          <FieldError message="This blueprint needs at least one part and one step. Tap Edit to add them." />
        )}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
