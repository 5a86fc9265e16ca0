import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

function getCellTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}

/** In screen order. FlashList recycles its cells, so their order in the tree can differ. */
export function listRowLabels(namePattern: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name: namePattern })
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((row) => row.props.accessibilityLabel);
}
