import { useMutation, useQuery } from '@tanstack/react-query';
import { create as createAxios } from 'axios';

import { SLOW_RESPONSE_MS } from '@/core/api/api-client';
import { useCoreServices } from '@/core/services/core-services';

export const API_FAULT_MODES = ['none', 'delay', 'fail', 'refuse'] as const;

type ApiFaultMode = (typeof API_FAULT_MODES)[number];

type Faults = Record<
  string,
  { readonly mode: ApiFaultMode; readonly delayMs?: number } | undefined
>;

const FAULTS_PATH = '/dev/faults';
const DELAY_MS = SLOW_RESPONSE_MS + 2000;

interface ApiFault {
  readonly mode: ApiFaultMode;
  readonly setMode: (mode: ApiFaultMode) => void;
  readonly error: Error | null;
}

/** Reads and sets the dev server's API fault. The faults of its providers stay as they are. */
export function useApiFault(): ApiFault {
  const { apiUrl, queryClient } = useCoreServices();
  const server = createAxios({ baseURL: apiUrl });
  const faults = useQuery({
    queryKey: [FAULTS_PATH],
    queryFn: async () => (await server.get<Faults>(FAULTS_PATH)).data,
  });
  const update = useMutation({
    mutationFn: (mode: ApiFaultMode) =>
      server.put(FAULTS_PATH, {
        ...faults.data,
        api:
          mode === 'none'
            ? undefined
            : { mode, delayMs: mode === 'delay' ? DELAY_MS : undefined },
      }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
  return {
    mode: faults.data?.api?.mode ?? 'none',
    setMode: update.mutate,
    error: update.error ?? faults.error,
  };
}
