import { describeImageFailure } from '@/constants/imageFailures';

const WAITING_DESCRIPTIONS = {
  reading: { title: 'Reading your fridge…', message: 'No judgment about the back shelf.' },
  busy: { title: 'Your photo is in line', message: 'Our reader is busy, and will get to it shortly.' },
  offline: {
    title: 'Will read when online',
    message: 'Your photo is saved. Picking ingredients works offline.',
  },
  provider: { title: 'Your photo needs your OK', message: 'Nothing has been sent yet.' },
};

/** Returns the `{title, message}` for a result of useFridgePhoto. */
export function describeFridgePhoto({ status, failureCode }) {
  return status === 'failed' ? describeImageFailure(failureCode) : WAITING_DESCRIPTIONS[status];
}
