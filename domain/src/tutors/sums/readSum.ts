import { plainDigits } from '../../questions/number';
import { withDigits } from '../../voice/numberWords';

export const NUMBER = String.raw`\d+(?:\.\d+)?`;
const AMOUNT = String.raw`(${NUMBER}(?:/\d+)?)`;
const rule = (pattern: string, signs: string) =>
  [new RegExp(pattern.replaceAll('#', AMOUNT), 'g'), signs] as const;
const between = (words: string, sign: string) =>
  rule(String.raw`(?<=[\d)%]) ?(?:${words}) ?(?=-?[\d(])`, ` ${sign} `);

const IN_SIGNS = [
  rule(String.raw`£|(?<=\d),(?=\d{3}\b)|(?<=\d) (?:pounds?|quid)\b`, ''),
  rule(String.raw`(?<=\d) ?(?:per ?cent|%)`, '%'),
  rule(String.raw`\b(?:half of|half|halve) (?=\d)`, '1/2 of '),
  rule(String.raw`\b(?:double|twice) #`, '$1 × 2'),
  rule(String.raw`\b(?:add|sum of|total of) # (?:and|to) #`, '$1 + $2'),
  rule(String.raw`\b(?:take away|take|subtract) # (?:away )?(?:from|off) #`, '$2 - $1'),
  rule(String.raw`\b(?:multiply|times) # (?:by|and) #`, '$1 × $2'),
  rule(String.raw`\b(?:divide|share|split) # (?:by|between|into|among) #(?![\d:])`, '$1 ÷ $2'),
  rule(String.raw`(?:square root of|square root|root|√) ?#`, 'sqrt($1)'),
  rule(' squared', '^2'),
  rule(' cubed', '^3'),
  rule(' to the power (?:of )?', '^'),
  between(String.raw`plus|add|\+`, '+'),
  between('minus|take ?away|take|subtract|less', '-'),
  between(
    String.raw`times(?:ed)?(?: by)?|multiplied by|multiply(?: by)?|lots of|x(?! ?-? ?\d.*=.*\d)|\*|×`,
    '×',
  ),
  between('(?:divided?|shared?|split) (?:by|between)|÷| / ', '÷'),
];

/** A message with its numbers as digits and its operations as signs: "six times £4" becomes "6 × 4". */
export function inSigns(message: string): string {
  const digits = withDigits(plainDigits(message.replace(/[²³]/g, '^$&')));
  return IN_SIGNS.reduce((text, [words, signs]) => text.replace(words, signs), digits);
}
