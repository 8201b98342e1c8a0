import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';
import * as fc from 'fast-check';
import { addDaysToDate, dateSchema, timeSchema } from '../../dates/index.js';
import { findDate, findTime, resolveDates } from '../../dateText/index.js';

// 8 January 2027 is a Friday.
const US_CONTEXT = { referenceDate: '2027-01-08', locale: 'en-US', currency: 'USD' };
const UK_CONTEXT = { ...US_CONTEXT, locale: 'en-GB', currency: 'GBP' };
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

function resolveField(field, texts, context = US_CONTEXT) {
  return resolveDates(texts.map(findDate), context).map((result) => result[field]);
}

describe('resolveDates', () => {
  const dateCases = [
    ['steps back a year when the list passes January', ['Jan 2', 'Dec 28'], ['2027-01-02', '2026-12-28']],
    [
      'steps back again at a second January',
      ['Mar 3', 'Jan 5', 'Nov 20'],
      ['2026-03-03', '2026-01-05', '2025-11-20'],
    ],
    ['keeps the year for two orders of one date', ['Dec 3', 'Dec 3'], ['2026-12-03', '2026-12-03']],
    ['carries a printed year down the list', ['Jan 4, 2024', 'Dec 30'], ['2024-01-04', '2023-12-30']],
    [
      'carries the year across a row without a date',
      ['Feb 2', '', 'Dec 1'],
      ['2026-02-02', null, '2025-12-01'],
    ],
    ['takes the year from a printed weekday', ['Mon, Oct 21'], ['2024-10-21']],
    ['takes the latest leap year for 29 February', ['Feb 29'], ['2024-02-29']],
    [
      'counts relative days from referenceDate',
      ['Today', 'Gestern', '3 hari lalu'],
      ['2027-01-08', '2027-01-07', '2027-01-05'],
    ],
    ['reads a lone weekday as 1 to 7 days ago', ['Tuesday', 'Friday'], ['2027-01-05', '2027-01-01']],
    ['reads an oldest-first list', ['Dec 1', 'Dec 9', 'Jan 2'], ['2026-12-01', '2026-12-09', '2027-01-02']],
    ['returns null for a month without a day', ['March 2026'], [null]],
    ['reads the month first for en-US', ['03/04/2026'], ['2026-03-04']],
    [
      'overrides the locale when a day exceeds 12',
      ['25/04/2026', '03/04/2026'],
      ['2026-04-25', '2026-04-03'],
    ],
    ['overrides the locale to avoid a future date', ['05/01/2027'], ['2027-01-05']],
  ];
  for (const [title, texts, expected] of dateCases) {
    test(title, () => {
      assert.deepEqual(resolveField('date', texts), expected);
    });
  }

  test('reads the day first for en-GB', () => {
    assert.deepEqual(resolveField('date', ['03/04/2026'], UK_CONTEXT), ['2026-04-03']);
  });

  test('sets isYearInferred only when neither a year nor a weekday is printed', () => {
    const texts = ['Today', 'Jan 2', 'Wed, Dec 2', 'Nov 1, 2026'];
    assert.deepEqual(resolveField('isYearInferred', texts), [false, true, false, false]);
  });

  const ambiguityCases = [
    [
      'both dates of a pair in the wrong order',
      ['9 Dec 2026', '1 Dec 2026', '5 Dec 2026'],
      [false, true, true],
    ],
    ['a future date', ['Mar 3, 2027'], [true]],
    ['a weekday that contradicts the printed year', ['Monday, Dec 2, 2026'], [true]],
    [
      'a misplaced date and those below it',
      ['Dec 20', 'Dec 3', 'Dec 5', 'Dec 1'],
      [false, false, true, true],
    ],
  ];
  for (const [subject, texts, expected] of ambiguityCases) {
    test(`sets isAmbiguous for ${subject}`, () => {
      assert.deepEqual(resolveField('isAmbiguous', texts), expected);
    });
  }

  test('sets isAmbiguous when locale and currency imply different numeric orders', () => {
    assert.deepEqual(resolveField('isAmbiguous', ['03/04/2026'], { ...US_CONTEXT, currency: 'GBP' }), [true]);
  });
});

describe('date text properties', () => {
  test('a formatted past date resolves to itself in every language', () => {
    const patterns = fc.constantFrom(
      'PPP',
      'PPPP',
      'd MMM yyyy, HH:mm',
      'EEE, MMM d',
      'dd.MM.yy',
      'yyyy-MM-dd',
    );
    const property = fc.property(
      fc.nat(1500),
      patterns,
      fc.constantFrom(enUS, de, id),
      (age, pattern, locale) => {
        const date = addDaysToDate(US_CONTEXT.referenceDate, -age);
        assert.deepEqual(resolveField('date', [format(parseISO(date), pattern, { locale })]), [date]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('arbitrary text gives valid dates and times or null', () => {
    const token = fc.oneof(
      fc.constantFrom('Feb', 'Okt', 'Mon', 'Today', ' days ago', '2026', 'pm', ' ', '/', '.', ':', ',', '-'),
      fc.nat(40).map(String),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const property = fc.property(fc.array(fc.string({ unit: token })), (texts) => {
      for (const date of resolveField('date', texts))
        assert.ok(dateSchema.nullable().safeParse(date).success);
      for (const text of texts) assert.ok(timeSchema.optional().safeParse(findTime(text)?.time).success);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
