/** Priority sync: a WebSocket on which the server announces each change to a Premium account. */
import { getBackoffDelay } from './backoff';

export interface SocketOptions {
  url: string;
  /** Sent once the socket is open. */
  firstMessage: string;
  onMessage: () => void;
  /** Also called if the socket fails to open. */
  onClose: () => void;
}

/** Returns the function that closes the socket, after which no handler is called. */
export type OpenSocket = (options: SocketOptions) => () => void;

export const openWebSocket: OpenSocket = ({ url, firstMessage, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = () => socket.send(firstMessage);
  socket.onmessage = onMessage;
  socket.onclose = onClose;
  return () => {
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};

interface LiveUpdateOptions {
  apiUrl: string;
  token: string;
  openSocket: OpenSocket;
  /** Called after each change, and after each connection, which may have missed some. */
  onChange: () => void;
}

/** Keeps a socket open, and reconnects with backoff. Returns the function that unsubscribes. */
export function subscribeToLiveUpdates({ apiUrl, token, openSocket, onChange }: LiveUpdateOptions): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: () => void;

  function connectSocket(): void {
    closeSocket = openSocket({
      url: `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/live`,
      firstMessage: JSON.stringify({ token }),
      onMessage: () => {
        failureCount = 0;
        onChange();
      },
      onClose: () => {
        failureCount += 1;
        reconnectTimer = setTimeout(connectSocket, getBackoffDelay(failureCount));
      },
    });
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
