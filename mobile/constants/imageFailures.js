const BUSY = { title: 'Our reader is swamped', message: 'Give it a little while, then try again.' };
const TOO_LARGE = { title: 'Too big to read', message: 'Try a shorter or smaller picture.' };
const UNKNOWN = { title: 'Something went wrong', message: 'That one’s on us. Please try again.' };

const FAILURES = {
  not_orders: {
    title: 'No orders in sight',
    message: 'Capture your past orders or a receipt, not a menu or a cart.',
  },
  unreadable: { title: 'Couldn’t make it out', message: 'Try a sharper picture that isn’t cropped.' },
  not_stored: {
    title: 'Couldn’t open it',
    message: 'Pick the picture again. Your phone may be low on space.',
  },
  timeout: { title: 'That took too long', message: 'Check your connection, then try again.' },
  unreachable: { title: 'Couldn’t reach Doughkeep', message: 'Check your connection, then try again.' },
  reader_unavailable: { title: 'Our reader is taking a break', message: 'Please try again later.' },
  reader_busy: BUSY,
  rate_limited: BUSY,
  image_too_large: TOO_LARGE,
  request_too_large: TOO_LARGE,
};

/** Returns the `{title, message}` that explains the `failure_code` of an image request. */
export function describeImageFailure(failureCode) {
  return FAILURES[failureCode] ?? UNKNOWN;
}
