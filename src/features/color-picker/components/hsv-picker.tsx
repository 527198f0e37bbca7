import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { ArrowDirection } from '@/components/use-arrow-keys';
import { createStyles } from '@/components/use-theme';
import { convertHexToHsv, convertHsvToHex, type Hsv } from '@/domain/color/hsv';
import { clampNumber } from '@/domain/math';
import { applyOpacity, RADIUS, SIZE, SPACING } from '@/lib/theme';

import { PANEL_HEIGHT } from './choice-grids';
import { PickerSurface } from './picker-surface';

const HUE_TRACK_HEIGHT = 18;
const SHADE_STEP = 0.05;
const HUE_STEP = 0.02;

type GradientStops = readonly (readonly [color: string, opacity: number])[];

const HUE_STOPS: GradientStops = ['red', 'yellow', 'lime', 'cyan', 'blue', 'magenta', 'red'].map((color) => [color, 1]);
const SATURATION_STOPS: GradientStops = [1, 0].map((opacity) => ['white', opacity]);
const VALUE_STOPS: GradientStops = [0, 1].map((opacity) => ['black', opacity]);

function GradientFill({ stops, isVertical = false }: { stops: GradientStops; isVertical?: boolean }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2={isVertical ? '0' : '1'} y2={isVertical ? '1' : '0'}>
            {stops.map(([color, opacity], index) => (
              <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface HsvPickerProps {
  hsv: SharedValue<Hsv>;
  /** The committed color, for screen readers. */
  hex: string;
  /** Runs when the finger lifts. */
  onChange: (hex: string) => void;
}

export function HsvPicker({ hsv, hex, onChange }: HsvPickerProps): ReactNode {
  const styles = useStyles();
  const committedHsv = convertHexToHsv(hex);
  const shadeThumb = useDerivedValue(() => {
    const color = hsv.get();
    return { x: color.saturation, y: 1 - color.value, hex: convertHsvToHex(color) };
  });
  const hueThumb = useDerivedValue(() => {
    const { hue } = hsv.get();
    return { x: hue, y: 0.5, hex: convertHsvToHex({ hue, saturation: 1, value: 1 }) };
  });
  const hueStyle = useAnimatedStyle(() => ({ backgroundColor: hueThumb.get().hex }));

  const moveShade = (x: number, y: number): void => {
    'worklet';
    hsv.set({ hue: hsv.get().hue, saturation: x, value: 1 - y });
  };
  const moveHue = (hue: number): void => {
    'worklet';
    hsv.set({ ...hsv.get(), hue });
  };
  const commitColor = (): void => {
    'worklet';
    scheduleOnRN(onChange, convertHsvToHex(hsv.get()));
  };

  function selectColor(color: Hsv): void {
    hsv.set(color);
    onChange(convertHsvToHex(color));
  }

  function stepShade({ x, y }: ArrowDirection): void {
    const { hue, saturation, value } = hsv.get();
    selectColor({
      hue,
      saturation: clampNumber(saturation + x * SHADE_STEP, 0, 1),
      value: clampNumber(value + y * SHADE_STEP, 0, 1),
    });
  }

  function stepHue({ x, y }: ArrowDirection): void {
    const color = hsv.get();
    selectColor({ ...color, hue: clampNumber(color.hue + (x + y) * HUE_STEP, 0, 1) });
  }

  return (
    <View style={styles.picker}>
      <PickerSurface
        label="Shade"
        value={committedHsv.value}
        thumb={shadeThumb}
        onMove={moveShade}
        onRelease={commitColor}
        onStep={stepShade}
        style={styles.shadeSurface}
      >
        <Animated.View style={[styles.shadeGradient, hueStyle]}>
          <GradientFill stops={SATURATION_STOPS} />
          <GradientFill stops={VALUE_STOPS} isVertical />
        </Animated.View>
        <View style={styles.shadeBorder} />
      </PickerSurface>
      <PickerSurface
        label="Hue"
        value={committedHsv.hue}
        thumb={hueThumb}
        onMove={moveHue}
        onRelease={commitColor}
        onStep={stepHue}
        style={styles.hueSurface}
      >
        <View style={styles.hueTrack}>
          <GradientFill stops={HUE_STOPS} />
        </View>
      </PickerSurface>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { height: PANEL_HEIGHT, gap: SPACING.small },
  shadeSurface: { flex: 1, borderRadius: RADIUS.button },
  shadeGradient: { flex: 1, borderRadius: RADIUS.button, overflow: 'hidden' },
  shadeBorder: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.12),
  },
  hueSurface: { height: SIZE.target, justifyContent: 'center', borderRadius: RADIUS.button },
  hueTrack: { height: HUE_TRACK_HEIGHT, borderRadius: RADIUS.round, overflow: 'hidden' },
}));
