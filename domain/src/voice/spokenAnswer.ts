import { isNear, parseNumber } from '../questions/number';
import { keyWords, shareFound, tellingWords } from '../tutors/keyWords';
import { withDigits } from './numberWords';
import { speakable } from './speakable';

const LEAD_IN =
  /^(?:(?:um|er|ok|okay|well|maybe|i think|i choose|i pick|i would say|(?:the|my) answer is|answer|it is|it['’]?s|that['’]?s)[, ]+)+/;
export const withoutLeadIn = (phrase: string) =>
  phrase
    .toLowerCase()
    .trim()
    .replace(LEAD_IN, '')
    .replace(/[.!?]$/, '');

/** What recognisers write for each place in a list. */
const PLACES = [
  'a ay eh hey first 1st',
  'b be bee second 2nd',
  'c see sea third 3rd',
  'd dee fourth 4th',
  'e ee fifth 5th',
  'f ef eff sixth 6th',
  'g gee seventh 7th',
  'h aitch eighth 8th',
  'i eye ninth 9th',
  'j jay tenth 10th',
  'k kay eleventh 11th',
  'l el twelfth 12th',
].map((names) => names.split(' '));
const JOINING_WORDS = new Set('the one ones option options letter choice number and then is also'.split(' '));

const MOSTLY = 0.75;

const AMOUNT = /^(?:about |around )?(-?£?-?[\d.,]+(?: \d+)?(?:\/\d+)?|\d* ?[¼-¾⅐-⅞])(\D*)$/;
const UNIT_WORDS = `pounds pence p per cent percent degrees celsius c square squared cubic cubed metres meters m centimetres
  centimeters cm millimetres mm kilometres km miles mph grams g kilograms kilos kg litres l millilitres ml minutes hours h days`;

/** The number in a phrase that is nothing but a number and what it counts, as a learner would type it. */
export function spokenNumber(phrase: string, unit = '', prompt = ''): string | null {
  const text = withDigits(withoutLeadIn(phrase).replace(/^(half|quarter)$/, 'a $1'))
    .replace(/^(?:to|too)$/, '2')
    .replace(/^for$/, '4')
    .replace(
      /(\d+) pounds? (?:and )?(\d\d?)(?: pence|p)?$/,
      (_, pounds, pence: string) => `${pounds}.${pence.padStart(2, '0')}`,
    )
    .replace(/^(\d+) ?(?:pence|p)$/, (said, pence) =>
      unit === '£' ? (Number(pence) / 100).toFixed(2) : said,
    );
  const [, amount = '', rest = ''] = AMOUNT.exec(text) ?? [];
  const expected = keyWords(`${UNIT_WORDS} ${unit} ${prompt}`);
  const isAnswer = parseNumber(amount) !== null && keyWords(rest).every((word) => expected.includes(word));
  return isAnswer ? amount.replace('£', '') : null;
}

export const spokenValue = (phrase: string, unit?: string, prompt?: string) =>
  parseNumber(spokenNumber(phrase, unit, prompt) ?? '');

function byValue(phrase: string, shown: string[]): number[] {
  const valueOf = (text: string) => spokenValue(text) ?? NaN;
  const said = valueOf(phrase);
  const equal = shown.flatMap((text, place) => (isNear(valueOf(text.replace('−', '-')), said) ? place : []));
  return equal.length === 1 ? equal : [];
}

function byPlace(phrase: string, shown: string[]): number[] {
  // Beside options that hold numbers, "two" could mean either, so it needs "option" or "number".
  const counts = /\b(?:option|number)/.test(phrase) || !shown.some((text) => /\d/.test(withDigits(text)));
  const words = (phrase.replace(/(?<=^|number |option )one\b/, '1').match(/\w+/g) ?? [])
    .filter((word) => !JOINING_WORDS.has(word))
    .flatMap((word) => (/^[a-f]+$/.test(word) && !PLACES.flat().includes(word) ? [...word] : word));
  const places = words.map((word) => {
    if (word === 'last') return shown.length - 1;
    const counted = counts ? Number(withDigits(word)) : NaN;
    return Number.isInteger(counted) ? counted - 1 : PLACES.findIndex((names) => names.includes(word));
  });
  return places.every((place) => place >= 0 && place < shown.length) ? places : [];
}

function byWords(phrase: string, shown: string[]): number[] {
  const asHeard = (text: string) => withDigits(speakable(text));
  const said = keyWords(asHeard(phrase));
  const options = shown.map(asHeard);
  const named = tellingWords(options)
    .map((telling, place) => ({ place, at: said.findIndex((word) => telling.includes(word)) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .map(({ place }) => place);
  // A remark that only shares a word with an option must not be marked as an answer.
  const theirs = keyWords(named.map((place) => options[place]).join(' '));
  const rulesOut = said.includes('not') && !theirs.includes('not');
  return shareFound(said, theirs) >= MOSTLY && !rulesOut ? named : [];
}

const letters = (text: string) => withDigits(speakable(text)).replace(/[^a-z\d./-]|[./-](?!\d)/g, '');
const ASKING = /^(?:what|why|how|when|where|who|which|is|are|does|do (?!not)|can|could|should|would)\b/;

/** The options that a phrase names, in the order said: by their words, value, letter or place. */
export function spokenChoices(phrase: string, shown: string[]): string[] {
  const bare = withoutLeadIn(phrase);
  const exact = shown.filter((text) => [phrase, bare].some((said) => letters(said) === letters(text)));
  if (exact.length === 1) return exact;
  if (ASKING.test(bare)) return [];
  const places = [byValue, byPlace, byWords]
    .map((read) => read(bare, shown))
    .find(({ length }) => length > 0);
  return [...new Set(places)].flatMap((place) => shown[place] ?? []);
}
