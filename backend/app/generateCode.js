import { randomInt } from 'node:crypto';

/** Returns `length` cryptographically random characters of `alphabet`. */
export function generateCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
