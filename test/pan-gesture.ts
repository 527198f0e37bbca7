import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FRAME_MS } from './canvas-touch';

/** Runs a whole pan gesture, whose events all carry `position`. */
export function performPan(testId: string, position: { x?: number; y?: number; translationY?: number }) {
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({ state, ...position }));
  return act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(FRAME_MS);
  });
}
