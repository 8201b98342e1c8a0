import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findDate, findTime, parseMonthName } from '../../dateText/index.js';

describe('findDate', () => {
  const cases = [
    ['Mar 3 at 7:42 PM', [null, 3, 3]],
    ['Tuesday, Jun 9, 2026 at 5:45 PM', [2026, 6, 9]],
    ['December 2 2021 at 8:40pm', [2021, 12, 2]],
    ['Nov11,2026at10:31AM', [2026, 11, 11]],
    ['04 January 2026', [2026, 1, 4]],
    ['21st of March', [null, 3, 21]],
    ['3 Dec 19:42', [null, 12, 3]],
    ['3 Dec 20:26', [null, 12, 3]],
    ['12 Dec 10 items', [null, 12, 12]],
    ['03-Dec-26', [2026, 12, 3]],
    ["Dec 3 '26", [2026, 12, 3]],
    ['3 Dec 26, 19:42', [2026, 12, 3]],
    ['Mi., 4. März 2026', [2026, 3, 4]],
    ['Senin, 17 Agu, 14:00', [null, 8, 17]],
    ['2026-06-30', [2026, 6, 30]],
    ['22.12.26', [2026, 12, 22]],
    ['22.12. 19:30', [null, 12, 22]],
    ['30/06/2026, 11:21', [2026, 6, 30]],
    ['December 2025', [2025, 12, null]],
  ];
  for (const [text, expected] of cases) {
    test(`reads year, month and day from "${text}"`, () => {
      const { year, month, day } = findDate(text);
      assert.deepEqual([year, month, day], expected);
    });
  }

  const textsWithoutDate = [
    'May Flower Kitchen',
    '12 Margherita',
    "Friday's",
    'Sun Noodle',
    '1/2 Chicken',
    'Pizza 24/7',
    '4/5',
    '12.10',
    'Feb 30',
    '31/31/2026',
  ];
  for (const text of textsWithoutDate) {
    test(`returns null for "${text}"`, () => {
      assert.equal(findDate(text), null);
    });
  }

  test('returns the matched substring', () => {
    assert.equal(findDate('Delivered Mon, Oct 19 by Sam').text, 'Mon, Oct 19');
  });

  test('reads an abbreviated weekday before a time', () => {
    assert.equal(findDate('Mon 11:24 AM').weekday, 1);
  });

  test('reads minutes ago as today', () => {
    assert.equal(findDate('45 min ago').daysAgo, 0);
  });

  test('does not read a duration in minutes as the Indonesian Sunday', () => {
    assert.equal(findDate('25 min, 3 Dec').weekday, null);
  });
});

describe('findTime', () => {
  const cases = [
    ['Mar 3 at 7:42 PM', '19:42'],
    ['12:05am', '00:05'],
    ['12:05 p.m.', '12:05'],
    ['22 Nov,6:23pm', '18:23'],
    ['23:59:58', '23:59'],
    ['19.42 Uhr', '19:42'],
    ['7 pm', '19:00'],
    ['19.42', null],
    ['25:10', null],
    ['2 Americanos', null],
  ];
  for (const [text, expected] of cases) {
    test(`returns ${expected} for "${text}"`, () => {
      assert.equal(findTime(text)?.time ?? null, expected);
    });
  }
});

describe('parseMonthName', () => {
  test('reads English, German and Indonesian names in any case', () => {
    assert.deepEqual(['SEPT', 'März', 'agustus'].map(parseMonthName), [9, 3, 8]);
  });

  test('returns null for another word', () => {
    assert.equal(parseMonthName('Market'), null);
  });
});
