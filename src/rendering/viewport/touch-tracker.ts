/** The state machine that tells drawing, panning, pinching and tapping apart. Every function is a worklet. */
import type { ScreenPoint } from './viewport';

const MAX_TAP_DURATION_MS = 350;
/** Points that a finger may travel and still count as stationary. */
export const TOUCH_SLOP = 10;

export interface Touch {
  id: number;
  x: number;
  y: number;
}

interface TrackedTouch extends Touch {
  startX: number;
  startY: number;
}

export interface TouchState {
  /** A stylus that draws ignores other touches, which are the resting hand. */
  mode: 'idle' | 'draw' | 'stylusDraw' | 'transform';
  touches: TrackedTouch[];
  maxTouchCount: number;
  startTime: number;
  hasMoved: boolean;
}

export type TouchAction =
  | { type: 'drawStart' | 'drawMove'; point: ScreenPoint }
  | { type: 'drawEnd' | 'drawCancel' | 'transformEnd' }
  | { type: 'transform'; source: ScreenPoint; target: ScreenPoint; zoomFactor: number }
  | { type: 'tap'; point: ScreenPoint; touchCount: number };

export interface TouchTransition {
  state: TouchState;
  action: TouchAction | null;
}

export const IDLE_TOUCH_STATE: TouchState = {
  mode: 'idle',
  touches: [],
  maxTouchCount: 0,
  startTime: 0,
  hasMoved: false,
};

function getMidpoint([first, second = first]: Touch[]): ScreenPoint {
  'worklet';
  return { screenX: (first.x + second.x) / 2, screenY: (first.y + second.y) / 2 };
}

function getSpan([first, second = first]: Touch[]): number {
  'worklet';
  return Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1);
}

function isDrawing(state: TouchState): boolean {
  'worklet';
  return state.mode === 'draw' || state.mode === 'stylusDraw';
}

/** `singleTouchMode` is what one touch does if it is the first. */
export function trackTouchesDown(
  state: TouchState,
  changedTouches: Touch[],
  singleTouchMode: TouchState['mode'],
  time: number,
): TouchTransition {
  'worklet';
  if (state.mode === 'stylusDraw') return { state, action: null };
  const addedTouches = changedTouches.filter(({ id }) => state.touches.every((touch) => touch.id !== id));
  const touches = [...state.touches, ...addedTouches.map(({ id, x, y }) => ({ id, x, y, startX: x, startY: y }))];
  const nextState = {
    mode: touches.length === 1 ? singleTouchMode : 'transform',
    touches,
    maxTouchCount: Math.max(state.maxTouchCount, touches.length),
    startTime: state.mode === 'idle' ? time : state.startTime,
    hasMoved: state.hasMoved,
  };
  if (isDrawing(nextState)) return { state: nextState, action: { type: 'drawStart', point: getMidpoint(touches) } };
  return { state: nextState, action: isDrawing(state) ? { type: 'drawCancel' } : null };
}

export function trackTouchesMove(state: TouchState, changedTouches: Touch[]): TouchTransition {
  'worklet';
  if (state.mode === 'idle') return { state, action: null };
  const touches = state.touches.map((touch) => {
    const { x, y } = changedTouches.find(({ id }) => id === touch.id) ?? touch;
    return { ...touch, x, y };
  });
  const hasMoved =
    state.hasMoved || touches.some(({ x, y, startX, startY }) => Math.hypot(x - startX, y - startY) > TOUCH_SLOP);
  const nextState = { ...state, touches, hasMoved };
  if (isDrawing(state)) return { state: nextState, action: { type: 'drawMove', point: getMidpoint(touches) } };
  if (!hasMoved) return { state, action: null };
  const zoomFactor = getSpan(touches) / getSpan(state.touches);
  return {
    state: nextState,
    action: { type: 'transform', source: getMidpoint(state.touches), target: getMidpoint(touches), zoomFactor },
  };
}

export function trackTouchesUp(state: TouchState, changedTouches: Touch[], time: number): TouchTransition {
  'worklet';
  const touches = state.touches.filter((touch) => changedTouches.every(({ id }) => id !== touch.id));
  if (state.mode === 'idle' || touches.length > 0) return { state: { ...state, touches }, action: null };
  if (isDrawing(state)) return { state: IDLE_TOUCH_STATE, action: { type: 'drawEnd' } };
  if (state.hasMoved) return { state: IDLE_TOUCH_STATE, action: { type: 'transformEnd' } };
  const isTap = time - state.startTime <= MAX_TAP_DURATION_MS;
  return {
    state: IDLE_TOUCH_STATE,
    action: isTap ? { type: 'tap', point: getMidpoint(state.touches), touchCount: state.maxTouchCount } : null,
  };
}

export function trackTouchesCancelled(state: TouchState): TouchTransition {
  'worklet';
  return { state: IDLE_TOUCH_STATE, action: isDrawing(state) ? { type: 'drawCancel' } : null };
}
