// Input rules shared by the app's forms and the backend's routes. Users see these messages.
import { z } from 'zod';
import { EMAIL_CODE_LENGTH, INVITE_CODE_LENGTH, MAX_NAME_LENGTH } from './limits.js';

const MAX_EMAIL_LENGTH = 254;

const MISSING_EMAIL_MESSAGE = 'Enter your email address.';
const EMAIL_CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH}-digit code from the email.`;
const INVITE_CODE_MESSAGE = `An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`;

// Control characters, unpaired surrogates, and the overrides that reverse neighboring text.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const VISIBLE_CHARACTER_PATTERN = /[\p{L}\p{N}\p{P}\p{S}]/u;

/** Converts full-width characters to ASCII and removes the invisible ones that pasting brings along. */
function normalizeIdentifier(text) {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

function normalizeCode(text) {
  return normalizeIdentifier(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

function normalizeName(text) {
  const words = text.split(/\s/).map((word) => word.replace(UNPRINTABLE_PATTERN, ''));
  return words.filter(Boolean).join(' ').normalize('NFC');
}

function createNameSchema(missingMessage) {
  return z
    .string(missingMessage)
    .overwrite(normalizeName)
    .regex(VISIBLE_CHARACTER_PATTERN, missingMessage)
    .refine(
      (name) => [...name].length <= MAX_NAME_LENGTH,
      `Keep it to ${MAX_NAME_LENGTH} characters or fewer.`,
    );
}

export const emailSchema = z
  .string(MISSING_EMAIL_MESSAGE)
  .overwrite(normalizeIdentifier)
  .trim()
  .toLowerCase()
  .min(1, MISSING_EMAIL_MESSAGE)
  .max(MAX_EMAIL_LENGTH, 'That email address is too long.')
  .pipe(z.email('That doesn’t look like an email address.'));

export const emailCodeSchema = z
  .string(EMAIL_CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), EMAIL_CODE_MESSAGE);

export const inviteCodeSchema = z
  .string(INVITE_CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`), INVITE_CODE_MESSAGE);

export const displayNameSchema = createNameSchema('Enter a name your friends will know.');

export const groupNameSchema = createNameSchema('Give your group a name.');
