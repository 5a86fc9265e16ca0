import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { AppText } from '@/components/shared/AppText';
import { BottomBar } from '@/components/shared/BottomBar';
import { Button } from '@/components/shared/Button';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWorkshop } from '@/hooks/useWorkshop';
import { findBlueprint, findOpenSession } from '@/services/lookups';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import type { WorkshopData } from '@/types/workshop';

function findHint(data: WorkshopData, blueprintId: string): string | undefined {
  if (!findBlueprint(data, blueprintId)) {
    return "This blueprint was deleted, so it can't be built again.";
  }
  const openSession = findOpenSession(data, blueprintId);
  return openSession && `Continues your build in progress at step ${openSession.currentStep}.`;
}

export function BuildAgainBar({ blueprintId }: { blueprintId: string }): ReactElement {
  const navigation = useRootNavigation();
  const isDeleted = useWorkshop((data) => !findBlueprint(data, blueprintId));
  const hint = useWorkshop((data) => findHint(data, blueprintId));

  return (
    <BottomBar>
      {hint ? (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {hint}
        </AppText>
      ) : null}
      <Button
        label="Build again"
        icon={RotateCcw}
        disabled={isDeleted}
        onPress={() => navigation.navigate('BuildSteps', { blueprintId })}
      />
    </BottomBar>
  );
}
