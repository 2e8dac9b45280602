import { SLOW_RESPONSE_MS } from './api-client';

/** Awaits `request`. Calls `onSlowChange` with true after ten seconds, and with false at its end. */
export async function awaitResponse<T>(
  request: PromiseLike<T>,
  onSlowChange: (isSlow: boolean) => void
): Promise<T> {
  const timer = setTimeout(() => onSlowChange(true), SLOW_RESPONSE_MS);
  const response = await request;
  clearTimeout(timer);
  onSlowChange(false);
  return response;
}
