import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

import { DEFAULT_RESPONSES } from './api-fixtures';

export interface FakeRequest {
  /** Method and path, such as `GET /departures`. */
  readonly route: string;
  readonly query: Readonly<Record<string, unknown>>;
  readonly body: unknown;
  readonly headers: Readonly<Record<string, unknown>>;
}

export type Fault =
  | { readonly kind: 'delay'; readonly delayMs: number }
  | { readonly kind: 'fail' }
  | {
      readonly kind: 'refuse';
      readonly status?: number;
      readonly code?: string;
    };

type FakeResponse = object | ((request: FakeRequest) => unknown);

export interface FakeApi {
  readonly httpAdapter: AxiosAdapter;
  readonly requests: readonly FakeRequest[];
  /** Sets the JSON of a route, or a function that returns it. */
  readonly setResponse: (route: string, response: FakeResponse) => void;
  /** Applies a fault to one route or to all; null removes it. */
  readonly setFault: (fault: Fault | null, route?: string) => void;
}

const ALL_ROUTES = '*';

function createRefusal(
  config: InternalAxiosRequestConfig,
  status: number,
  code: string
): AxiosError {
  const data = {
    code,
    message: `The fake API refused ${config.url} with status ${status}.`,
  };
  return new AxiosError(
    data.message,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    null,
    {
      config,
      data,
      status,
      statusText: '',
      headers: {},
    }
  );
}

async function applyFault(
  fault: Fault,
  config: InternalAxiosRequestConfig
): Promise<void> {
  if (fault.kind === 'fail')
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (fault.kind === 'refuse')
    throw createRefusal(
      config,
      fault.status ?? 503,
      fault.code ?? 'unavailable'
    );

  const timeoutMs = config.timeout || Infinity;
  await new Promise((resolve) =>
    setTimeout(resolve, Math.min(fault.delayMs, timeoutMs))
  );
  if (fault.delayMs > timeoutMs)
    throw new AxiosError(
      `Timeout of ${timeoutMs} ms exceeded.`,
      AxiosError.ETIMEDOUT,
      config
    );
}

/** An axios transport that returns fixed JSON and can delay, fail or refuse. */
export function createFakeApi(
  responses: Readonly<Record<string, FakeResponse>> = {}
): FakeApi {
  const responsesByRoute = new Map<string, FakeResponse>(
    Object.entries({ ...DEFAULT_RESPONSES, ...responses })
  );
  const faultsByRoute = new Map<string, Fault | null>();
  const requests: FakeRequest[] = [];

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
    };
    requests.push(request);

    const fault =
      faultsByRoute.get(request.route) ?? faultsByRoute.get(ALL_ROUTES);
    if (fault) await applyFault(fault, config);

    const response = responsesByRoute.get(request.route);
    if (!response) throw createRefusal(config, 404, 'not_found');
    const data =
      typeof response === 'function' ? await response(request) : response;
    return { config, data, status: 200, statusText: 'OK', headers: {} };
  };

  return {
    httpAdapter,
    requests,
    setResponse: (route, response) =>
      void responsesByRoute.set(route, response),
    setFault: (fault, route = ALL_ROUTES) =>
      void faultsByRoute.set(route, fault),
  };
}
