import { memo, type ReactElement } from 'react';

import { FavoriteButton } from '@/components/blueprint/FavoriteButton';
import { BottomBar } from '@/components/shared/BottomBar';
import { FieldError } from '@/components/shared/FieldError';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useWorkshop } from '@/hooks/useWorkshop';
import { isBuildable } from '@/services/buildability';
import { findBlueprint } from '@/services/lookups';
import type { RootScreenProps } from '@/types/navigation';

import { BlueprintOverview } from './components/BlueprintOverview';
import { BuildButtons } from './components/BuildButtons';
import { PreviewButton } from './components/PreviewButton';

export function BlueprintDetailScreen({ route }: RootScreenProps<'BlueprintDetail'>): ReactElement {
  return <BlueprintDetail blueprintId={route.params.blueprintId} />;
}

// Pause and Save return here with a new `route` object that has the same parameters.
const BlueprintDetail = memo(function BlueprintDetail({
  blueprintId,
}: {
  blueprintId: string;
}): ReactElement | null {
  const blueprint = useWorkshop((data) => findBlueprint(data, blueprintId));
  const canBuild = useWorkshop((data) => isBuildable(data, blueprintId));
  if (!blueprint) {
    return null;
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
      <BlueprintOverview blueprint={blueprint} />
      <BottomBar>
        {canBuild ? (
          <BuildButtons blueprintId={blueprintId} />
        ) : (
          <FieldError message="This blueprint needs at least one part and one step. Tap Edit to add them." />
        )}
      </BottomBar>
    </Screen>
  );
});
