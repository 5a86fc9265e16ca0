import type { Theme } from '@/theme/theme';
import { memoizeByReference } from '@/utils/collections';

import { useTheme } from './useTheme';

const getMemoizedFactory = memoizeByReference((createStyles: (theme: Theme) => object) =>
  memoizeByReference(createStyles),
);

/** `createStyles` runs once per theme, and all instances of a component share its result. */
export function useStyles<Styles extends object>(createStyles: (theme: Theme) => Styles): Styles {
  const getStyles = getMemoizedFactory(createStyles);
  return getStyles(useTheme()) as Styles;
}
