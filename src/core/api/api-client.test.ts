import { createFakeApi } from '@dev/fakes/fake-api';
import axios, { AxiosError } from 'axios';

import { createApiClient } from './api-client';

async function requestWithFault(fault, options = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setFault(fault);
  const result = await createApiClient(
    'https://api.test',
    fakeApi.httpAdapter
  ).get('/stops', options);
  return result.error;
}

afterEach(() => jest.useRealTimers());

test('escapes parameters, joins lists and omits empty ones', async () => {
  const adapter = jest.fn(async (config) => ({
    config,
    status: 200,
    data: {},
    headers: {},
  }));
  const query = {
    stopId: 'a&b',
    time: '08:00+01:00',
    lineIds: ['1', '2'],
    type: undefined,
  };

  await createApiClient('https://api.test', adapter).get('/departures', {
    query,
  });

  expect(axios.getUri(adapter.mock.calls[0][0])).toBe(
    'https://api.test/departures?stopId=a%26b&time=08%3A00%2B01%3A00&lineIds=1%2C2'
  );
});

test('a timeout is a slow failure', async () => {
  expect(
    await requestWithFault({ kind: 'delay', delayMs: 50 }, { timeoutMs: 1 })
  ).toMatchObject({
    kind: 'slow',
  });
});

test('a lost connection is an offline failure', async () => {
  expect(await requestWithFault({ kind: 'fail' })).toMatchObject({
    kind: 'offline',
  });
});

test('an error status is a refusal with the code of the API', async () => {
  const failure = await requestWithFault({
    kind: 'refuse',
    status: 404,
    code: 'stop_not_found',
  });
  expect(failure).toMatchObject({
    kind: 'refused',
    status: 404,
    code: 'stop_not_found',
  });
});

test('a page that is not JSON is a failure', async () => {
  const adapter = async (config) => ({
    config,
    status: 200,
    data: '<html>Sign in to Wi-Fi</html>',
    headers: {},
  });

  const result = await createApiClient('https://api.test', adapter).get(
    '/stops',
    {}
  );

  expect(result.isErr()).toBe(true);
});

test('a network error at the timeout, as Android reports it, is a slow failure', async () => {
  jest.useFakeTimers();
  const adapter = async (config) => {
    jest.advanceTimersByTime(config.timeout);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };

  const result = await createApiClient('https://api.test', adapter).get(
    '/stops',
    {}
  );

  expect(result.error.kind).toBe('slow');
});
