import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '../../ui/theme';

type Props = {
  /** Of the picture that `children` centre in the view. It bounds panning. */
  aspectRatio: number;
  children: ReactNode;
};

type Zoom = { scale: number; translateX: number; translateY: number };

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ aspectRatio, children }: Props): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue<Zoom>({ scale: 1, translateX: 0, translateY: 0 });
  const pictureWidth = Math.min(width, height * aspectRatio);

  const clampZoom = ({ scale, translateX, translateY }: Zoom): Zoom => {
    'worklet';
    const maxX = Math.max(0, (pictureWidth * scale - width) / 2);
    const maxY = Math.max(0, ((pictureWidth / aspectRatio) * scale - height) / 2);
    return {
      scale,
      translateX: clamp(translateX, -maxX, maxX),
      translateY: clamp(translateY, -maxY, maxY),
    };
  };

  /** The point at `focalX` and `focalY` keeps its position on the screen. */
  const getZoomAround = (focalX: number, focalY: number, scale: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const offsetX = focalX - width / 2;
    const offsetY = focalY - height / 2;
    return clampZoom({
      scale,
      translateX: offsetX + ((current.translateX - offsetX) * scale) / current.scale,
      translateY: offsetY + ((current.translateY - offsetY) * scale) / current.scale,
    });
  };

  const pinchGesture = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      zoom.set(getZoomAround(focalX, focalY, clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE)));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, translateX, translateY } = zoom.get();
      zoom.set(
        clampZoom({ scale, translateX: translateX + changeX, translateY: translateY + changeY }),
      );
    },
  });
  const doubleTapGesture = useTapGesture({
    maxDistance: 24,
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextZoom = getZoomAround(x, y, zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE);
      zoom.set(withTiming(nextZoom, { duration: DURATION_MS.medium }));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, translateX, translateY } = zoom.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
