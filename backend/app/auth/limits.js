// Sign-in and account deletion share these limits. Those per client address are high,
// because a mobile carrier puts many phones behind one address.
import { secondsInDay, secondsInHour } from 'date-fns/constants';

export const CODES_PER_EMAIL = { name: 'too_many_codes', maxCount: 5, windowSeconds: secondsInHour };
export const CODES_PER_CLIENT = { name: 'too_many_codes', maxCount: 60, windowSeconds: secondsInHour };

export const FAILURES_PER_EMAIL = { name: 'too_many_attempts', maxCount: 20, windowSeconds: secondsInDay };
export const FAILURES_PER_CLIENT = { name: 'too_many_attempts', maxCount: 100, windowSeconds: secondsInHour };
