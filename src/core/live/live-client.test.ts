import { createLiveClient, type LiveSubscription } from './live-client';

const VEHICLES: LiveSubscription = {
  areaId: 'dresden',
  vehicles: { bounds: { west: 13, south: 51, east: 14, north: 52 } },
};
const DISRUPTIONS: LiveSubscription = { areaId: 'dresden', disruptions: true };
const MESSAGE = { disruptions: { disruptions: [] } };

class FakeSocket {
  onopen: any = null;
  onmessage: any = null;
  onclose: any = null;
  sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(data: any) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  receiveMessage(message: unknown) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

function setUpClient() {
  const sockets: FakeSocket[] = [];
  const getSocket = () => sockets[sockets.length - 1]!;
  const client = createLiveClient({
    baseUrl: 'https://api.example.org/',
    createSocket: (url) => {
      sockets.push(new FakeSocket(url));
      return getSocket();
    },
  });
  function addSubscriber(subscription: LiveSubscription) {
    const callbacks = { onMessage: jest.fn(), onDisconnect: jest.fn() };
    const unsubscribe = client.subscribe({ subscription, ...callbacks });
    jest.advanceTimersByTime(0);
    return { ...callbacks, unsubscribe };
  }
  function measureReconnectDelay() {
    const start = Date.now();
    getSocket().onclose();
    jest.advanceTimersToNextTimer();
    return Date.now() - start;
  }
  return { sockets, getSocket, addSubscriber, measureReconnectDelay };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('connects to /live and sends the subscription', () => {
  const { getSocket, addSubscriber } = setUpClient();
  addSubscriber(VEHICLES);
  getSocket().onopen();

  expect(getSocket().url).toBe('wss://api.example.org/live');
  expect(getSocket().sentMessages).toEqual([VEHICLES]);
});

test('passes a message to the subscriber', () => {
  const { getSocket, addSubscriber } = setUpClient();
  const { onMessage } = addSubscriber(DISRUPTIONS);
  getSocket().receiveMessage(MESSAGE);

  expect(onMessage).toHaveBeenCalledWith(MESSAGE);
});

test('merges two subscriptions on one socket', () => {
  const { sockets, getSocket, addSubscriber } = setUpClient();
  addSubscriber(VEHICLES);
  addSubscriber(DISRUPTIONS);
  getSocket().onopen();

  expect(sockets.map((socket) => socket.sentMessages)).toEqual([
    [{ ...VEHICLES, disruptions: true }],
  ]);
});

test('keeps the socket when a subscription is replaced', () => {
  const { sockets, getSocket, addSubscriber } = setUpClient();
  const { unsubscribe } = addSubscriber(VEHICLES);
  getSocket().onopen();
  unsubscribe();
  addSubscriber(DISRUPTIONS);

  expect(sockets.map((socket) => socket.sentMessages)).toEqual([
    [VEHICLES, DISRUPTIONS],
  ]);
});

test('closes the socket after the last subscriber leaves', () => {
  const { sockets, addSubscriber } = setUpClient();
  addSubscriber(VEHICLES).unsubscribe();
  jest.runAllTimers();

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true]);
});

test('cancels a pending reconnection after the last subscriber leaves', () => {
  const { sockets, getSocket, addSubscriber } = setUpClient();
  const { unsubscribe } = addSubscriber(VEHICLES);
  getSocket().onclose();
  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('doubles the reconnection delay up to 30 seconds', () => {
  const { addSubscriber, measureReconnectDelay } = setUpClient();
  addSubscriber(VEHICLES);

  expect(Array.from({ length: 7 }, measureReconnectDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('resets the reconnection delay after a message', () => {
  const { getSocket, addSubscriber, measureReconnectDelay } = setUpClient();
  addSubscriber(VEHICLES);
  measureReconnectDelay();
  getSocket().receiveMessage(MESSAGE);

  expect(measureReconnectDelay()).toBe(1000);
});

test('sends the subscription again after reconnecting', () => {
  const { sockets, addSubscriber, measureReconnectDelay } = setUpClient();
  addSubscriber(VEHICLES);
  measureReconnectDelay();
  sockets[1]!.onopen();

  expect(sockets[1]!.sentMessages).toEqual([VEHICLES]);
});

test('disconnects when vehicle pushes stop', () => {
  const { getSocket, addSubscriber } = setUpClient();
  const { onDisconnect } = addSubscriber(VEHICLES);
  getSocket().receiveMessage(MESSAGE);
  jest.advanceTimersByTime(45_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('keeps an idle socket that waits for disruptions', () => {
  const { getSocket, addSubscriber } = setUpClient();
  const { onDisconnect } = addSubscriber(DISRUPTIONS);
  getSocket().receiveMessage(MESSAGE);
  jest.advanceTimersByTime(600_000);

  expect(onDisconnect).not.toHaveBeenCalled();
});

test('disconnects on a message that is not JSON', () => {
  const { getSocket, addSubscriber } = setUpClient();
  const { onDisconnect } = addSubscriber(VEHICLES);
  getSocket().onmessage({ data: '<html>' });

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});
