import { formatCount } from '@doughkeep/core/text';

const WAIT_TITLES = {
  offline: 'Will read when online',
  provider: 'Waiting for your OK',
  busy: 'Waiting for our turn',
};

/** Summarizes the result of useImportProgress as `{title, subtitle}`. */
export function describeProgress({ status, waitReason, queuedCount, failedRequests }) {
  const subtitle = `${formatCount(queuedCount, 'screenshot')} to go`;
  switch (status) {
    case 'pending':
      return { title: WAIT_TITLES[waitReason], subtitle };
    case 'reading':
      return { title: 'Reading your screenshots', subtitle };
    case 'failed':
      return {
        title: `Couldn’t read ${formatCount(failedRequests.length, 'screenshot')}`,
        subtitle: 'See why, or try again',
      };
    default:
      return { title: 'Your orders are ready to check', subtitle: 'They count once you confirm them' };
  }
}
