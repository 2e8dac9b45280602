import { z } from 'zod';

const MIN_PASSWORD_CHARACTERS = 8;
/** bcrypt's limit. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;

export type CredentialError =
  'emailInvalid' | 'passwordMissing' | 'passwordTooShort' | 'passwordTooLong';

export interface Credentials {
  readonly email: string;
  readonly password: string;
}

const emailSchema = z
  .email({ pattern: z.regexes.unicodeEmail })
  .max(MAX_EMAIL_LENGTH);

export function validateEmail(email: string): CredentialError | undefined {
  return emailSchema.safeParse(email.trim()).success
    ? undefined
    : 'emailInvalid';
}

export function validatePassword(
  password: string
): CredentialError | undefined {
  if (password === '') return 'passwordMissing';
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES
    ? 'passwordTooLong'
    : undefined;
}

export function validateNewPassword(
  password: string
): CredentialError | undefined {
  return [...password].length < MIN_PASSWORD_CHARACTERS
    ? 'passwordTooShort'
    : validatePassword(password);
}
