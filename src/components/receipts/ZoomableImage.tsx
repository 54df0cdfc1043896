import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its parent. Pinch or double-tap zooms, and dragging pans. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactElement {
  const scale = useSharedValue(1);
  const frame = useSharedValue({ width: 0, height: 0 });
  /** The point of the image at the frame's centre, from −1 to 1 across the hidden overflow. */
  const position = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overflowRatio = (scale.get() - 1) / 2;
    if (overflowRatio <= 0) return;
    const { x, y } = position.get();
    position.set({
      x: clamp(x + changeX / (frame.get().width * overflowRatio), -1, 1),
      y: clamp(y + changeY / (frame.get().height * overflowRatio), -1, 1),
    });
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));

  const zoomStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: position.get().x * frame.get().width * overflowRatio },
        { translateY: position.get().y * frame.get().height * overflowRatio },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}>
        <Animated.Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="contain"
          onError={onError}
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
