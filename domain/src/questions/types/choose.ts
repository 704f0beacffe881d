import { z } from 'zod';
import { hasRepeats } from '../../core/lists';
import { bulleted } from '../../core/wording';
import { singlesOut } from '../../tutors/statedTexts';
import { optionsSaidInFull, spokenChoices } from '../../voice/spokenAnswer';
import {
  orOneLine,
  phrase,
  shownAs,
  slipFrom,
  slipSchema,
  written,
  type Response,
  type ShownBase,
} from '../fields';
import { foundAmong, questionKind, slipped, type Mix } from '../kind';
import { isNear, parseNumber } from '../number';

const QUANTITY = /^[-−]?£?\d[\d,./: ]*\s?[\p{L}%°²³/]*$/u;
const NUMBER_IN_TEXT = /(?:[-−]£?)?(?:(?:\d+ )?\d+\/\d+|\d+(?:,\d{3})*(?:\.\d+)?)/g;

/** `feedback` says why a wrong option is tempting and why it is wrong. */
const fullOption = z
  .object({ text: phrase, right: z.boolean().default(false), ...slipSchema.partial().shape })
  .refine(
    (option) => option.right || option.feedback !== undefined,
    'A wrong option needs feedback, or a listed misconception.',
  );

/** In short, a right option is its text alone, and a wrong one is "text: feedback". */
const optionSchema = z.preprocess(
  (option) => (typeof option === 'object' ? option : { text: option, right: true }),
  orOneLine(fullOption, (text, said) => (text === 'text' ? { text: said } : { text, ...slipFrom(said) })),
);

const optionsSchema = z
  .array(optionSchema)
  .min(2)
  .max(6)
  .refine((options) => !hasRepeats(options.map(({ text }) => text)), 'Options must differ.');

interface Choice {
  prompt: string;
  options: z.infer<typeof optionsSchema>;
}

const textsOf = (options: Choice['options'], right: boolean) =>
  options.filter((option) => option.right === right).map(({ text }) => text);

/** How many of the lettered choices a response holds. */
export const pickedCount = ({ choices }: ShownBase, response: Response) =>
  choices.filter((choice) => response.includes(choice)).length;

/** True when the text has the value in it, exactly or rounded to the places that the text shows. */
function shows(text: string, value: number): boolean {
  return (text.match(NUMBER_IN_TEXT) ?? []).some((digits) => {
    const places = digits.split('.')[1]?.length ?? 0;
    return isNear(value, parseNumber(digits) ?? NaN, digits.includes('/') ? 0 : 0.5 / 10 ** places);
  });
}

/** The response is the text of each chosen option. */
const choosing = {
  strength: 'words' as const,
  show: ({ options }: Choice, mix: Mix) => ({ choices: mix(options).map(({ text }) => text) }),
  judge({ options }: Choice, response: Response) {
    const { share, notes } = foundAmong(textsOf(options, true), response, 'right answers');
    const slips = slipped(options.filter(({ text, right }) => !right && response.includes(text)));
    return { ...slips, share, notes: [...notes, ...slips.notes] };
  },
  leaks: ({ options, prompt }: Choice, reply: string) =>
    singlesOut(reply, textsOf(options, true), textsOf(options, false), prompt),
  faults: ({ options }: Choice) => [
    options.some(({ text }) => /\b(all|none|both) of the above\b/i.test(text)) &&
      'An option refers to the others by place, but options are shuffled.',
  ],
  needsScaffold: ({ options }: Choice) => options.every(({ text }) => QUANTITY.test(text)),
  rightResponse: ({ options }: Choice) => textsOf(options, true),
  wrongResponse: ({ options }: Choice) => [
    ...textsOf(options, true).slice(1),
    ...textsOf(options, false).slice(0, 1),
  ],
};

export const chooseOne = questionKind(
  written('chooseOne', {
    options: optionsSchema.refine((all) => textsOf(all, true).length === 1, 'Exactly one option is right.'),
  }),
  shownAs('chooseOne', {}),
  {
    ...choosing,
    direction: () => 'Choose one.',
    rivals: ({ options }) => options,
    missing: (shown, response) => (pickedCount(shown, response) === 1 ? null : 'Choose one answer.'),
    answer: ({ options }) => textsOf(options, true).join(''),
    askAloud: () => 'Say one letter.',
    hear({ choices }, said) {
      const named = spokenChoices(said, choices);
      if (named.length === 0) return null;
      return named.length === 1 ? { response: named, done: true } : { response: [], done: false };
    },
    keyIs: ({ options }, value) => textsOf(options, true).some((text) => shows(text, value)),
    luck: ({ options }) => 1 / options.length,
  },
);

const TAKING_BACK = /^(?:not|remove|undo|untick|take (?:back|out|off|away)) (.+)/i;

export const chooseSeveral = questionKind(
  written('chooseSeveral', {
    options: optionsSchema.refine(
      (all) => textsOf(all, true).length > 1 && textsOf(all, false).length > 0,
      'Two or more options are right, and at least one is wrong.',
    ),
  }),
  shownAs('chooseSeveral', {}),
  {
    ...choosing,
    direction: () => 'Choose all that are right.',
    directs: /\b(?:choose|select) all\b/i,
    missing: (shown, response) => (pickedCount(shown, response) > 1 ? null : 'Choose two or more answers.'),
    answer: ({ options }) => bulleted(textsOf(options, true)),
    askAloud: (_, soFar) =>
      soFar.length === 0
        ? 'Say all the letters that you choose. Then say “done”.'
        : 'Which others do you choose?',
    hear({ choices }, said, soFar) {
      const [, unwanted = ''] =
        (optionsSaidInFull(said, choices).length === 0 && TAKING_BACK.exec(said)) || [];
      const dropped = spokenChoices(unwanted, choices).filter((text) => soFar.includes(text));
      const named = dropped.length > 0 ? [] : spokenChoices(said, choices);
      if (dropped.length + named.length === 0) return null;
      const response = [...new Set([...soFar, ...named])].filter((text) => !dropped.includes(text));
      return { response, done: response.length > 1, takesMore: response.length > 1 };
    },
    // Any set of options but none, one or all.
    luck: ({ options }) => 1 / (2 ** options.length - options.length - 2),
  },
);
