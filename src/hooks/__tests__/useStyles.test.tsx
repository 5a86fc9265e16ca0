import { renderHook } from '@testing-library/react-native';

import { darkTheme, lightTheme } from '@/theme/theme';

import { useStyles } from '../useStyles';
import { ThemeContext } from '../useTheme';

const createStyles = ({ colors }) => ({ label: { color: colors.text } });

function renderStyles(theme) {
  const wrapper = ({ children }) => <ThemeContext value={theme}>{children}</ThemeContext>;
  return renderHook(() => useStyles(createStyles), { wrapper }).result.current;
}

it('shares one result between the instances of a component', () => {
  expect(renderStyles(lightTheme)).toBe(renderStyles(lightTheme));
});

it('creates the styles anew for another theme', () => {
  renderStyles(lightTheme);

  expect(renderStyles(darkTheme).label.color).toBe(darkTheme.colors.text);
});
