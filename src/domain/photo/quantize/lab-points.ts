/** D65 Lab, warped by the weights of CIEDE2000 so that Euclidean distance approximates that difference. */

export interface LabPoints {
  l: Int32Array;
  a: Int32Array;
  b: Int32Array;
}

/** Coordinates have this many integer steps a Lab unit, because an interpreter handles integers faster than floats. */
export const LAB_SCALE = 16;
const CHROMA_WEIGHT = 0.045;
const MAX_CHROMA = 140;

const LINEAR_VALUES = Float64Array.from({ length: 256 }, (_, value) =>
  value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
);

/** 1 + G of CIEDE2000 by chroma, which stretches the a axis near gray. */
const A_AXIS_SCALES = Float64Array.from(
  { length: MAX_CHROMA },
  (_, chroma) => 1.5 - 0.5 * Math.sqrt(chroma ** 7 / (chroma ** 7 + 25 ** 7)),
);

/** Integrates 1 / SL of CIEDE2000, which compresses the darkest and lightest tones. */
function buildLightnessTable(): Int32Array {
  let sum = 0;
  return Int32Array.from({ length: 101 * LAB_SCALE }, (_, step) => {
    const squaredOffset = (step / LAB_SCALE - 50) ** 2;
    sum += 1 / (1 + (0.015 * squaredOffset) / Math.sqrt(20 + squaredOffset));
    return sum;
  });
}

const WARPED_LIGHTNESSES = buildLightnessTable();

function applyLabCurve(value: number): number {
  return value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116;
}

/** Converts the mean sRGB color of each bin. culori would allocate several objects for each. */
export function convertMeansToLab([redSums, greenSums, blueSums]: Uint32Array[], pixelCounts: Int32Array): LabPoints {
  const binCount = pixelCounts.length;
  const [l, a, b] = [new Int32Array(binCount), new Int32Array(binCount), new Int32Array(binCount)];
  for (let bin = 0; bin < binCount; bin += 1) {
    const pixelCount = pixelCounts[bin];
    const red = LINEAR_VALUES[(redSums[bin] / pixelCount + 0.5) | 0];
    const green = LINEAR_VALUES[(greenSums[bin] / pixelCount + 0.5) | 0];
    const blue = LINEAR_VALUES[(blueSums[bin] / pixelCount + 0.5) | 0];
    const x = applyLabCurve(0.43395 * red + 0.37621 * green + 0.18984 * blue);
    const y = applyLabCurve(0.21267 * red + 0.71515 * green + 0.07218 * blue);
    const z = applyLabCurve(0.01776 * red + 0.10947 * green + 0.87277 * blue);
    const labA = 500 * (x - y);
    const labB = 200 * (y - z);
    const stretchedA = labA * A_AXIS_SCALES[Math.sqrt(labA * labA + labB * labB) | 0];
    const weightedChroma = CHROMA_WEIGHT * Math.sqrt(stretchedA * stretchedA + labB * labB);
    const chromaScale = weightedChroma > 0 ? (LAB_SCALE * Math.log1p(weightedChroma)) / weightedChroma : 0;
    l[bin] = WARPED_LIGHTNESSES[(LAB_SCALE * (116 * y - 16)) | 0];
    a[bin] = stretchedA * chromaScale;
    b[bin] = labB * chromaScale;
  }
  return { l, a, b };
}
