/** How one bead looks. Every shader that draws beads includes this source. */
import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

import type { BeadShape } from '@/domain/pattern/types';

/** `cornerRadius` is a fraction of the shorter half side. `taper` narrows the top. `curvature` also shades along the hole. */
const BEAD_PROFILES: Record<BeadShape, [cornerRadius: number, taper: number, curvature: number]> = {
  cylinder: [0.56, 0, 0.25],
  round: [0.96, 0, 1],
  cube: [0.26, 0, 0.1],
  drop: [1, 0.42, 1],
  bugle: [0.4, 0, 0.1],
};

/**
 * Points are in millimeters from the bead's center, with x along the hole. `pixelSize` is millimeters a pixel.
 * `gloss` runs from 0 to 1, and scales the highlight.
 */
export const BEAD_SHADING_SOURCE = `
uniform float2 beadHalfSize;
uniform float3 beadProfile;

float getBeadDistance(float2 point) {
  float narrowing = 1 - beadProfile.y * smoothstep(-0.5, 1.2, -point.y / beadHalfSize.y);
  float radius = beadProfile.x * min(beadHalfSize.x, beadHalfSize.y);
  float2 corner = abs(float2(point.x / narrowing, point.y)) - beadHalfSize + radius;
  return length(max(corner, 0)) + min(max(corner.x, corner.y), 0) - radius;
}

float getCoverage(float edgeDistance, float pixelSize) {
  return saturate(0.5 - edgeDistance / pixelSize);
}

float4 shadeBead(float2 point, float edgeDistance, float3 color, float gloss, float pixelSize) {
  float2 unit = point / beadHalfSize;
  float curvature = beadProfile.z;
  float shadow = 0.27 * smoothstep(0.2, 1.1, unit.y) + 0.14 * smoothstep(0.65, 1.05, -unit.y)
    + 0.2 * curvature * smoothstep(0.35, 1.1, abs(unit.x));
  float glossY = unit.y + 0.56 - 0.1 * curvature;
  float sheen = 0.13 * (1 - smoothstep(0, 0.42, abs(glossY)));
  float glossX = max(abs(unit.x) - 0.48 + 0.36 * curvature, 0) * beadHalfSize.x / beadHalfSize.y;
  float highlight = (0.36 + 0.2 * curvature) * (1 - smoothstep(0.04, 0.075 + 0.11 * curvature, length(float2(glossX, glossY))));
  float3 shaded = mix(color * (1 - shadow), float3(1), sheen + gloss * highlight);

  float isDark = 1 - smoothstep(0.1, 0.22, dot(color, float3(0.3, 0.59, 0.11)));
  float3 edgeColor = mix(color * 0.7, color + 0.26, isDark);
  float edgeWidth = max(0.05 * min(beadHalfSize.x, beadHalfSize.y), 0.6 * pixelSize);
  shaded = mix(edgeColor, shaded, 0.25 + 0.75 * getCoverage(edgeDistance + edgeWidth, pixelSize));
  return float4(shaded, 1) * getCoverage(edgeDistance, pixelSize);
}
`;

/** Returns the values of the uniforms of `BEAD_SHADING_SOURCE`, in their order. */
export function getBeadUniforms(shape: BeadShape, length: number, diameter: number): number[] {
  return [length / 2, diameter / 2, ...BEAD_PROFILES[shape]];
}

export function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error('The SkSL source did not compile');
  return effect;
}
