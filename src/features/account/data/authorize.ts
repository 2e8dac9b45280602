import { errAsync, okAsync } from 'neverthrow';

import type { ApiClient, ApiResult } from '@/core/api/api-client';
import { ApiFailure } from '@/core/api/api-failure';

import type { Session, SessionStore } from './session-store';

type AuthorizedRequest<T> = (
  headers: Readonly<Record<string, string>>
) => ApiResult<T>;

/** Sends a request as the signed-in account. It renews an expired access token, and signs out when the server has ended the session. */
export type Authorize = <T>(request: AuthorizedRequest<T>) => ApiResult<T>;

const SESSION_ENDED = 'session_ended';

export function createAuthorize(
  api: ApiClient,
  sessionStore: SessionStore
): Authorize {
  let activeRefresh: ApiResult<Session> | undefined;

  /** Returns the current tokens of `session`'s sign-in, unless the user has signed out since. */
  function findCurrentSession(session: Session): Session | undefined {
    const current = sessionStore.getState().session;
    return current?.accountId === session.accountId &&
      current.signedInAt === session.signedInAt
      ? current
      : undefined;
  }

  function failSignedOut(): ApiResult<never> {
    return errAsync(
      new ApiFailure({
        kind: 'refused',
        code: SESSION_ENDED,
        message: 'No account is signed in.',
      })
    );
  }

  function refreshSession(expired: Session): ApiResult<Session> {
    const current = findCurrentSession(expired);
    if (!current) return failSignedOut();
    if (current.accessToken !== expired.accessToken) return okAsync(current);

    activeRefresh ??= api
      .post('/auth/refresh', { body: { refreshToken: current.refreshToken } })
      .andThen((tokens) => {
        if (!findCurrentSession(current)) return failSignedOut();
        const session = { ...current, ...tokens };
        sessionStore.setState({ session });
        return okAsync(session);
      })
      .andTee(() => (activeRefresh = undefined))
      .orTee(() => (activeRefresh = undefined));
    return activeRefresh;
  }

  return (request) => {
    const { session } = sessionStore.getState();
    if (!session) return failSignedOut();

    const sendRequest = ({ accessToken }: Session) =>
      request({ Authorization: `Bearer ${accessToken}` });
    return sendRequest(session)
      .orElse((failure) =>
        failure.code === 'invalid_access_token'
          ? refreshSession(session).andThen(sendRequest)
          : errAsync(failure)
      )
      .orTee((failure) => {
        if (failure.code === SESSION_ENDED && findCurrentSession(session)) {
          sessionStore.setState({ session: null, wasSessionEnded: true });
        }
      });
  };
}
