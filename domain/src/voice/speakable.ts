/** Far below the 4,000 characters that Android speaks at once. */
const LONGEST_SENTENCE = 1000;

const SENTENCE_END = /(?<=[.!?]["”’')*]*)(?<!\b(?:e\.g|i\.e|Mr|Mrs|Ms|Dr)\.|^\s*\d+\.)\s+/;
const LONG_RUN = new RegExp(`\\S.{0,${LONGEST_SENTENCE - 1}}(?=\\s|$)|\\S{${LONGEST_SENTENCE}}`, 'g');

/** Cuts markdown into the pieces that are spoken one at a time. Each keeps its markup, so a screen can mark it. */
export function sentencesOf(markdown: string): string[] {
  return markdown
    .split('\n')
    .flatMap((line) => line.split(SENTENCE_END))
    .flatMap((sentence) => sentence.trim().match(LONG_RUN) ?? [])
    .filter((sentence) => /[\p{L}\p{N}]/u.test(sentence));
}

const LENGTHS: Record<string, string> = {
  mm: 'millimetres',
  cm: 'centimetres',
  m: 'metres',
  km: 'kilometres',
};

const SPOKEN: [RegExp, string][] = [
  [/!?\[([^\]]*)\]\([^)]*\)/g, '$1'],
  [/^\s*(?:#+|[-*+>])\s+/, ''],
  [/(?<=[\w)])\*(?=[\w(])| \* |×/g, ' times '],
  [/[*`]|(?<!\w)_+|_+(?!\w)/g, ''],
  [/÷/g, ' divided by '],
  [/=/g, ' equals '],
  [/(?<=[\d)] ?)\+/g, ' plus '],
  [/−|(?<=[\d)] )-(?= [\d(£])|(?<=^|[\s(])-(?=[\d£])/g, ' minus '],
  [/°C/g, ' degrees Celsius'],
  [/²/g, ' squared'],
  [/³/g, ' cubed'],
];

/** One sentence as it should be heard: no markup, and every operator in words. */
export function speakable(sentence: string): string {
  const withUnits = sentence.replace(
    /(?<![a-z])(mm|cm|km|m)([²³])/g,
    (_, unit: string, power: string) => ` ${power === '²' ? 'square' : 'cubic'} ${LENGTHS[unit]}`,
  );
  const spoken = SPOKEN.reduce((text, [pattern, words]) => text.replace(pattern, words), withUnits);
  return spoken
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(?<=[\p{L}\p{N}])$/u, '.');
}
