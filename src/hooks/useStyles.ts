import type { Theme } from '@/theme/theme';
import { memoizeByReference } from '@/utils/collections';

import { useTheme } from './useTheme';

const memoizeStyleFactory = memoizeByReference(memoizeByReference<Theme, object>);

/** `createStyles` runs once per theme, and all instances of a component share its result. */
export function useStyles<Styles extends object>(createStyles: (theme: Theme) => Styles): Styles {
  return memoizeStyleFactory(createStyles)(useTheme()) as Styles;
}
