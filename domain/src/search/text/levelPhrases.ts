import { levelSchema, type Level } from '../../catalogue/levels';

const LEVEL = '(?:le?a?v+[aeiu]?l+e?|lev|lv)';
const SPOKEN_NUMBERS = [
  'one|won',
  'two|too|to',
  'three|free|tree',
  'four|for',
  'five',
  'six',
  'seven',
  'eight',
];
/** "Level to" is a speech recogniser's "level two", but "A level to get into nursing" is not. */
const SPOKEN_LEVELS = SPOKEN_NUMBERS.map((words) => {
  const [plain] = words.split('|');
  return new RegExp(
    `(?=${words})(?:(?<=\\b(?:${LEVEL}|entry|nvq|grade) )${plain}|(?<=(?<!\\b(?:a|as|t|entry)[ -])\\b${LEVEL} )(?:${words}))\\b`,
  );
});

/** These two spare most of the catalogue's titles the slower patterns. */
const SPOKEN_NUMBER = new RegExp(`(?:${LEVEL}|entry|nvq|grade) (?:${SPOKEN_NUMBERS.join('|')})`);
const MAY_HAVE_LEVEL = new RegExp(`\\d|${LEVEL}|entry|nvq|grade|\\bas\\b`);

const ENTRY_STEP = new RegExp(`\\b(?:entry ?(?:${LEVEL} ?)?|el?)([123])\\b`, 'g');
const ENTRY = new RegExp(`\\bentry[ -]?${LEVEL}\\b`, 'g');
const BOTH_LEVELS = new RegExp(`\\b(?:${LEVEL}|l) ?1 ?/ ?(?:${LEVEL} ?|l)?2\\b`, 'g');
const NUMBERED = new RegExp(`\\b(?:${LEVEL}|l)[ -]?([1-8])(?!\\d)|(?<=\\b(?:nvq|btec|vrq)) ?([1-8])\\b`, 'g');
const BARE_AS = /^as(?= \w{3,}(?: \w+)?$)|(?<=^\w+ )as$/;
const LETTERED = new RegExp(`\\b(as|a|t)[ -]?${LEVEL}s?\\b`, 'g');

/**
 * Takes the level out of folded text, a title's or a query's. "A level" and "Entry 3" name more
 * than a level, so they stay as the single words "alevel" and "entry3".
 */
export function takeLevel(folded: string): { level: Level | null; rest: string } {
  let level: Level | null = null;
  const found = (named: string | undefined, left = ' ') => {
    level ??= levelSchema.parse(named);
    return left;
  };
  if (!MAY_HAVE_LEVEL.test(folded)) return { level, rest: folded };
  const rest = (SPOKEN_NUMBER.test(folded) ? SPOKEN_LEVELS : [])
    .reduce((text, spoken, index) => text.replace(spoken, `${index + 1}`), folded)
    .replace(ENTRY_STEP, (_, step: string) => found('entry', ` entry${step} `))
    .replace(ENTRY, () => found('entry'))
    .replace(BOTH_LEVELS, () => found('1/2'))
    .replace(NUMBERED, (_, afterLevel?: string, afterKind?: string) => found(afterLevel ?? afterKind))
    .replace(LETTERED, '$1level')
    .replace(BARE_AS, 'aslevel');
  return { level, rest };
}

/** A GCSE is at level 1 or 2 by its grade, so it suits a search for either. */
export function suitsLevel(level: Level | null, wanted: Level): boolean {
  return level === wanted || (level === '1/2' && (wanted === '1' || wanted === '2'));
}
