import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PRESSED_SCALE, TIMING } from '@/lib/motion';
import { DISABLED_OPACITY } from '@/lib/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

export interface TouchableProps extends Pick<PressableProps, 'accessibilityHint' | 'onLayout' | 'hitSlop' | 'testID'> {
  /** The accessible name. */
  label: string;
  /** Every role but `button` and `link` announces `isSelected`. */
  role?: 'button' | 'link' | 'radio' | 'switch' | 'checkbox' | 'tab';
  isSelected?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The one press primitive: it has a label, a role and a state, and scales down while pressed. */
export function Touchable({
  label,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  isBusy = false,
  onPress,
  onLongPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const isLongPress = useRef(false);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));
  const isCheckable = role === 'radio' || role === 'switch' || role === 'checkbox';

  function handleLongPress(): void {
    isLongPress.current = true;
    onLongPress?.();
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      onLongPress={onLongPress && handleLongPress}
      // A browser would follow the release with a click on whatever the long press has opened under the finger.
      onTouchEnd={(event) => {
        if (isLongPress.current) event.preventDefault();
      }}
      onTouchStart={() => {
        isLongPress.current = false;
      }}
      onPressIn={() => pressProgress.set(withTiming(1, TIMING.short))}
      onPressOut={() => pressProgress.set(withTiming(0, TIMING.medium))}
      style={[style, pressStyle]}
    />
  );
}
