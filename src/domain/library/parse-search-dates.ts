import { toSearchText } from '../../database/to-search-text';

interface SearchDate {
  /** A SQL `glob` pattern for `YYYY-MM-DD`. */
  dayPattern: string;
  otherWords: string[];
}

const YEAR_PATTERN = /^(?:18|19|20)\d\d$/;
const DAY_OF_MONTH_PATTERN = /^(0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th|\.)?$/;
const ISO_DATE_PATTERN = /^(\d{4})[-/.](\d\d?)(?:[-/.](\d\d?))?$/;
const NUMERIC_DATE_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/;
const MIN_MONTH_PREFIX_LENGTH = 3;
/** As in "3rd of May" and "3 de mayo". */
const CONNECTING_WORDS = ['of', 'de', 'in'];

let monthNames: string[][] | null = null;

/** For each month, its name in English and in the phone's language. */
function getMonthNames(): string[][] {
  if (monthNames) return monthNames;
  const formats = ['en', undefined].map(
    (locale) => new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' }),
  );
  monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
    formats.map((format) => toSearchText(format.format(Date.UTC(2000, monthIndex, 15)))),
  );
  return monthNames;
}

/** The month's number from 1, or undefined when `word` does not start a month's name. */
function findMonthNumber(word: string): string | undefined {
  const prefix = word.replace(/\.$/, '');
  const isMatch = (name: string): boolean =>
    name === prefix || (prefix.length >= MIN_MONTH_PREFIX_LENGTH && name.startsWith(prefix));
  const monthIndex = getMonthNames().findIndex((names) => names.some(isMatch));
  return monthIndex === -1 ? undefined : String(monthIndex + 1);
}

function createDayPattern(year = '????', month = '??', day = '??'): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** "03/05/2024" is ambiguous, so it has two readings. */
function parseNumericDate(word: string): string[] {
  const [, isoYear, isoMonth, isoDay] = ISO_DATE_PATTERN.exec(word) ?? [];
  if (isoYear) return [createDayPattern(isoYear, isoMonth, isoDay)];
  const [, first, second, year] = NUMERIC_DATE_PATTERN.exec(word) ?? [];
  return year ? [createDayPattern(year, second, first), createDayPattern(year, first, second)] : [];
}

/** Each reading of `words`, folded by `toSearchText`, as a date and other words. */
export function parseSearchDates(words: string[]): SearchDate[] {
  const numericWord = words.find((word) => parseNumericDate(word).length > 0);
  if (numericWord) {
    const otherWords = words.filter((word) => word !== numericWord);
    return parseNumericDate(numericWord).map((dayPattern) => ({ dayPattern, otherWords }));
  }

  const yearWord = words.find((word) => YEAR_PATTERN.test(word));
  const monthWord = words.find((word) => findMonthNumber(word) !== undefined);
  if (!yearWord && !monthWord) return [];
  const dayWord = monthWord && words.find((word) => DAY_OF_MONTH_PATTERN.test(word));
  const dateWords = [yearWord, monthWord, dayWord, ...CONNECTING_WORDS];
  const month = monthWord && findMonthNumber(monthWord);
  const day = dayWord && DAY_OF_MONTH_PATTERN.exec(dayWord)?.[1];
  return [
    {
      dayPattern: createDayPattern(yearWord, month, day),
      otherWords: words.filter((word) => !dateWords.includes(word)),
    },
  ];
}
