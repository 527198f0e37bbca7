import * as Speech from 'expo-speech';

import { speakText } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

function startUtterance() {
  jest.clearAllMocks();
  const handlers = { onDone: jest.fn(), onError: jest.fn() };
  const stopUtterance = speakText('3 Red.', handlers);
  return { ...handlers, stopUtterance, options: jest.mocked(Speech.speak).mock.calls[0][1] };
}

test('the end of an utterance calls onDone', () => {
  const { options, onDone } = startUtterance();
  options?.onDone?.();
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('stopping an utterance stops the engine', () => {
  startUtterance().stopUtterance();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('an error from a stopped utterance is ignored', () => {
  const { options, onError, stopUtterance } = startUtterance();
  stopUtterance();
  options?.onError?.(new Error('interrupted'));
  expect(onError).not.toHaveBeenCalled();
});

test('stopping a finished utterance does not interrupt a later one', () => {
  const { options, stopUtterance } = startUtterance();
  options?.onDone?.();
  stopUtterance();
  expect(Speech.stop).not.toHaveBeenCalled();
});
