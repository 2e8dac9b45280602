import type { components } from '../api/schema.gen';

export type LiveSubscription = components['schemas']['LiveSubscription'];
export type LiveMessage = components['schemas']['LiveMessage'];

/** The subset of the WebSocket API that the client uses. */
export type LiveSocket = Pick<
  WebSocket,
  'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'
>;

export interface LiveSubscriber {
  readonly subscription: LiveSubscription;
  readonly onMessage: (message: LiveMessage) => void;
  /** Called when the connection fails; the client then reconnects. */
  readonly onDisconnect?: () => void;
}

export interface LiveClient {
  /** Adds `subscriber` and returns the function that removes it. */
  readonly subscribe: (subscriber: LiveSubscriber) => () => void;
}

export interface LiveClientOptions {
  /** The HTTP address of the API, such as `https://api.example.org`. */
  readonly baseUrl: string;
  readonly createSocket?: (url: string) => LiveSocket;
}

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const RESPONSE_TIMEOUT_MS = 10_000;
/** The server pushes vehicles every 30 s. */
const VEHICLE_PUSH_TIMEOUT_MS = 45_000;

/** Exponential backoff, with jitter that spreads clients after a restart. */
function getReconnectDelay(failureCount: number): number {
  const delay = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS
  );
  return delay * (0.5 + Math.random() / 2);
}

/** The server keeps one subscription for each socket; later fields win. */
function mergeSubscriptions(
  subscribers: ReadonlySet<LiveSubscriber>
): Partial<LiveSubscription> {
  return [...subscribers].reduce<Partial<LiveSubscription>>(
    (merged, { subscription }) => ({ ...merged, ...subscription }),
    {}
  );
}

function parseMessage(data: unknown): LiveMessage | null {
  try {
    return JSON.parse(String(data));
  } catch {
    return null;
  }
}

/**
 * Creates the client of the server's `/live` WebSocket. All subscribers share
 * one socket, which is open only while there is a subscriber.
 */
export function createLiveClient({
  baseUrl,
  createSocket = (url) => new WebSocket(url),
}: LiveClientOptions): LiveClient {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  const subscribers = new Set<LiveSubscriber>();
  let socket: LiveSocket | null = null;
  let isOpen = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    clearTimeout(timeoutTimer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = null;
    isOpen = false;
    reconnectTimer = undefined;
  }

  function handleFailure(): void {
    closeSocket();
    reconnectTimer = setTimeout(openSocket, getReconnectDelay(failureCount++));
    subscribers.forEach(({ onDisconnect }) => onDisconnect?.());
  }

  /** A dropped mobile connection raises no `close` event, so silence counts. */
  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(handleFailure, timeoutMs);
  }

  function handleMessage(event: MessageEvent): void {
    const message = parseMessage(event.data);
    if (!message) return handleFailure();

    failureCount = 0;
    clearTimeout(timeoutTimer);
    if (mergeSubscriptions(subscribers).vehicles) {
      restartTimeout(VEHICLE_PUSH_TIMEOUT_MS);
    }
    subscribers.forEach(({ onMessage }) => onMessage(message));
  }

  function sendSubscription(): void {
    socket?.send(JSON.stringify(mergeSubscriptions(subscribers)));
  }

  function openSocket(): void {
    reconnectTimer = undefined;
    socket = createSocket(url);
    socket.onopen = () => {
      isOpen = true;
      sendSubscription();
    };
    socket.onmessage = handleMessage;
    socket.onclose = handleFailure;
    restartTimeout(RESPONSE_TIMEOUT_MS);
  }

  function updateConnection(): void {
    if (subscribers.size === 0) {
      closeSocket();
      failureCount = 0;
    } else if (isOpen) {
      sendSubscription();
    } else if (!socket && reconnectTimer === undefined) {
      openSocket();
    }
  }

  /** Deferred, so that replacing a subscription keeps the socket open. */
  function scheduleUpdate(): void {
    clearTimeout(updateTimer);
    updateTimer = setTimeout(updateConnection, 0);
  }

  return {
    subscribe(subscriber) {
      subscribers.add(subscriber);
      scheduleUpdate();
      return () => {
        subscribers.delete(subscriber);
        scheduleUpdate();
      };
    },
  };
}
