import { TZDate } from '@date-fns/tz';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatInstant } from '../../dates/index.js';

const NOW = new TZDate('2027-01-08T19:30:00-05:00', 'America/New_York');

for (const [instant, expectedText] of [
  ['2027-01-07T23:10:00.000Z', 'yesterday at 6:10 pm'],
  ['2027-01-09T02:00:00.000Z', 'today at 9:00 pm'],
  ['2027-01-09T06:00:00.000Z', 'tomorrow at 1:00 am'],
  ['2027-02-08T00:30:00.000Z', 'February 7 at 7:30 pm'],
  ['2028-01-09T00:30:00.000Z', 'January 8, 2028 at 7:30 pm'],
]) {
  test(`formatInstant returns "${expectedText}" for ${instant} in New York`, () => {
    assert.equal(formatInstant(instant, NOW), expectedText);
  });
}
