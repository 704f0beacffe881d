import Fraction from 'fraction.js';
import { withDigits } from '../voice/numberWords';
import { isSameUnit } from './units';

/** A comma groups thousands only, so "0,250" is not 250. */
const WHOLE = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)`;
const DECIMAL = String.raw`(?:${WHOLE}(?:\.\d*)?|\.\d+)`;
const AMOUNT = new RegExp(
  String.raw`^£? ?([-+]?) ?£? ?(?:(?:(\d+) )?(${DECIMAL}) ?/ ?(${DECIMAL})|(${DECIMAL})) ?([\p{L}%°][^\d]*[23]?)?$`,
  'u',
);
/** The keypad has no comma, so thousands may be set apart by spaces. "1 250/500" is still a mixed number. */
const SPACED_THOUSANDS = /^[£\-+ ]*[1-9]\d{0,2}(?: \d{3})+(?![\d,]| ?\/)/;

/** Where 0 is in the Arabic, Persian, Devanagari, Bengali, Gurmukhi, Gujarati and Tamil digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6];

/** Absorbs binary rounding, as in 0.1 + 0.2. */
const EPSILON = 1e-9;

export function isNear(value: number, target: number, tolerance = 0): boolean {
  return Math.abs(value - target) <= tolerance + EPSILON;
}

/** Typed maths in lower case, with one kind of digit, minus sign, fraction bar and space. */
export function plainDigits(typed: string): string {
  return typed
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace('º', '°')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Nd}/gu, (digit) => {
      const values = ZEROS.map((zero) => digit.charCodeAt(0) - zero);
      return String(values.find((value) => value >= 0 && value <= 9) ?? digit);
    })
    .replace(/[−–—]/g, '-')
    .replaceAll('⁄', '/')
    .replaceAll('٫', '.')
    .replaceAll('٬', ',')
    .replace(/\s+/g, ' ')
    .trim();
}

const valueOf = (digits = '0') => Number(digits.replaceAll(',', ''));

/** The fraction that a number stands for: a short decimal exactly, and 0.333… as a third. */
export const asFraction = (value: number) =>
  new Fraction(/\.\d{10}/.test(String(value)) ? value : String(value));

export interface Amount {
  value: number;
  /** As it was typed, or empty. */
  unit: string;
  /** Where it was written as a fraction or a mixed number. */
  fraction?: { whole: number; top: number; bottom: number };
}

/** Reads a number as people type it: 1,000 or .5 or 1 1/2 or ¾ or minus 3 or £4.50, with any unit after it. */
export function readAmount(typed: string): Amount | null {
  const text = withDigits(
    plainDigits(typed).replace(SPACED_THOUSANDS, (digits) => digits.replaceAll(' ', '')),
  );
  const [found, sign, whole, top, bottom, plain, unit] = AMOUNT.exec(text) ?? [];
  if (!found) return null;
  const fraction = top ? { whole: valueOf(whole), top: valueOf(top), bottom: valueOf(bottom) } : undefined;
  const size = fraction ? fraction.whole + fraction.top / fraction.bottom : valueOf(plain);
  if (!Number.isFinite(size)) return null;
  const value = sign === '-' && size !== 0 ? -size : size;
  return { value, unit: unit ?? (text.includes('£') ? '£' : ''), fraction };
}

/** The number in a text that holds nothing else, apart from "£" or the given unit. Otherwise null. */
export function parseNumber(typed: string, unit = ''): number | null {
  const amount = readAmount(typed);
  return amount && (['', '£'].includes(amount.unit) || isSameUnit(amount.unit, unit)) ? amount.value : null;
}
