import type {
  LiveClient,
  LiveMessage,
  LiveSubscriber,
} from '@/core/live/live-client';

export interface FakeLiveClient extends LiveClient {
  readonly subscribers: ReadonlySet<LiveSubscriber>;
  readonly pushMessage: (message: LiveMessage) => void;
  readonly dropConnection: () => void;
}

/** A live client without a socket, silent until a test pushes a message. */
export function createFakeLiveClient(): FakeLiveClient {
  const subscribers = new Set<LiveSubscriber>();
  return {
    subscribers,
    subscribe: (subscriber) => {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
    pushMessage: (message) =>
      subscribers.forEach(({ onMessage }) => onMessage(message)),
    dropConnection: () =>
      subscribers.forEach(({ onDisconnect }) => onDisconnect?.()),
  };
}
