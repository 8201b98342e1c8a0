/**
 * Date and time words by language, in lower case. Commas separate the months (January first) and the
 * weekdays (Sunday first), `|` separates the spellings of one word, and `#` stands for a number.
 */
const LANGUAGES = {
  en: {
    months: `january|jan, february|feb, march|mar, april|apr, may, june|jun, july|jul, august|aug,
      september|sept|sep, october|oct, november|nov, december|dec`,
    weekdays: `sunday|sun, monday|mon, tuesday|tues|tue, wednesday|wed, thursday|thurs|thur|thu, friday|fri,
      saturday|sat`,
    today: 'today|tonight|just now|# minutes ago|# mins ago|# min ago',
    yesterday: 'yesterday|last night',
    daysAgo: '# days ago|# day ago|# d ago',
    daySuffixes: 'st of|nd of|rd of|th of|st|nd|rd|th',
    timeSuffixes: 'hrs',
  },
  de: {
    months: `januar|jänner|janner|jän|jan, februar|feb, märz|marz|mär|mrz, april|apr, mai, juni|jun, juli|jul,
      august|aug, september|sept|sep, oktober|okt, november|nov, dezember|dez`,
    weekdays: 'sonntag|so, montag|mo, dienstag|di, mittwoch|mi, donnerstag|do, freitag|fr, samstag|sa',
    today: 'heute',
    yesterday: 'gestern',
    daysAgo: 'vor # tagen|vor # tag',
    daySuffixes: 'ter|ten',
    timeSuffixes: 'uhr',
  },
  id: {
    months: `januari|jan, februari|feb, maret|mar, april|apr, mei, juni|jun, juli|jul, agustus|agu|agt|ags,
      september|sep, oktober|okt, november|nov, desember|des`,
    weekdays: 'minggu|min, senin|sen, selasa|sel, rabu|rab, kamis|kam, jumat|jum, sabtu|sab',
    today: 'hari ini',
    yesterday: 'kemarin',
    daysAgo: '# hari yang lalu|# hari lalu',
    daySuffixes: '',
    timeSuffixes: 'wib|wita|wit',
  },
};

/** Maps each spelling under `key`, in any language, to the index of its word. */
function indexSpellings(key) {
  const entries = Object.values(LANGUAGES).flatMap((language) =>
    language[key]
      .split(/,\s*/)
      .flatMap((word, index) => word.split('|').map((spelling) => [spelling, index])),
  );
  return new Map(entries.filter(([spelling]) => spelling !== ''));
}

const MONTH_INDEXES = indexSpellings('months');
const WEEKDAY_INDEXES = indexSpellings('weekdays');

/** Returns regular expression source for the spellings under `key`, with optional spaces. */
export function buildWordPattern(key, minLength = 1) {
  const spellings = [...indexSpellings(key).keys()]
    .filter((spelling) => spelling.length >= minLength)
    .sort((first, second) => second.length - first.length);
  return `(?:${spellings.join('|').replace(/ /g, ' ?').replace(/#/g, '\\d{1,2}')})`;
}

/** Returns 1 to 12 for a month's name or abbreviation in any supported language, or null. */
export function parseMonthName(word) {
  const monthIndex = MONTH_INDEXES.get(word.toLowerCase());
  return monthIndex === undefined ? null : monthIndex + 1;
}

/** Returns 0 (Sunday) to 6 for a weekday's name or abbreviation in any supported language, or null. */
export function parseWeekdayName(word) {
  return WEEKDAY_INDEXES.get(word.toLowerCase()) ?? null;
}
