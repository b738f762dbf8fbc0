import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_SCALE = 4;

const createZoom = () => {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  const resetValue = (value, toValue) =>
    Animated.spring(value, { toValue, bounciness: 0, useNativeDriver: true }).start();

  const pinch = Gesture.Pinch()
    .onUpdate(event => scale.setValue(Math.min(Math.max(event.scale, 1), MAX_SCALE)))
    .onEnd(() => resetValue(scale, 1));
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onUpdate(event => offset.setValue({ x: event.translationX, y: event.translationY }))
    .onEnd(() => resetValue(offset, { x: 0, y: 0 }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    transform: [...offset.getTranslateTransform(), { scale }],
  };
};

/** Two fingers magnify and move `children`, which return to their position on release. */
const PinchZoomArea = ({ children }) => {
  const { gesture, transform } = useMemo(createZoom, []);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.area}>
        <Animated.View style={[styles.area, { transform }]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});

export default PinchZoomArea;
