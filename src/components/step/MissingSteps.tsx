import type { ReactElement } from 'react';

import { EmptyScreenContent } from '@/components/illustration/EmptyScreenContent';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';

export function MissingSteps(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <EmptyScreenContent
        illustrationName="pile"
        title="No steps to show"
        message="Edit this blueprint to add its steps, or pick another model."
      />
    </Screen>
  );
}
