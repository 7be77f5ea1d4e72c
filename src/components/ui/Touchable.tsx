import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/theme/tokens';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A control that shrinks slightly while pressed. The spring obeys the reduced motion setting. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: (disabled ? 0.4 : 1) - pressProgress.get() * 0.2,
    transform: [{ scale: 1 - pressProgress.get() * 0.03 }],
  }));
  return (
    <SpringPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, animatedStyle]}
    />
  );
}
