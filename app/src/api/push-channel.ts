import {
  PUSH_HEARTBEAT_INTERVAL_MS,
  PUSH_PATH,
  PUSH_UNAUTHORIZED_CLOSE_CODE,
  PushEventSchema,
  type PushEvent,
} from '@pos/contract/push';
import * as v from 'valibot';

const SILENCE_TIMEOUT_MS = 2 * PUSH_HEARTBEAT_INTERVAL_MS + 5000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const MessageSchema = v.pipe(v.string(), v.parseJson(), PushEventSchema);

interface PushHandlers {
  onEvent: (event: PushEvent) => void;
  onDisconnect: (details: { isUnauthorized: boolean }) => void;
}

/** Keeps a WebSocket to the server open, reconnecting with backoff. Returns its close function. */
export function openPushChannel(apiUrl: string, token: string, handlers: PushHandlers): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect() {
    socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + PUSH_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) => scheduleReconnect(code === PUSH_UNAUTHORIZED_CLOSE_CODE);
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      restartSilenceTimer();
      const event = v.safeParse(MessageSchema, data);
      if (event.success) handlers.onEvent(event.output);
    };
    restartSilenceTimer();
  }

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = socket.onclose = socket.onmessage = null;
    socket.close();
  }

  /** A mobile network can drop a connection without closing it. */
  function restartSilenceTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => scheduleReconnect(false), SILENCE_TIMEOUT_MS);
  }

  function scheduleReconnect(isUnauthorized: boolean) {
    disconnect();
    // The jitter keeps all phones from reconnecting at once after a server restart.
    timer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random()));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    handlers.onDisconnect({ isUnauthorized });
  }

  connect();
  return disconnect;
}
