import { MAX_BACKUP_BYTES, MAX_GROUP_MEMBERS, MAX_GROUPS_PER_USER } from '@doughkeep/core/accounts';
import { formatCount } from '@doughkeep/core/text';

const MAX_BACKUP_MEGABYTES = MAX_BACKUP_BYTES / 1024 / 1024;
const UNKNOWN_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES = {
  unreachable: 'We couldn’t reach Doughkeep. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  database_unavailable: 'Doughkeep is taking a short break. Please try again soon.',
  unauthorized: 'You were signed out. Sign in and try again.',

  email_rejected: 'We can’t send mail to that address. Check it for typos.',
  mail_unavailable: 'We can’t send email right now. Please try again soon.',
  deletion_pending: 'We need to finish deleting your old account first. Please try again in a moment.',
  code_wrong: 'That’s not the code we sent. Check the newest email and try again.',
  code_expired: 'That code has expired. Send yourself a new one.',
  code_locked: 'Too many wrong tries for that code. Send yourself a new one.',

  group_not_found: 'No group has that code. Check it with your friend.',
  group_full: `That group is full. It already has ${MAX_GROUP_MEMBERS} members.`,
  too_many_groups: `You’re in ${MAX_GROUPS_PER_USER} groups already. Leave one to make room.`,

  backup_conflict: 'Your backup doesn’t match this phone. Choose which to keep.',
  payload_too_large: `Your data is over the ${MAX_BACKUP_MEGABYTES} MB backup limit. Remove a few goal photos and try again.`,
  backup_too_new: 'This backup comes from a newer Doughkeep. Update the app to use it.',
  backup_corrupt:
    'It’s damaged. Nothing on this phone has changed. To start a new backup, delete this one in Settings.',
};

// These are followed by the time to wait.
const RATE_LIMIT_MESSAGES = {
  too_many_codes: 'That’s a lot of codes.',
  too_many_attempts: 'Too many wrong tries.',
  too_many_joins: 'Too many codes that didn’t match.',
};

function formatRetryDelay(seconds) {
  const minuteCount = Math.ceil(seconds / 60);
  return minuteCount < 60
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / 60), 'hour');
}

/** Returns the sentences that explain a failure of sign-in, a group or the backup. */
export function describeAccountFailure({ code, retryAfterSeconds }) {
  const rateLimitMessage = RATE_LIMIT_MESSAGES[code];
  if (rateLimitMessage) return `${rateLimitMessage} Try again in ${formatRetryDelay(retryAfterSeconds)}.`;
  return MESSAGES[code] ?? UNKNOWN_MESSAGE;
}
