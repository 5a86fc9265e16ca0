import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

function getCellPosition(element) {
  const style = StyleSheet.flatten(element.props.style);
  return style?.top === undefined ? getCellPosition(element.parent) : style;
}

/** In screen order. FlashList recycles its cells, so their order in the tree can differ. */
export function listRowLabels(namePattern: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name: namePattern })
    .map((row) => ({ label: row.props.accessibilityLabel, ...getCellPosition(row) }))
    .sort((first, second) => first.top - second.top || first.left - second.left)
    .map(({ label }) => label);
}
