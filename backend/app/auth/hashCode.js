import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';

const HASH_BYTE_COUNT = 32;

const deriveKey = promisify(scrypt);

/** Uses scrypt, because a fast hash of six digits can be reversed in a second by trying them all. */
export async function hashCode(code, salt) {
  const key = await deriveKey(code, salt, HASH_BYTE_COUNT);
  return key.toString('base64url');
}
