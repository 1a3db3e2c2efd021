import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * The container of a FlashList row. A phone can deliver a layout event after its row was removed,
 * and FlashList then throws "index out of bounds" (Shopify/flash-list#2291), so it is dropped.
 */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ComponentProps<typeof View> & { index: number }): ReactElement {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return <View {...viewProps} onLayout={(event) => isMounted.current && onLayout?.(event)} />;
}
