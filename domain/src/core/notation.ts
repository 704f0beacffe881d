export interface Fraction {
  /** The whole number of a mixed number, or nothing. */
  whole: string;
  top: string;
  bottom: string;
}

const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const POWER = String.raw`(?:\^[-−]?\w+|[⁻⁰¹²³⁴-⁹]+)?`;
const TERM = String.raw`\([^()\n]{1,24}\)${POWER}|(?:\d*[A-Za-zπ]|${NUMBER})${POWER}|[?□]`;
const SLASHED = new RegExp(
  String.raw`(?<![\w/£^’']|\w[.:]|\^\()(?:(\d+) (?=\d+/\d))?(${TERM})/(${TERM})(?![\w/]|[.:]\d)`,
  'g',
);

const SIGN_BEFORE = /[=+−×÷<>≤≥] ?$/;
const SIGN_AFTER = /^ ?[=+−×÷<>≤≥]/;
const ABOUT_FRACTIONS = /fraction|mixed number|simplif/i;
const BEFORE_A_DATE =
  /\b(?:on|dated?|until|due|(?:use|sell|reply|pay)[ -]by|before|(?:mon|tues|wednes|thurs|fri|satur|sun)day):? $/i;
const BEFORE_A_NAME = /\b(?:level|year|grade|stage|call|dial|flat)s? $/i;

/** A slash also writes dates, rates, splits and "or". Where it could be one of those, only a sum around it settles it. */
function isFraction(top: string, bottom: string, before: string, after: string): boolean {
  const pair = `${top}/${bottom}`;
  const [over, under] = [Number(top), Number(bottom)];
  const isPadded = /(?:^|\/)0\d/.test(pair);
  const isRate = /^\d*[mglLpN]\/[shlLgm][²³]?$/.test(pair);
  if (isPadded || isRate || /[a-z]{4}/i.test(pair)) return false;
  if (
    SIGN_BEFORE.test(before) ||
    SIGN_AFTER.test(after) ||
    ABOUT_FRACTIONS.test(before + after) ||
    after.startsWith(' of ')
  )
    return true;
  const isAllWeek = pair === '24/7';
  const isSplit = (over >= under && over + under === 100) || /^ (?:split|mix)\b/.test(after);
  const isTwoYears = over > 1900 && (over + 1) % 100 === under % 100;
  const isDate = over <= 31 && under <= 12 && BEFORE_A_DATE.test(before);
  const isInitials = /^[a-z]\/[a-z]$/i.test(pair);
  return !(isAllWeek || isSplit || isTwoYears || isDate || isInitials || BEFORE_A_NAME.test(before));
}

/** Cuts text into its fractions and the words between them. A top or bottom keeps its brackets. */
export function aroundFractions(text: string): (string | Fraction)[] {
  const pieces: (string | Fraction)[] = [];
  let taken = 0;
  for (const found of text.matchAll(SLASHED)) {
    const [written, whole = '', top = '', bottom = ''] = found;
    const end = found.index + written.length;
    if (!isFraction(top, bottom, text.slice(0, found.index), text.slice(end))) continue;
    pieces.push(text.slice(taken, found.index), { whole, top, bottom });
    taken = end;
  }
  return [...pieces, text.slice(taken)].filter((piece) => piece !== '');
}

const LEVEL = '0123456789+−-()/abcdekmnprtxy';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾ᐟᵃᵇᶜᵈᵉᵏᵐⁿᵖʳᵗˣʸ';
const RAISED_RUN = new RegExp(`[${RAISED}]+`, 'g');

/** "10^-3" becomes "10⁻³". A power that has no raised letters stays as it was written. */
export function withPowersRaised(text: string): string {
  return text.replace(
    /(?<=\S)\^(?:\(([^()]+)\)|([-−]?(?:\d+(?!\.?\d)|[a-z]\b)))/g,
    (written, long?: string, short?: string) => {
      const raised = [...(long ?? short ?? '').replaceAll(' ', '')].map(
        (sign) => RAISED[LEVEL.indexOf(sign)],
      );
      return raised.every(Boolean) ? raised.join('') : written;
    },
  );
}

/** Voices and screen readers skip "^" and read "10⁴" as 104. They all know a lone ² or ³. */
export function withPowersSaid(text: string): string {
  return withPowersRaised(text)
    .replace(RAISED_RUN, (run) =>
      /^[²³]$/.test(run) ? run : `^${[...run].map((sign) => LEVEL[RAISED.indexOf(sign)]).join('')}`,
    )
    .replaceAll('^', ' to the power of ');
}

const SUM = /[^ \n]{1,40}(?: [+−×÷=] [^ \n]+)+|\(−?[\d.]+, −?[\d.]+\)/g;
/** Fits on one line of a small phone. */
const LONGEST_UNBROKEN = 16;

/** A short sum or a pair of coordinates is hard to follow over two lines, so its spaces do not break. */
export function withSumsUnbroken(text: string): string {
  if (!/ [+−×÷=] |\d\)/.test(text)) return text;
  return text.replace(SUM, (sum) => (sum.length > LONGEST_UNBROKEN ? sum : sum.replaceAll(' ', '\u00A0')));
}
