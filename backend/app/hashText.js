import { hash } from 'node:crypto';

/** The SHA-256 digest under which a token, an email address or a client address is looked up. */
export function hashText(text) {
  return hash('sha256', text, 'base64url');
}
