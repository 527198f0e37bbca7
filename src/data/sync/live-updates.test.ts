import { openWebSocket, subscribeToLiveUpdates } from './live-updates';

beforeEach(() => jest.useFakeTimers());

function subscribeWithMockSockets() {
  const sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  const onChange = jest.fn();
  const options = { apiUrl: 'https://api.picot.test/', token: 'secret', openSocket: openWebSocket, onChange };
  return { sockets, onChange, unsubscribe: subscribeToLiveUpdates(options) };
}

test('the token travels in the first message, not in the URL', () => {
  const [socket] = subscribeWithMockSockets().sockets;
  socket.onopen();
  expect(socket.url).toBe('wss://api.picot.test/sync/live');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('a message reports a change', () => {
  const { sockets, onChange } = subscribeWithMockSockets();
  sockets[0].onmessage({ data: '{"type":"changed"}' });
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a closed socket reconnects after a delay', () => {
  const { sockets } = subscribeWithMockSockets();
  sockets[0].onclose();
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(2000);
  expect(sockets).toHaveLength(2);
});

test('unsubscribing cancels the reconnection', () => {
  const { sockets, unsubscribe } = subscribeWithMockSockets();
  sockets[0].onclose();
  unsubscribe();
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});

test('a socket that opens after unsubscribing is closed', () => {
  const { sockets, unsubscribe } = subscribeWithMockSockets();
  unsubscribe();
  sockets[0].close.mockClear();
  sockets[0].onopen();
  expect(sockets[0].close).toHaveBeenCalled();
});
