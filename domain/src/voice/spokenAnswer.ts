import { isNear } from '../questions/number';
import { keyWords, shareFound, tellingWords } from '../tutors/keyWords';
import { withoutLeadIn } from './leadIn';
import { withDigits } from './numberWords';
import { speakable } from './speakable';
import { spokenValue } from './spokenNumber';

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

export function optionsSaidInFull(phrase: string, shown: string[]): string[] {
  const said = [phrase, withoutLeadIn(phrase)].map(letters);
  return shown.filter((text) => said.includes(letters(text)));
}

/** The options that a phrase names, in the order said: by their words, value, letter or place. */
export function spokenChoices(phrase: string, shown: string[]): string[] {
  const bare = withoutLeadIn(phrase);
  const exact = optionsSaidInFull(phrase, shown);
  if (exact.length === 1) return exact;
  if (ASKING.test(bare)) return [];
  const places = [byValue, byPlace, byWords]
    .map((read) => read(bare, shown))
    .find(({ length }) => length > 0);
  return [...new Set(places)].flatMap((place) => shown[place] ?? []);
}
