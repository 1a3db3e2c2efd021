const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Keeps a WebSocket to `url` open, and calls `onChange` for each message. It is also called on each
 * connection, since events may have been missed, and on each failure, since the server refuses the
 * handshake for a revoked list. Returns the function that stops.
 */
export function watchSocket(url: string, onChange: () => void): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelay = FIRST_RETRY_DELAY_MS;

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onmessage = () => onChange();
    socket.onopen = () => {
      retryDelay = FIRST_RETRY_DELAY_MS;
      onChange();
    };
    socket.onclose = () => {
      // Jitter spreads out the viewers that one server restart disconnects together.
      retryTimer = setTimeout(openSocket, retryDelay * (0.5 + Math.random() / 2));
      retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
      onChange();
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
