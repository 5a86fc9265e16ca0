import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '../VirtualList';

jest.useFakeTimers();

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
