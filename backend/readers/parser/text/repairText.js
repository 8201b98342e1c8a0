import { parseMonthName } from '@doughkeep/core/dateText';

function replaceLettersWithDigits(text) {
  return text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
}

function restoreRomanNumeral(match, word, numeral) {
  return parseMonthName(word) ? match : `${word} ${'I'.repeat(numeral.length)}`;
}

/** Each repair is the two arguments of String.replace. */
const REPAIRS = [
  // Icons and trademark signs.
  [/[®™©①-⓿←-⇿›»>]/g, ' '],
  // Full-width punctuation.
  [/[！-～￥]/g, (character) => character.normalize('NFKC')],
  // Typographic apostrophes and dashes.
  [/[‘’`]/g, "'"],
  [/[−–—]/g, '-'],
  // "Süβ", "StraBe"
  [/β|(?<=[aeiouäöü])B(?=\b|en?\b)/g, 'ß'],
  // "f87.85", "S12.50"
  [/(?<![\p{L}\d])f(?=\d+\.\d\d\b)/gu, '£'],
  [/(?<![\p{L}\d])S(?=\d+\.\d\d\b)/gu, '$'],
  // "99p"
  [/^(\d\d)p$/, '£0.$1'],
  // "$O.99", "Rsl12", "RpO"
  [/(?<=[$£€₹]|\bR[ps]\.? ?)[\dOoIl][\dOoIl.,]*(?!\p{L})/gu, replaceLettersWithDigits],
  // "l1.38", "2O26", "1O:31", but not the unit in "0.5l"
  [/(?<![\p{L}\d])(?=[OIl.,:/]{0,4}\d)[\dOIl.,:/]*[\dO](?![\p{L}\d])/gu, replaceLettersWithDigits],
  // "Dragon ll", but not "Dec ll"
  [/(\p{L}+) ([Il]{2,3})$/u, restoreRomanNumeral],
  // "Tota l"
  [/(?<=tota) (?=l\b)/gi, ''],
  // "l item", "Dec 1l", "1lth", "lx"
  [/(?<![^ ])(?:[\dl]?l(?=(?:st|th|x)?(?![^ ,]))|l\d(?=th)|I(?=x ))/g, replaceLettersWithDigits],
  [/\b[li]{2}(?=th\b)/g, '11'],
  // "CH0WDER"
  [/(?<=\p{Lu})0(?=\p{Lu})|(?<=\p{Lu}{4})0(?![^ ])/gu, 'O'],
  // "0ct", "270ctober", "N0v", but not the count "10ct"
  [/(?<!\d)0(?=[ck]t)|0(?=[ck]t(?:ober|\.? ?20\d\d))/g, 'O'],
  [/(?<=\p{L})0(?=\p{Ll})/gu, 'o'],
  // "GriIl", "EI Sol"
  [/(?<=\p{Ll})(?<!Mc)I|(?<=\b\p{Lu})I(?=\p{Ll})|(?<=\b[AE])I(?= \p{Lu}\p{Ll})/gu, 'l'],
  // "lndian", "lHOP"
  [/(?<![\p{L}'])l(?=[cdgjkmnpqrstvz]\p{L}|n\b|\p{Lu}{2})/gu, 'I'],
  // Added spaces: "$12. 50", "£1 6.26", "6:1 1", "1 . Dez", "31 st"
  [/(?<=[$£€₹] ?\d+\.) (?=\d\d\b)|(?<=[$£€₹]\d+) (?=\d+\.\d\d\b)|(?<=(?:[$£€₹]\d+\.|\d:)\d) (?=\d\b)/g, ''],
  [/(?<=\d) (?=\.|(?:st|nd|rd|th)\b)/g, ''],
  // Lost spaces: "2 Okt 202610:05", "01/15/279:23"
  [/(?<=\b20\d\d|\d[./]\d\d?[./](?!20)\d\d)(?=\d\d?:\d\d)/g, ' '],
  [/\s+/g, ' '],
];

/** Undoes the character confusions of text recognition where the neighboring characters settle them. */
export function repairText(text) {
  return REPAIRS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).trim();
}
