const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const VALUES = new Map([
  ...UNITS.split(' ').map((word, value) => [word, value] as const),
  ...TENS.split(' ').map((word, place) => [word, 20 + place * 10] as const),
  ['nought', 0],
  ['a', 1],
]);
const SCALES = new Map([
  ['thousand', 1e3],
  ['million', 1e6],
]);

/** What one part is called when a whole is cut into this many. */
export const PART_NAMES = new Map([
  ...'half third quarter fifth sixth seventh eighth ninth tenth eleventh twelfth'
    .split(' ')
    .map((name, place) => [place + 2, name] as const),
  [16, 'sixteenth'],
  [20, 'twentieth'],
  [100, 'hundredth'],
  [1000, 'thousandth'],
]);
const PARTS = new Map([
  ...[...PART_NAMES].map(([parts, name]) => [name, parts] as const),
  ['halve', 2],
  ['fourth', 4],
]);

const anyOf = (words: string[]) => `(?:${words.join('|')})`;
const DIGIT = anyOf(UNITS.split(' ').slice(1, 10));
const SMALL = `(?:${anyOf(TENS.split(' '))}(?:[ -]${DIGIT})?|${anyOf(UNITS.split(' '))}|nought)\\b`;
const HUNDREDS = `(?:(?:${SMALL}|a) hundred\\b(?:(?: and)? ${SMALL})?|${SMALL})`;
const SCALE = `${anyOf([...SCALES.keys()])}\\b`;
const WHOLE = new RegExp(`\\b(?:${HUNDREDS}|a(?= ${SCALE}))(?: ${SCALE}(?:(?: and)? ${HUNDREDS})?)*`, 'g');
const FRACTION = new RegExp(`\\b(\\d+|an?)[ -](${anyOf([...PARTS.keys()])})s?\\b`, 'g');

function wholeOf(phrase: string): string {
  let total = 0;
  let group = 0;
  for (const word of phrase.split(/[ -]/)) {
    const scale = SCALES.get(word);
    if (scale) [total, group] = [total + group * scale, 0];
    else group = word === 'hundred' ? group * 100 : group + (VALUES.get(word) ?? 0);
  }
  return String(total + group);
}

/** The text in lower case, with its numbers as digits: "two and three quarters" becomes "2 3/4". */
export function withDigits(text: string): string {
  return text
    .toLowerCase()
    .replace(WHOLE, wholeOf)
    .replace(
      /(?:(\d+) )?\bpoint((?: (?:\d+|oh)\b)+)/g,
      (_, whole = '0', places: string) => `${whole}.${places.replaceAll('oh', '0').replaceAll(' ', '')}`,
    )
    .replace(FRACTION, (_, count: string, part: string) => `${Number(count) || 1}/${PARTS.get(part)}`)
    .replace(/(\d) (?:over|out of) (?=\d)/g, '$1/')
    .replace(/(\d) and (?=\d+\/\d)/g, '$1 ')
    .replace(/(?<![\d%] )\b(?:minus|negative) (?=£?\d)/g, '-');
}
