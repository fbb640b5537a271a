import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { moveViewport } from '../utils/framing';

// An image is decoded at its layout size, so a larger layout keeps it sharp when zoomed.
const LAYOUT_SCALE = 2;

/**
 * Fills its parent, and lets the user drag and pinch `children`, a photo of `photoSize`, behind the
 * square `frame`. `viewport` is a shared value, as described in utils/framing.js.
 */
export function ZoomablePhoto({ photoSize, frame, viewport, children }) {
  const frameSize = frame.width;
  const pixelScale = (LAYOUT_SCALE * frameSize) / Math.min(photoSize.width, photoSize.height);
  const width = photoSize.width * pixelScale;
  const height = photoSize.height * pixelScale;
  const left = frame.left + (frameSize - width) / 2;
  const top = frame.top + (frameSize - height) / 2;

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const change = { moveX: changeX / frameSize, moveY: changeY / frameSize };
      viewport.set(moveViewport(viewport.get(), photoSize, change));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    viewport.set(moveViewport(viewport.get(), photoSize, { scale: scaleChange }));
  });

  const transformStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = viewport.get();
    return {
      transform: [
        { translateX: x * frameSize },
        { translateY: y * frameSize },
        { scale: zoom / LAYOUT_SCALE },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.surface]}>
        <Animated.View style={[styles.photo, { left, top, width, height }, transformStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  photo: { position: 'absolute', pointerEvents: 'none' },
});
