import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';

import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findOpenSession } from '@/services/lookups';

export function BuildStepsBar({ blueprintId }: { blueprintId: string }): ReactElement {
  const navigation = useRootNavigation();
  const hasOpenSession = useWorkshop((data) => findOpenSession(data, blueprintId) !== undefined);

  function openBuildSteps(): void {
    // `popTo` returns to Build Steps if that is in the stack, and otherwise replaces this screen.
    navigation.popTo('BuildSteps', { blueprintId });
  }

  return (
    <BottomBar>
      <Button
        label={hasOpenSession ? 'Resume Build' : 'Start Build'}
        trailingIcon={ArrowRight}
        onPress={openBuildSteps}
      />
    </BottomBar>
  );
}
