import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { VirtualList } from '../VirtualList';

function createList(data) {
  return <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores a layout event of a row that has been removed', () => {
  render(createList(['first', 'second']));
  const { onLayout } = screen.root.find(({ type, props }) => {
    return type === 'View' && props.onLayout && props.style?.top > 0;
  }).props;

  screen.rerender(createList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});

it('mounts more rows beyond the viewport once it is dragged', () => {
  render(createList(Array(100).fill('row')));
  act(() => jest.runAllTimers());
  const initialRows = screen.getAllByText('row');

  fireEvent(initialRows[0], 'scrollBeginDrag');

  expect(screen.getAllByText('row').length).toBeGreaterThan(initialRows.length);
});

it('dismisses the keyboard when it is dragged', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(createList(['row']));

  fireEvent(screen.getByText('row'), 'scrollBeginDrag');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
