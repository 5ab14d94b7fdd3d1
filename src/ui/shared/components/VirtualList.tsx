import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ComponentProps, type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// FlashList 2.3 throws if a cell's layout event arrives after the data has shrunk below the cell's
// index, so a cell reports only to its latest handler, and only while it is mounted.
function Cell({ onLayout, ...props }: ComponentProps<typeof View>): ReactNode {
  const layoutHandler = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => layoutHandler.current?.(event)} />;
}

/** Use this instead of FlashList itself. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
