import { aroundFractions, type Fraction } from '../core/notation';
import { PART_NAMES } from './numberWords';

const UNITS: Record<string, string> = {
  mm: 'millimetre',
  cm: 'centimetre',
  m: 'metre',
  km: 'kilometre',
  mg: 'milligram',
  g: 'gram',
  kg: 'kilogram',
  ml: 'millilitre',
  l: 'litre',
  L: 'litre',
  min: 'minute',
  h: 'hour',
  kWh: 'kilowatt hour',
};
const PER_UNITS: Record<string, string> = { ...UNITS, s: 'second' };
const POWERS: Record<string, string> = { '²': 'square ', '³': 'cubic ' };
const SCALES: Record<string, string> = { C: ' Celsius', F: ' Fahrenheit' };
const LARGE_SUMS: Record<string, string> = { k: 'thousand', m: 'million', bn: 'billion' };

const AMOUNT = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const unitIn = (units: object) => `(${Object.keys(units).join('|')})(?![A-Za-z])([²³]?)`;
const MEASURE = new RegExp(`(?:(${AMOUNT}) ?|(?<![\\w'’.]))${unitIn(UNITS)}(?:/${unitIn(PER_UNITS)})?`, 'g');
const LARGE_SUM = new RegExp(`(£${AMOUNT}) ?(${Object.keys(LARGE_SUMS).join('|')})\\b`, 'gi');
const LARGE_RANGE = new RegExp(
  `(£${AMOUNT}) to £?(${AMOUNT})(${Object.keys(LARGE_SUMS).join('|')})\\b`,
  'gi',
);

const PHONE_NUMBER =
  /\b(?:116 123|85258|0\d{3}(?: \d{3,4}){1,2})\b|(?<=\b(?:call|ring|phone|dial|NHS) )(?:999|111)\b/gi;

const plural = (amount: string | undefined, name: string) => (amount === '1' ? name : `${name}s`);

function measure(
  written: string,
  amount: string | undefined,
  unit: string,
  power: string,
  per = '',
  perPower = '',
) {
  // With no number, a lone "m" or "h" is more likely a letter in a formula.
  if (!amount && !power && !per && (unit.length === 1 || unit === 'min')) return written;
  const rate = per && ` per ${POWERS[perPower] ?? ''}${PER_UNITS[per]}`;
  return `${amount ?? ''} ${POWERS[power] ?? ''}${plural(amount, UNITS[unit] ?? unit)}${rate}`;
}

function money(_: string, amount: string, scale = '') {
  const [pounds = '', pence = '00'] = amount.split('.');
  if (scale || pence.length !== 2) return `${amount}${scale} pounds`;
  if (pounds === '0' && pence !== '00') return `${Number(pence)} pence`;
  return `${pounds} ${plural(pounds, 'pound')}${pence === '00' ? '' : ` ${Number(pence)} pence`}`;
}

function fraction({ whole, top, bottom }: Fraction) {
  const name = /^\d+$/.test(top) && PART_NAMES.get(Number(bottom));
  const parts = name ? plural(top, name).replace('halfs', 'halves') : `over ${bottom}`;
  return `${whole ? `${whole} and ` : ''}${top} ${parts}`;
}

/** Left alone, a voice may read a date or a split as a fraction. Naming the month could give an answer away. */
const withSlashesSaid = (text: string) =>
  text
    .replace(/(?<=\b24)\/(?=7(?![\d/]))|(?<=\d)\/(?=\d+ (?:split|mix|rule))/g, ' ')
    .replace(/(?<=\d)\/(?=\d)/g, ' slash ');

/** Money, measures and fractions in words, since device voices spell out "cm" and read "3/4" as a date. */
export function quantitiesInWords(written: string): string {
  const text = written
    .replace(LARGE_RANGE, '$1$3 to £$2$3')
    .replace(LARGE_SUM, (_, sum, size: string) => `${sum} ${LARGE_SUMS[size.toLowerCase()]}`);
  // In "C = 12 + 3g", the g is a letter of the formula.
  const spaced = /\b[A-Za-z] [=+]/.test(text) ? text.replace(/(?<=\d)(?=[ghlm]\b(?![²³]))/g, ' × ') : text;
  const measured = spaced
    .replace(/ ?([¼-¾⅐-⅞])/g, (_, sign: string) => ` ${sign.normalize('NFKC').replace('⁄', '/')}`)
    .replace(PHONE_NUMBER, (digits) => [...digits.replaceAll(' ', '')].join(' '))
    .replace(MEASURE, measure)
    .replace(/\bper +((?:square |cubic )?\w*(?:metre|gram|litre))s\b/g, 'per $1');
  return aroundFractions(measured)
    .map((piece) => (typeof piece === 'string' ? withSlashesSaid(piece) : fraction(piece)))
    .join('')
    .replace(new RegExp(`£(${AMOUNT})( thousand| million| billion)?`, 'g'), money)
    .replace(/£ *(\([^()]*\)|blank\b|[A-Za-z]\b)?/g, '$1 pounds ')
    .replace(/(?<=\ban? [\d,]+ (?:pound|\w*metre|\w*gram|\w*litre))s\b/gi, '')
    .replace(/(?<=\d)p\b/g, ' pence')
    .replace(/\bmph\b/g, 'miles per hour')
    .replace(/%/g, ' per cent')
    .replace(
      /([\d.]*) ?°([CF]?)/g,
      (_, amount: string, scale: string) => `${amount} ${plural(amount, 'degree')}${SCALES[scale] ?? ''}`,
    );
}
