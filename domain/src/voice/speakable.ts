import { withPowersSaid } from '../core/notation';
import { quantitiesInWords } from './quantities';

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

type Rule = [RegExp, string];

const MARKUP: Rule[] = [
  [/!?\[([^\]]*)\]\([^)]*\)/g, '$1'],
  [/^\s*(?:#+|[-*+>])\s+/, ''],
  [/(?<=[\w)])\*(?=[\w(])| \* /g, ' × '],
  [/_{3,}/g, ' blank '],
  [/[*`]|~~|(?<!\w)_+|_+(?!\w)|^\s*\||\|\s*$/g, ''],
  [/\s*[|·•]\s*/g, ', '],
];

const SYMBOLS: Rule[] = [
  [/×|(?<=\d) x (?=\d)/g, ' times '],
  [/÷|(?<=[\d)]) ?\/ (?=[\d(])/g, ' divided by '],
  [/(?<=\b[a-z])\/(?=\d|[a-z]\b)/g, ' over '],
  [/≤|<=/g, ' is less than or equal to '],
  [/≥|>=/g, ' is greater than or equal to '],
  [/≠/g, ' is not equal to '],
  [/≈/g, ' is about '],
  [/→|->/g, ' to '],
  [/</g, ' is less than '],
  [/>/g, ' is greater than '],
  [/=/g, ' equals '],
  [/±/g, ' plus or minus '],
  [/\+/g, ' plus '],
  [/√/g, ' the square root of '],
  [/π/g, ' pi '],
  [/≡/g, ' is identical to '],
  [/∩/g, ' intersection '],
  [/∪/g, ' union '],
  [/(?<=[A-Za-z)])′/g, ' dash '],
  [/(?<=[²³])(?=\w)/g, ' '],
  [/²/g, ' squared'],
  [/³/g, ' cubed'],
  [/&/g, ' and '],
  [/\be\.g\./g, 'for example'],
  [/\bi\.e\./g, 'that is'],
];

/** These look at the digits on each side, so they come before any number gains its unit. */
const SIGNS: Rule[] = [
  [/(?<=\d)–(?=[\d£])/g, ' to '],
  [/−|(?<=[\d)] )[-–](?= [\d(£])|(?<=^|[\s(-])-(?=[\d£])|(?<=\d)-(?=-?\d[^=a-z]*=)/g, ' minus '],
  [/(?<=(?:^|[^\d-])\d+)-(?=\d+(?![\d-]))/g, ' to '],
  [
    /(?<=\b(?:ratio|scale)s?\b.*\d):(?=\d)|(?<=(?<!\b(?:at|by|until|from|to) )\b1):(?=\d\d(?! ?[ap]m))/gi,
    ' to ',
  ],
  // A time has two digits after its colon, and the voice reads those well already.
  [/(?<=\d)(?: : (?=\d)|:(?=\d(?!\d)|\d{3}|[6-9]\d|\d\d,\d))/g, ' to '],
];

const OPERATOR = String.raw`\b(?:plus|minus|times|divided by|over)\b`;
const HOLDS_A_SUM = new RegExp(String.raw`\S +${OPERATOR} +\S|\bminus +\S`);
const SUM_BEFORE = new RegExp(String.raw`(?:(?:${OPERATOR}|(?:power|root) of) *|[\w)])$`);
const SUM_AFTER = new RegExp(String.raw`^(?: *${OPERATOR}|[\w(])`);
const POWER_AFTER = /^ *(?:squared|cubed|to the power)/;

/** Says the brackets that change a sum's value, from the inside out. Those round an aside or a point stay silent. */
function withBracketsSaid(text: string): string {
  const said = text.replace(/\(([^()]+)\)/g, (written, inside: string, at: number) => {
    const [before, after] = [text.slice(0, at), text.slice(at + written.length)];
    const isPartOfSum = HOLDS_A_SUM.test(inside) && (SUM_BEFORE.test(before) || SUM_AFTER.test(after));
    return (isPartOfSum || POWER_AFTER.test(after)) && !inside.includes(', ')
      ? ` open bracket ${inside} close bracket `
      : written;
  });
  return said === text ? text : withBracketsSaid(said);
}

const applying = (rules: Rule[], start: string) =>
  rules.reduce((text, [pattern, words]) => text.replace(pattern, words), start);

/** One sentence as it should be heard: no markup, and every operator, fraction and unit in words. */
export function speakable(sentence: string): string {
  const plain = applying([...MARKUP, ...SIGNS], withPowersSaid(sentence));
  return withBracketsSaid(applying(SYMBOLS, quantitiesInWords(plain)))
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=[,.)](?!\d))/g, '')
    .trim()
    .replace(/(?<=[\p{L}\p{N}])$/u, '.');
}
