import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width (0 before its first layout) and the `onLayout` handler that measures it. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    // A hidden screen can report 0. Keeping the last width avoids a second render on return.
    if (event.nativeEvent.layout.width > 0) {
      setWidth(event.nativeEvent.layout.width);
    }
  }, []);
  return [width, handleLayout];
}
