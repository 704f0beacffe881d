import { z } from 'zod';
import { listOf } from '../../core/wording';
import { withDigits } from '../../voice/numberWords';
import { withoutLeadIn } from '../../voice/leadIn';
import { shownAs, written } from '../fields';
import { questionKind } from '../kind';
import { HAS_FORM, isEquivalent, isInequality } from '../maths/algebra';
import { namesIn, parseAlgebra, type Expression } from '../maths/parse';
import { typedFields, typedRules } from './typed';

/** The answer is an expression, an inequality, or a formula such as "y = 2x + 1". */
const schema = written('expression', {
  ...typedFields,
  form: z.enum(['simplest', 'expanded', 'factorised', 'standard']).optional(),
});
const shownSchema = shownAs('expression', {
  /** Stands before the box, such as "y =". */
  subject: z.string(),
  /** The letters, and the rarer signs, that the keypad needs. */
  letters: z.array(z.string()),
  signs: z.array(z.string()),
});

const ADVICE = {
  simplest: 'It can be made simpler.',
  expanded: 'Multiply out any brackets, and collect like terms.',
  factorised: 'Factorise it fully.',
  standard: 'Write it in standard form.',
};

const SUBJECT = /^\s*([a-z])\s*=/i;
const subjectOf = (text: string) => SUBJECT.exec(text)?.[1] ?? '';

/** The learner may repeat the subject that stands before the box. */
const read = (text: string, subject: string) =>
  parseAlgebra(subjectOf(text).toLowerCase() === subject.toLowerCase() ? text.replace(SUBJECT, '') : text);

function problemWith(typed: string, { letters, subject }: z.infer<typeof shownSchema>): string | null {
  const given = read(typed, subjectOf(subject));
  if (!given) return 'Finish the expression. Check its signs and brackets.';
  if (namesIn(given).every((name) => letters.includes(name))) return null;
  return letters.length > 0
    ? `Use no letters but ${listOf(letters)}.`
    : 'Use numbers and signs, with no letters.';
}

const SPOKEN_SIGNS = Object.entries({
  '(?:is )?less than or equal to': '≤',
  '(?:is )?(?:greater|more) than or equal to': '≥',
  '(?:is )?less than': '<',
  '(?:is )?(?:greater|more) than': '>',
  'equals?': '=',
  'plus|add': '+',
  'minus|negative|take away|subtract': '−',
  'times|multiplied by': '×',
  'over|divided by': '/',
  squared: '^2',
  cubed: '^3',
  'to the power(?: of)?': '^',
  '(?:the )?(?:square )?root(?: of)?': '√',
  'close brackets?': ')',
  '(?:open )?brackets?': '(',
  'pie?': 'π',
  ex: 'x',
  why: 'y',
  'bee?': 'b',
  'see|sea': 'c',
});

export const expression = questionKind(schema, shownSchema, {
  ...typedRules<z.infer<typeof schema>, Expression>({
    read: (text, { answer }) => read(text, subjectOf(answer)),
    isSame: isEquivalent,
    formFault: (given, key, { form }) => !!form && !HAS_FORM[form](given, key) && ADVICE[form],
    write: (_, { answer }) =>
      answer.replaceAll('-', '−').replaceAll('*', '×').replaceAll('<=', '≤').replaceAll('>=', '≥'),
    other: (_, { answer }) => `${answer} + 1`,
  }),
  show({ answer, prompt }) {
    const subject = subjectOf(answer);
    const key = read(answer, subject);
    // A letter that cancels out keeps its key, or the keypad would give that away.
    const letters = [...(key ? namesIn(key) : []), ...(prompt.match(/(?<=\d|[+−(] ?)[a-z]\b/g) ?? [])];
    return {
      subject: subject && `${subject} =`,
      letters: [...new Set(letters)].sort(),
      signs: [...(key && isInequality(key) ? '<>≤≥' : ''), ...(/[√π]/.test(answer + prompt) ? '√π' : '')],
    };
  },
  direction: ({ signs }) => (signs.includes('<') ? 'Give an inequality.' : 'Give an expression.'),
  missing: (shown, [typed = '']) => problemWith(typed, shown),
  askAloud: () => 'Say it from left to right. For brackets, say "open bracket" and "close bracket".',
  hear(shown, said) {
    const signed = SPOKEN_SIGNS.reduce(
      (text, [words, sign]) => text.replace(new RegExp(`\\b(?:${words})\\b`, 'g'), sign),
      withoutLeadIn(said),
    );
    const typed = withDigits(signed).replace(/(?<!\d) | (?!\d)/g, '');
    return problemWith(typed, shown) ? null : { response: [typed], done: true };
  },
});
