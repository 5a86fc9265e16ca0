import type { ReactElement } from 'react';

import { EmptyScreenContent } from '@/components/illustration/EmptyScreenContent';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';

export function MissingBlueprint(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <EmptyScreenContent
        illustrationName="pile"
        title="This blueprint is gone"
        message="Any builds you finished are still in History."
      />
    </Screen>
  );
}
