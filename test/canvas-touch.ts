/** Sends touches to a `ZoomableCanvas` through its gesture callbacks. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const CANVAS_SIZE = { width: 390, height: 700 };
export const FRAME_MS = 17;

const STATE_MANAGER = { activate: () => undefined, end: () => undefined, fail: () => undefined };

/** Jest has no layout engine, so a canvas gets its size from here. */
export async function layOutCanvas(name: string | RegExp) {
  fireEvent(await screen.findByRole('img', { name }), 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
}

export function sendTouches(phase: 'Down' | 'Move' | 'Up' | 'Cancelled', points, pointerType = PointerType.TOUCH) {
  const event = {
    changedTouches: points.map((point, id) => ({ ...point, id })),
    numberOfTouches: phase === 'Up' ? 0 : points.length,
    pointerType,
  };
  return act(async () => {
    getByGestureTestId('canvas').handlers[`onTouches${phase}`](event, STATE_MANAGER);
    await jest.advanceTimersByTimeAsync(FRAME_MS);
  });
}

/** Each step lists the position of every finger. The fingers press at the first step and lift after the last. */
export async function performTouch(steps, pointerType = PointerType.TOUCH) {
  for (const [index, points] of steps.entries()) {
    await sendTouches(points.length > (steps[index - 1]?.length ?? 0) ? 'Down' : 'Move', points, pointerType);
  }
  await sendTouches('Up', steps.at(-1), pointerType);
}
