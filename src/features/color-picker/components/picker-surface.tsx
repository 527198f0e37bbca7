import { type ReactNode, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type DerivedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { type ArrowDirection, useArrowKeys } from '@/components/use-arrow-keys';
import { clampNumber } from '@/domain/math';
import { RADIUS, SHADOW, THEMES } from '@/lib/theme';
import { usePreventFling } from '@/lib/use-prevent-fling';

const THUMB_SIZE = 28;

/** `x` and `y` are fractions of the surface's size. */
export interface Thumb {
  x: number;
  y: number;
  hex: string;
}

interface PickerSurfaceProps {
  label: string;
  /** What a screen reader announces, from 0 to 1. */
  value: number;
  thumb: DerivedValue<Thumb>;
  /** A worklet. `x` and `y` run from 0 to 1. */
  onMove: (x: number, y: number) => void;
  /** A worklet. */
  onRelease: () => void;
  /** Runs for an arrow key. A screen reader's increment and decrement count as up and down. */
  onStep: (direction: ArrowDirection) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A gradient with a thumb that follows a finger on the UI thread. */
export function PickerSurface({
  label,
  value,
  thumb,
  onMove,
  onRelease,
  onStep,
  style,
  children,
}: PickerSurfaceProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const surfaceRef = useRef<View>(null);
  usePreventFling(surfaceRef);
  const focusProps = useArrowKeys(onStep);

  const moveThumb = ({ x, y }: { x: number; y: number }): void => {
    'worklet';
    const { width, height } = size.get();
    onMove(clampNumber(x / width, 0, 1), clampNumber(y / height, 0, 1));
  };
  // With no minimum distance, the gesture activates before the scroll view around it does.
  const gesture = Gesture.Pan()
    .withTestId(label)
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb)
    .onFinalize(onRelease);

  const thumbStyle = useAnimatedStyle(() => {
    const { width, height } = size.get();
    const { x, y, hex } = thumb.get();
    return { backgroundColor: hex, transform: [{ translateX: x * width }, { translateY: y * height }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...focusProps}
        ref={surfaceRef}
        accessible
        // iOS gives `role="slider"` no adjustable trait, without which VoiceOver cannot change the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep({ x: 0, y: nativeEvent.actionName === 'increment' ? 1 : -1 })
        }
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
        style={style}
      >
        {children}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: -THUMB_SIZE / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: THEMES.light.colors.surface,
    boxShadow: `${SHADOW.resting}, ${SHADOW.raised}`,
  },
});
