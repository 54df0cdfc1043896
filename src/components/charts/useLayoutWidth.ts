import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** Returns a view's width and its `onLayout`. Until measured, it is the window's less `inset`. */
export function useLayoutWidth(inset = 0): [number, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - inset);
  // A screen that is covered by another can report a width of zero.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
