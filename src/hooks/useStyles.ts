import { useMemo } from 'react';

import type { Theme } from '@/theme/theme';

import { useTheme } from './useTheme';

export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
