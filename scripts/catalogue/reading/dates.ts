import { addDays, type LocalDate } from '@stepwell/domain/core/dates';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { memoized } from '../collections';
import { fileProblem } from './files';

const TIME = /[T ]\s*\d{1,2}:\d\d.*$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** Two-digit years are read as the nearest to this one. */
const CENTURY_PIVOT = new Date(2040, 0);

/** "1st Sept. 2022 09:00" becomes "1 Sep 2022". */
const simplified = (text: string) =>
  text
    .replace(TIME, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=\bsep)t\b/gi, '')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();

/** The publishers put the day first. A spreadsheet may swap it, which shows in any date after the 12th. */
function numericOrder(file: string, texts: string[]): string {
  const withOver12 = (place: number) =>
    texts.find((text) => Number(/^(\d\d?) (\d\d?) \d+$/.exec(simplified(text))?.[place]) > 12);
  const [dayFirst, monthFirst] = [withOver12(1), withOver12(2)];
  if (dayFirst && monthFirst) {
    throw fileProblem(
      file,
      `"${dayFirst}" has the day first but "${monthFirst}" has the month first. Use YYYY-MM-DD.`,
    );
  }
  return monthFirst ? 'M d' : 'd M';
}

/** A reader for one file's dates, given all of them. A blank is null, and anything unreadable stops the import. */
export function dateReader(file: string, texts: string[]) {
  const orders = [numericOrder(file, [...new Set(texts)]), 'd MMMM', 'MMMM d'];
  const patterns = [...orders.flatMap((order) => [`${order} yy`, `${order} yyyy`]), 'yyyy M d', 'yyyyMMdd'];

  const read = memoized((text: string) => {
    if (/^\d{5}(\.\d+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, Math.floor(Number(text)));
    const readAs = (pattern: string) => parse(simplified(text), pattern, CENTURY_PIVOT);
    const pattern = patterns.find((candidate) => readAs(candidate).getFullYear() > 1900);
    return pattern ? format(readAs(pattern), 'yyyy-MM-dd') : null;
  });

  return (text: string, rowNumber: number): LocalDate | null => {
    if (!text) return null;
    const date = read(text.replace(TIME, ''));
    if (!date)
      throw fileProblem(file, `row ${rowNumber} has "${text}" where a date belongs. Use YYYY-MM-DD.`);
    return date;
  };
}

export function latest(dates: (LocalDate | null | undefined)[]): LocalDate | null {
  return dates.reduce<LocalDate | null>((last, date) => (date && date > (last ?? '') ? date : last), null);
}
