import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { Chip } from '@/components/shared/Chip';
import { IconButton } from '@/components/shared/IconButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';

/** With large text the header has room for its icon only. */
export function PreviewButton({ blueprintId }: { blueprintId: string }): ReactElement {
  const navigation = useRootNavigation();
  const { shadow } = useTheme();
  const Control = useScreenLayout().hasLargeText ? IconButton : Chip;
  return (
    <Control
      label="Preview steps"
      icon={BookOpen}
      onPress={() => navigation.navigate('StepPreview', { blueprintId })}
      style={{ boxShadow: shadow }}
    />
  );
}
