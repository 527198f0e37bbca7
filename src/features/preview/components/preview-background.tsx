import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Pattern, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { Background } from '../backgrounds';

const WEAVE_TILE_SIZE = 36;
/** Uneven spacing makes the threads read as cloth and not as graph paper. */
const WEAVE_PATH = [1, 4, 6, 10, 13, 15, 19, 22, 25, 27, 31, 34]
  .map((offset) => `M${offset} 0v${WEAVE_TILE_SIZE}M0 ${offset}h${WEAVE_TILE_SIZE}`)
  .join('');

/** The surface on which the piece lies, lit from its middle. */
export function PreviewBackground({ background }: { background: Background }): ReactNode {
  const lightId = useId();
  const weaveId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg key={background.id} width="100%" height="100%">
        <Defs>
          <RadialGradient id={lightId} cx="50%" cy="45%" r="70%">
            <Stop offset={0} stopColor={background.centerColor} />
            <Stop offset={1} stopColor={background.edgeColor} />
          </RadialGradient>
          <Pattern id={weaveId} width={WEAVE_TILE_SIZE} height={WEAVE_TILE_SIZE} patternUnits="userSpaceOnUse">
            <Path d={WEAVE_PATH} stroke={background.threadColor} strokeOpacity={0.06} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${lightId})`} />
        {background.threadColor !== undefined && <Rect width="100%" height="100%" fill={`url(#${weaveId})`} />}
      </Svg>
    </View>
  );
}

/** Fades out a zoomed piece behind the header, so that the title stays legible. It fills its parent. */
export function HeaderScrim({ background }: { background: Background }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg key={background.id} width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background.edgeColor} />
            <Stop offset={0.65} stopColor={background.edgeColor} stopOpacity={0.85} />
            <Stop offset={1} stopColor={background.edgeColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
