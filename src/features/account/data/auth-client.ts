import { ResultAsync } from 'neverthrow';

import type { ApiClient, ApiResult } from '@/core/api/api-client';
import type { Schemas } from '@/core/api/types';
import type { Language } from '@/core/i18n/languages';
import type { Clock } from '@/core/time/clock';

import type { Credentials } from '../domain/credentials';
import type { Authorize } from './authorize';
import type { SessionStore } from './session-store';

/** Just under the server's 15 minutes. */
const RECENT_SIGN_IN_MS = 14 * 60_000;

export type LinkRequest =
  | ({ readonly purpose: 'signUp' } & Credentials)
  | { readonly purpose: 'signIn' | 'resetPassword'; readonly email: string };

export interface AuthClient {
  readonly signIn: (credentials: Credentials) => ApiResult<void>;
  /** Asks for a mail with a link that works only on this device. */
  readonly sendLink: (
    request: LinkRequest,
    language: Language
  ) => ApiResult<void>;
  readonly redeemLink: (
    token: string
  ) => ApiResult<{ readonly resetsPassword: boolean }>;
  /** Whether the server accepts a new password without the current one. */
  readonly isSignInRecent: () => boolean;
  readonly setPassword: (change: Schemas['PasswordChange']) => ApiResult<void>;
  /** Forgets the tokens at once, even offline, and then tells the server. */
  readonly signOut: () => void;
  readonly deleteAccount: () => ApiResult<void>;
}

interface Dependencies {
  readonly api: ApiClient;
  readonly authorize: Authorize;
  readonly sessionStore: SessionStore;
  readonly deviceClock: Clock;
  /** Returns a cryptographically random UUID. */
  readonly createId: () => string;
  /** Returns the digest in hexadecimal. */
  readonly hashSha256: (text: string) => Promise<string>;
}

export function createAuthClient({
  api,
  authorize,
  sessionStore,
  deviceClock,
  createId,
  hashSha256,
}: Dependencies): AuthClient {
  function revokeSession(): void {
    const refreshToken = sessionStore.getState().session?.refreshToken;
    if (refreshToken)
      void api.post('/auth/sign-out', { body: { refreshToken } });
  }

  function startSession(tokens: Schemas['Session']): void {
    revokeSession();
    sessionStore.setState({
      session: { ...tokens, signedInAt: deviceClock.now() },
      wasSessionEnded: false,
      pendingLink: null,
    });
  }

  function sendLink(request: LinkRequest, language: Language): ApiResult<void> {
    // Requests share one verifier, so that an earlier mail still works after "send again".
    const codeVerifier =
      sessionStore.getState().pendingLink?.codeVerifier ?? createId();
    const resetsPassword = request.purpose === 'resetPassword';
    sessionStore.setState({ pendingLink: { codeVerifier, resetsPassword } });

    return ResultAsync.fromSafePromise(hashSha256(codeVerifier)).andThen(
      (codeChallenge) => {
        const body = { email: request.email, language, codeChallenge };
        return request.purpose === 'signUp'
          ? api.post('/auth/sign-up', {
              body: { ...body, password: request.password },
            })
          : api.post('/auth/magic-link', {
              body: { ...body, resetPassword: resetsPassword },
            });
      }
    );
  }

  return {
    sendLink,
    signIn: (credentials) =>
      api.post('/auth/sign-in', { body: credentials }).map(startSession),
    redeemLink: (token) => {
      // Without a pending link, the server tells a used link from another device's.
      const { codeVerifier = '', resetsPassword = false } =
        sessionStore.getState().pendingLink ?? {};
      return api
        .post('/auth/link', { body: { token, codeVerifier } })
        .map(startSession)
        .map(() => ({ resetsPassword }));
    },
    isSignInRecent: () =>
      deviceClock.now() - (sessionStore.getState().session?.signedInAt ?? 0) <
      RECENT_SIGN_IN_MS,
    setPassword: (body) =>
      authorize((headers) => api.put('/account/password', { headers, body })),
    signOut: () => {
      revokeSession();
      sessionStore.setState({ session: null });
    },
    deleteAccount: () =>
      authorize((headers) => api.delete('/account', { headers })).map(() =>
        sessionStore.setState({ session: null, pendingLink: null })
      ),
  };
}
