import {
  type AxiosAdapter,
  AxiosError,
  create as createAxios,
  isAxiosError,
} from 'axios';
import { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import { ApiFailure } from './api-failure';
import type { paths } from './schema.gen';

/** A call that takes longer is slow. This is also the default timeout. */
export const SLOW_RESPONSE_MS = 10_000;
/** For responses of several hundred kilobytes on a poor mobile connection. */
export const LARGE_RESPONSE_TIMEOUT_MS = 300_000;

type Method = 'get' | 'post' | 'put' | 'delete';
type QueryValue = string | number | boolean | readonly string[] | undefined;

type PathWithMethod<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];

type JsonContent<T> = T extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

interface RequestOptions {
  readonly query?: Readonly<Record<string, QueryValue>>;
  readonly body?: unknown;
  readonly headers?: Readonly<Record<string, string>>;
  readonly signal?: AbortSignal;
  readonly timeoutMs?: number;
}

type OperationOptions<Operation> = RequestOptions &
  (Operation extends {
    parameters: infer Parameters extends { query?: unknown };
  }
    ? Pick<Parameters, 'query'>
    : never) &
  (Operation extends { requestBody: infer Body }
    ? { readonly body: JsonContent<Body> }
    : unknown);

export type ApiResult<T> = ResultAsync<T, ApiFailure>;

type ApiMethod<M extends Method> = <P extends PathWithMethod<M>>(
  path: P,
  options: OperationOptions<paths[P][M]>
) => ApiResult<ResponseBody<paths[P][M]>>;

/** Calls the server with the paths, parameters and bodies of its OpenAPI file. */
export type ApiClient = { readonly [M in Method]: ApiMethod<M> };

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

function toApiFailure(error: unknown, isPastTimeout: boolean): ApiFailure {
  if (!isAxiosError(error)) {
    return new ApiFailure({ kind: 'refused', message: String(error) });
  }
  if (error.response) {
    const body = errorBodySchema.safeParse(error.response.data).data;
    return new ApiFailure({
      kind: 'refused',
      status: error.response.status,
      message: error.message,
      ...body,
    });
  }
  // Android reports a timeout as a network error.
  const kind =
    error.code === AxiosError.ETIMEDOUT || isPastTimeout ? 'slow' : 'offline';
  return new ApiFailure({ kind, message: error.message });
}

/** Joins lists with commas and escapes the `+` of a time offset. */
function serializeQuery(query: Record<string, QueryValue>): string {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}

export function createApiClient(
  baseUrl: string,
  adapter?: AxiosAdapter,
  defaultTimeoutMs = SLOW_RESPONSE_MS
): ApiClient {
  const axios = createAxios({
    baseURL: baseUrl,
    adapter,
    paramsSerializer: serializeQuery,
    // A body that is not JSON, such as a captive portal's page, is a failure.
    responseType: 'json',
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });

  function createMethod(method: Method) {
    return <T>(url: string, options: RequestOptions): ApiResult<T> => {
      const {
        query,
        body,
        headers,
        signal,
        timeoutMs = defaultTimeoutMs,
      } = options;
      const deadline = Date.now() + timeoutMs;
      const request = axios.request<T>({
        method,
        url,
        params: query,
        data: body,
        headers,
        signal,
        timeout: timeoutMs,
      });
      return ResultAsync.fromPromise(request, (error) =>
        toApiFailure(error, Date.now() >= deadline)
      ).map((response) => response.data);
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    delete: createMethod('delete'),
  };
}
