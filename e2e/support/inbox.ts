import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

/** Returns an address that no other test uses. */
export function createEmail(): string {
  return `rider-${randomUUID().slice(0, 8)}@example.org`;
}

/** Reads the latest mail to `email` from the dev server's inbox. */
export async function readLatestMail(
  email: string
): Promise<{ subject: string; link: string; previewLink: string }> {
  const response = await fetch(`${API_URL}/dev/inbox/messages?to=${email}`);
  const [message] = (await response.json()).messages;
  if (!message) throw new Error(`The inbox has no mail to ${email}.`);
  return message;
}
