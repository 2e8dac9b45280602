import { useCallback, useRef, useState } from 'react';

import type { ApiResult } from '@/core/api/api-client';
import type { ApiFailure } from '@/core/api/api-failure';

interface RequestState<Name> {
  /** The name of the running request. */
  readonly pending?: Name;
  readonly failure?: ApiFailure;
}

export interface RequestRunner<Name> extends RequestState<Name> {
  /** Does nothing while another request runs. */
  readonly runRequest: (name: Name, request: () => ApiResult<unknown>) => void;
  readonly clearFailure: () => void;
}

/** Tracks a screen's requests. Unlike a query mutation, it never queues or stores their passwords. */
export function useRequest<Name extends string>(): RequestRunner<Name> {
  const [state, setState] = useState<RequestState<Name>>({});
  const isRunning = useRef(false);

  const runRequest = useCallback(
    async (name: Name, request: () => ApiResult<unknown>) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setState({ pending: name });
      const result = await request();
      isRunning.current = false;
      setState(result.isErr() ? { failure: result.error } : {});
    },
    []
  );

  return {
    ...state,
    runRequest,
    clearFailure: () => setState(({ pending }) => ({ pending })),
  };
}
