import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SPRING } from '@/theme/tokens';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  placeholderUri: string | null;
  onError(): void;
}

export function ZoomableImage({ uri, placeholderUri, onError }: ZoomableImageProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const maxOffset = (length * Math.max(scale.get() - 1, 0)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        'worklet';
        scale.set(withSpring(scale.get() > 1.1 ? 1 : DOUBLE_TAP_SCALE, SPRING));
      }),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.fill, animatedStyle]}>
        <Image
          accessibilityLabel="Photo"
          source={{ uri }}
          placeholder={placeholderUri}
          placeholderContentFit="contain"
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          onError={onError}
          style={styles.fill}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
