import { Fragment, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

const BEAD_RADIUS = 22;
const BEADS = [
  { x: 50, y: 30, hex: '#EA6A2A' },
  { x: 27, y: 70, hex: '#1F7F7C' },
  { x: 73, y: 70, hex: '#DDA32F' },
];

/** The logo: three glossy beads in a triangle. */
export function PicotMark({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId} cx="38%" cy="32%" fx="38%" fy="32%" r="75%">
            <Stop offset={0} stopColor="white" stopOpacity={0.35} />
            <Stop offset={0.45} stopColor="white" stopOpacity={0} />
            <Stop offset={0.55} stopColor="black" stopOpacity={0} />
            <Stop offset={1} stopColor="black" stopOpacity={0.38} />
          </RadialGradient>
        </Defs>
        {BEADS.map(({ x, y, hex }) => (
          <Fragment key={hex}>
            <Circle cx={x} cy={y} r={BEAD_RADIUS} fill={hex} />
            <Circle cx={x} cy={y} r={BEAD_RADIUS} fill={`url(#${gradientId})`} />
            <Ellipse
              rx={6.5}
              ry={3.6}
              fill="white"
              fillOpacity={0.7}
              transform={`translate(${x - 7} ${y - 11}) rotate(-30)`}
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
