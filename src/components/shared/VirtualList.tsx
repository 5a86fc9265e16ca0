import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentPropsWithRef,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, View } from 'react-native';

const DISABLED_POSITION_TRACKING = { disabled: true };

/** By default the first render adds two rows per commit, each commit with a layout pass. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 16 };

/** FlashList mounts rows for twice this distance beyond the viewport. */
const DRAW_DISTANCE_POINTS = { beforeScroll: 75, afterScroll: 250 };

const ItemCountContext = createContext({ current: 0 });

interface CellProps extends ComponentPropsWithRef<typeof View> {
  index: number;
}

/**
 * FlashList throws when a cell's layout event arrives after `data` has shrunk past its index, as
 * during a quickly typed search: https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({ index, onLayout, ...viewProps }: CellProps): ReactElement {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) {
          onLayout?.(event);
        }
      }}
    />
  );
}

/**
 * With a `keyExtractor`, FlashList can render a cell past the end of shrunken `data`, and throws:
 * https://github.com/Shopify/flash-list/issues/2440
 */
export interface VirtualListProps<Item> extends Omit<
  FlashListProps<Item>,
  'keyExtractor' | 'drawDistance' | 'onScrollBeginDrag'
> {
  ref?: Ref<FlashListRef<Item>>;
}

/** Mounts little more than the visible rows until it is dragged. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCE_POINTS.beforeScroll);
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  function handleDragStart(): void {
    if (!props.horizontal) {
      Keyboard.dismiss();
    }
    setDrawDistance(DRAW_DISTANCE_POINTS.afterScroll);
  }

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        // By default the list scrolls to follow its first visible row when the order changes.
        maintainVisibleContentPosition={DISABLED_POSITION_TRACKING}
        overrideProps={FIRST_RENDER_OPTIONS}
        drawDistance={drawDistance}
        onScrollBeginDrag={handleDragStart}
        {...props}
      />
    </ItemCountContext>
  );
}
