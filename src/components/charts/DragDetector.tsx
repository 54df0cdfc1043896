import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playHaptic } from '../../utils/feedback';

const DRAG_THRESHOLD = 8;

interface DragDetectorProps {
  /** Maps a horizontal position within `children` to the index of a data point. */
  findIndex: (x: number) => number;
  /** Receives the index under the finger during a drag, and null when it ends. */
  onSelect: (index: number | null) => void;
  children: ReactElement;
}

/** Reads a chart by dragging sideways. A vertical movement is left to the enclosing ScrollView. */
export function DragDetector({ findIndex, onSelect, children }: DragDetectorProps): ReactElement {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(({ x }) => {
      playHaptic('tap');
      onSelect(findIndex(x));
    })
    .onUpdate(({ x }) => onSelect(findIndex(x)))
    .onFinalize(() => onSelect(null));
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
