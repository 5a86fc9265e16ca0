import type { ReactElement } from 'react';

import { BrickIllustration } from '@/components/illustration/BrickIllustration';
import { Button } from '@/components/shared/Button';
import { useOpenCatalog } from '@/hooks/useOpenCatalog';
import { useTheme } from '@/hooks/useTheme';

import { StreakHero } from './StreakHero';

export function NoStreakTile({ hasLapsed }: { hasLapsed: boolean }): ReactElement {
  const { isDark } = useTheme();
  const openCatalog = useOpenCatalog();
  return (
    <StreakHero
      dayCount={0}
      message={
        hasLapsed ? 'Complete a step to start a new streak.' : 'Start a build to begin your streak.'
      }
      renderPicture={(size) => <BrickIllustration name="chart" size={size} />}
      footer={
        <Button
          label="Browse the catalog"
          variant={isDark ? 'primary' : 'secondary'}
          onPress={openCatalog}
        />
      }
    />
  );
}
