/** `slow`: no response in time. `offline`: no response. `refused`: an error status. */
export type ApiFailureKind = 'slow' | 'offline' | 'refused';

interface ApiFailureDetails {
  readonly kind: ApiFailureKind;
  readonly message: string;
  readonly status?: number;
  readonly code?: string;
}

export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';
  readonly kind: ApiFailureKind;
  /** The HTTP status of a refusal. */
  readonly status: number | undefined;
  /** The API's error code, such as `stop_not_found`. */
  readonly code: string | undefined;

  constructor({ kind, message, status, code }: ApiFailureDetails) {
    super(message);
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}
