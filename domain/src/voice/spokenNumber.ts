import { parseNumber } from '../questions/number';
import { isSameUnit, isUnit } from '../questions/units';
import { keyWords } from '../tutors/keyWords';
import { withoutLeadIn } from './leadIn';
import { withDigits } from './numberWords';

/** What a recogniser writes when it does not know that a number is wanted. */
const SOUND_ALIKES = new Map(
  ['one won', 'two to too', 'three free tree', 'four for fore', 'six sicks sex', 'eight ate'].flatMap(
    (line) => {
      const [number = '', ...others] = line.split(' ');
      return others.map((other) => [other, number] as const);
    },
  ),
);
const SCALES: Record<string, number> = {
  hundred: 100,
  thousand: 1e3,
  grand: 1e3,
  k: 1e3,
  million: 1e6,
  billion: 1e9,
};
const SCALED = new RegExp(`^(.*?)(?: of)?(?: a)?(?: |(?<=\\d))(${Object.keys(SCALES).join('|')})\\b(.*)$`);

const AMOUNT = /^(-?£?-?[\d.,]+(?: \d+)?(?:\/\d+)?|\d* ?[¼-¾⅐-⅞])(\D*)$/;
/** "Two fifty", which a recogniser often writes as a time. */
const IN_TWO_HALVES = /^(-?)£?(\d\d?)[ :](\d\d?)(\D*)$/;
/** Of these, "two fifty" can also mean two and a half. */
const SPLIT_UNITS = ['£', 'm', 'km', 'kg', 'l', 'seconds', 'miles'];
const UNIT_WORDS = `pounds pence p per cent percent degrees celsius c square squared cubic cubed metres meters m centimetres
  centimeters cm millimetres mm kilometres km miles mph grams g kilograms kilos kg litres l millilitres ml minutes hours h days`;

const tidy = (value: number) => String(Number(value.toPrecision(12)));
const digitsOf = (words: string) =>
  withDigits(words.replace(/^(minus )?(?=(?:half|quarter|hundred|thousand|million)\b)/, '$1a '));

/** "Two and a half thousand". A question that counts in thousands may want only the two and a half. */
function scaled(words: string, unit: string, prompt: string): string[] {
  const [, head = '', scale = '', tail = ''] = SCALED.exec(words) ?? [];
  const count = parseNumber(digitsOf(head));
  if (count === null || /\d/.test(digitsOf(tail.trim()))) return [];
  const [whole, counted] = [tidy(count * (SCALES[scale] ?? 1)) + tail, tidy(count) + tail];
  if (scale !== 'k' && unit.includes(scale)) return [counted];
  return new RegExp(`\\b(?:in|how many) ${scale}s?\\b`, 'i').test(prompt) ? [whole, counted] : [whole];
}

function plain(words: string, unit: string): string[] {
  const text = digitsOf(words)
    .replace(/(?<=\d) (?:oh?|0) (?=\d\b)/, ' 0')
    .replace(/^\d(?: \d){2,}\b(?!\/)|^\d{1,3}(?: \d{3})+\b(?!\/)/, (digits) => digits.replaceAll(' ', ''))
    // "Three twenty fifths" is not three and twenty fifths.
    .replace(/^(\d+) ([2-9])0\/([3-9])$/, '$1/$2$3')
    .replace(
      /^£?(\d+) (?:pounds?|quid) (?:and )?(\d\d?) ?(?:pence|p)?$/,
      (_, pounds, pence: string) => `£${pounds}.${pence.padStart(2, '0')}`,
    );
  const [halves, sign, first, second = '', rest = ''] = IN_TWO_HALVES.exec(text) ?? [];
  if (!halves) return [text];
  const [whole, decimal] = [`${sign}${first}${second}${rest}`, `${sign}${first}.${second}${rest}`];
  const canSplit = !unit || second.length === 1 || SPLIT_UNITS.some((other) => isSameUnit(unit, other));
  // A recogniser also writes a lone "two" as 2:00.
  if (second === '00') return [whole, `${sign}${first}${rest}`];
  return canSplit ? [whole, decimal] : [whole];
}

function inMoneyOf(unit: string, text: string): string {
  if (unit === '£') return text.replace(/^(\d+) ?(?:pence|p)$/, (_, pence) => (pence / 100).toFixed(2));
  return isSameUnit(unit, 'p')
    ? text.replace(/^£([\d.]+)$|^([\d.]+) pounds?$/, (_, signed, named) => tidy((signed ?? named) * 100))
    : text;
}

/** Each number that a phrase could be, as a learner would type it. None, unless it is only a number and what it counts. */
export function numbersHeard(phrase: string, unit = '', prompt = ''): string[] {
  const said = withoutLeadIn(phrase).replace(/^(?:about|around) /, '');
  // In "two to three", the middle word is no number.
  const words = said.replace(
    /(?<!\S )\b[a-z]+|(?<=(?:ty|point|and|oh|minus|over|pounds?)[ -])[a-z]+/g,
    (word) => SOUND_ALIKES.get(word) ?? word,
  );
  const large = scaled(words, unit, prompt);
  return (large.length > 0 ? large : plain(words, unit)).flatMap((text) => {
    const [, written = '', after = ''] = AMOUNT.exec(inMoneyOf(unit, text)) ?? [];
    const [amount, rest] = [written.replace('£', ''), after.trim()];
    if (parseNumber(amount) === null) return [];
    if (!rest || isSameUnit(rest, unit)) return amount;
    // Another unit is kept, so that the learner is told about it and is not marked wrong.
    if (isUnit(rest) && isUnit(unit)) return `${amount} ${rest}`;
    const expected = keyWords(`${UNIT_WORDS} ${unit} ${prompt}`);
    const named = keyWords(rest);
    // "For the trays" is not four trays.
    const isDoubtful = words !== said && (rest.includes(' ') || named.length === 0);
    return !isDoubtful && named.every((word) => expected.includes(word)) ? amount : [];
  });
}

/** Null unless the phrase can be only one number. */
export function spokenNumber(phrase: string, unit?: string, prompt?: string): string | null {
  const [number = null, ...others] = numbersHeard(phrase, unit, prompt);
  return others.length === 0 ? number : null;
}

export const spokenValue = (phrase: string, unit?: string, prompt?: string) =>
  parseNumber(spokenNumber(phrase, unit, prompt) ?? '');
