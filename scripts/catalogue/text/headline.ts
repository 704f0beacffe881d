import { capitalised, tidy } from './tidy';

const MIN_LENGTH = 18;

const LEADING_CODE =
  /^(?:[KSBD]\s?\d+[.:)]?|(?:Duty|Option) \d+[.:]?|\d+(?:\.\d+)*[.)]?|[A-Z]{1,4}:|\(Core\)|Core\s?[:.–-]|[•*–-])\s+/;
const LEADING_FILLER =
  /^(?:(?:the apprentice |you )?(?:will |must )?(?:be |is )?able to|(?:the )?ability to|(?:knows? and )?understands?(?! and\b)|(?:has |have )?(?:an? )?(?:\w+ )?(?:knowledge and )?(?:understanding|knowledge|awareness) of) /i;

/** Where the main point ends and examples or another sentence begin. */
const END_OF_POINT =
  /(?<!\b(?:e\.g|i\.e|etc))\. |[;•]| [–—-] |: |,? \(?(?:(?:which |this )?(?:may |could |to )?includes?|including|such as|for example|for instance|e\.?g\b|i\.e\b)/gi;

/** Where a clause begins that the sentence can stand without. */
const SPARE_CLAUSE =
  /,? (?:in (?:line|accordance|compliance) with|in order to|according to|so that|so as to|to (?:ensure|enable|meet|achieve|inform)|whilst|while|ensuring|taking (?:into|account)|and (?:how|why|their|its)|which|when|using|within|relevant to|appropriate to|as (?:required|appropriate|part))\b|, \w+ing\b(?!,| and| or)| \(/gi;

const DANGLING =
  /(?:[\s,:.–-]|\b(?:and|or|the|an?|of|to|in|on|for|with|by|that|how|is|are|be|used|required|needed|involved|relevant|appropriate|ways?|their|its|including)\b)+$/i;

const LIST_LEAD_IN = /(?:[\s,.]|\b(?:including|to|of|for|by|the)\b)+$/i;

const isBalanced = (text: string) => text.split('(').length === text.split(')').length;

function beginnings(text: string, breaks: RegExp, maxLength: number): string[] {
  return [...text.matchAll(breaks)]
    .filter(({ index }) => index <= maxLength)
    .map(({ index }) =>
      text[index] === ' '
        ? text.slice(0, index).replace(DANGLING, '')
        : text.slice(0, index).replace(LIST_LEAD_IN, ''),
    )
    .filter((start) => start.length >= MIN_LENGTH && isBalanced(start));
}

const withoutLeadIn = (statement: string) =>
  capitalised(tidy(statement).replace(LEADING_CODE, '').replace(LEADING_FILLER, '')).replace(
    /[\s.,:;]+$/,
    '',
  );

/** The main point of a published statement, or null if it cannot be made that short and still read whole. */
export function mainPoint(statement: string, maxLength: number): string | null {
  const text = withoutLeadIn(statement);
  const point = beginnings(text, END_OF_POINT, maxLength)[0] ?? text;
  if (point.length <= maxLength) return point;
  return beginnings(point, SPARE_CLAUSE, maxLength).findLast(({ length }) => length >= maxLength / 4) ?? null;
}

/** The main point or, failing that, as many words as fit, with a mark to show that more follows. */
export function headline(statement: string, maxLength: number): string {
  const firstWords = () =>
    withoutLeadIn(statement).slice(0, maxLength).replace(/ \S*$/, '').replace(DANGLING, '');
  return mainPoint(statement, maxLength) ?? `${firstWords()}…`;
}
