import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { createStore } from 'zustand';

import { parseRows } from '@/domain/testing/pattern-rows';

import { PiecePicture } from './piece-picture';
import { renderPieceUri } from './render-piece';

jest.mock('./render-piece');
const renderUri = jest.mocked(renderPieceUri);

beforeEach(() => {
  jest.useFakeTimers();
  renderUri.mockReset().mockImplementation(async (pattern) => pattern.name);
});

function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Shows a pattern named "first", and returns a function that replaces it with one of another name. */
async function showPicture(props: Partial<ComponentProps<typeof PiecePicture>> = {}) {
  const createElement = (name: string) => <PiecePicture pattern={parseRows(['A'], { name })} {...props} />;
  render(createElement('first'));
  fireEvent(screen.getByTestId('piece-picture'), 'layout', { nativeEvent: { layout: { width: 80, height: 60 } } });
  await advanceTime(10);
  return (name: string) => screen.rerender(createElement(name));
}

function getShownUri() {
  return screen.getByTestId('piece-image').props.source[0].uri;
}

test('the first picture is drawn without a delay', async () => {
  await showPicture();
  expect(getShownUri()).toBe('first');
});

test('quick edits are drawn once, after the last', async () => {
  const changePattern = await showPicture();
  for (const name of ['second', 'third', 'fourth']) {
    changePattern(name);
    await advanceTime(400);
  }
  await advanceTime(200);
  expect(renderUri.mock.calls.map(([pattern]) => pattern.name)).toEqual(['first', 'fourth']);
});

test('nothing is drawn during a long stroke', async () => {
  const strokeStore = createStore(() => ({ moveCount: 0 }));
  const changePattern = await showPicture({ subscribeToActivity: strokeStore.subscribe });
  changePattern('second');
  for (let moveCount = 1; moveCount <= 20; moveCount += 1) {
    strokeStore.setState({ moveCount });
    await advanceTime(100);
  }
  expect(getShownUri()).toBe('first');
  await advanceTime(600);
  expect(getShownUri()).toBe('second');
});

test('a picture that finishes after the pattern has changed is not shown', async () => {
  const changePattern = await showPicture();
  let finishRender;
  renderUri.mockImplementationOnce(() => new Promise((resolve) => (finishRender = resolve)));
  changePattern('stale');
  await advanceTime(600);
  changePattern('newest');
  await act(async () => finishRender('stale'));
  expect(getShownUri()).toBe('first');
  await advanceTime(600);
  expect(getShownUri()).toBe('newest');
});

test('the same pattern is not drawn again when its picture mounts again', async () => {
  const pattern = parseRows(['A']);
  await showPicture({ pattern });
  screen.unmount();
  await showPicture({ pattern });
  expect(renderUri).toHaveBeenCalledTimes(1);
});

test('a failed render ends the loading state', async () => {
  renderUri.mockRejectedValue(new Error('out of memory'));
  await showPicture();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});
