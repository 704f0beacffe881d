import type Fraction from 'fraction.js';
import { HALF_DAY, timeInWords, type Time } from '../questions/maths/times';
import type { Style } from './scope';

const MOST_PLACES = 8;
const PLACES_BEFORE_DOTS = 3;
const DAY = 2 * HALF_DAY;

const signOf = (value: Fraction) => (value.lt(0) ? '−' : '');
const ends = (value: Fraction, places = MOST_PLACES) => 10 ** places % Number(value.d) === 0;
const grouped = (digits: string) =>
  digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(?:\d{3})+$)/g, ','));

export const toPlaces = (value: Fraction, places: number) =>
  signOf(value) + grouped(value.abs().round(places).valueOf().toFixed(places));

/** "1,200", "−0.5", or "6.666…" for a decimal that goes on. */
function decimal(value: Fraction): string {
  const size = value.abs();
  const digits = ends(size)
    ? grouped(size.toString())
    : `${toPlaces(size.floor(PLACES_BEFORE_DOTS), PLACES_BEFORE_DOTS)}…`;
  return signOf(value) + digits;
}

export function money(value: Fraction, currency = '£'): string {
  const size = value.abs();
  return signOf(value) + currency + (ends(size, 2) && !ends(size, 0) ? toPlaces(size, 2) : decimal(size));
}

export const fraction = (value: Fraction, isMixed = false) => signOf(value) + value.abs().toFraction(isMixed);

/** From minutes after midnight, on any day. */
export const clockTime = (value: Fraction, form?: Time['form']) =>
  timeInWords({ minutes: ((Math.round(value.valueOf()) % DAY) + DAY) % DAY, form });

export function numeral(value: Fraction, style?: Style): string {
  return style ? { money, fraction, time: clockTime }[style](value) : decimal(value);
}

/** For code to read: "1200", "-0.5" or "20/3". */
export const bareNumeral = (value: Fraction) => (ends(value) ? value.toString() : value.toFraction());

const SMALL =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const LARGE = Object.entries({ billion: 1e9, million: 1e6, thousand: 1000, hundred: 100 });

export function inWords(whole: number): string {
  if (whole < 0) return `minus ${inWords(-whole)}`;
  const [name, size] = LARGE.find(([, least]) => whole >= least) ?? [];
  if (!size)
    return SMALL[whole] ?? `${TENS[Math.floor(whole / 10) - 2]}${whole % 10 ? `-${SMALL[whole % 10]}` : ''}`;
  const rest = whole % size;
  return `${inWords(Math.floor(whole / size))} ${name}${rest ? `${rest < 100 ? ' and' : ''} ${inWords(rest)}` : ''}`;
}

export function ordinal(whole: number): string {
  const isTeen = Math.floor(whole / 10) % 10 === 1;
  return `${whole}${(!isTeen && ['', 'st', 'nd', 'rd'][whole % 10]) || 'th'}`;
}
