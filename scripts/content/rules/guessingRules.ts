import { mean } from '@stepwell/domain/core/numbers';
import { percent } from '@stepwell/domain/core/wording';
import { asksIn, rulesFor } from '@stepwell/domain/questions/kinds';
import type { Fault } from '../contentFolder';
import type { Library } from '../library';
import { fixedQuestionsOf, ownerOf } from '../readConcept';
import { writtenConcepts, type WrittenCourse } from '../readCourse';

/** A blind guess among four options scores a quarter. No trick may score much more. */
const BEST_SHARE_FOR_A_TRICK = 0.35;
/** Over a blind tap, whose chance depends on the text. */
const BEST_GAIN_IN_A_TEXT = 0.15;
/** With fewer questions, some trick wins by chance. */
const FEWEST_TO_JUDGE = 10;
const EXAMPLES_SHOWN = 12;

interface Choice {
  id: string;
  options: { text: string; right?: boolean }[];
}

/** Each trick rates an option, and guesses among those that it rates highest. */
type Tricks = Record<string, (text: string, place: number, all: string[]) => number>;

const longerThan = (text: string, all: string[]) => all.filter(({ length }) => length > text.length).length;

const PLAIN_TRICKS: Tricks = {
  longest: (text) => text.length,
  shortest: (text) => -text.length,
  first: (_, place) => Number(place === 0),
  second: (_, place) => Number(place === 1),
  third: (_, place) => Number(place === 2),
  last: (_, place) => place,
};
const MIDDLE_LENGTHS: Tricks = {
  'second longest': (text, _, all) => Number(longerThan(text, all) === 1),
  'third longest': (text, _, all) => Number(longerThan(text, all) === 2),
};
/** A text cannot be shuffled, so a writer's favourite place shows on every screen. */
const PLACES_IN_A_TEXT: Tricks = {
  ...PLAIN_TRICKS,
  middle: (_, place, all) => -Math.abs(place - (all.length - 1) / 2),
  'last but one': (_, place, all) => Number(place === all.length - 2),
};

function winningTricks(tricks: Tricks, noun: string, choices: Choice[], most = BEST_SHARE_FOR_A_TRICK) {
  if (choices.length < FEWEST_TO_JUDGE) return [];
  return Object.entries(tricks).flatMap(([trick, rate]) => {
    const results = choices.map(({ id, options }) => {
      const ratings = options.map(({ text }) => text).map(rate);
      const favoured = options.filter((_option, place) => ratings[place] === Math.max(...ratings));
      return { id, chance: favoured.filter(({ right }) => right).length / favoured.length };
    });
    const share = mean(results.map(({ chance }) => chance));
    if (share <= most) return [];
    const wins = new Set(results.filter(({ chance }) => chance > 0).map(({ id }) => id));
    return `Always choosing the ${trick} ${noun} scores ${percent(share)}, which is over ${percent(most)}. It wins on ${[...wins].slice(0, EXAMPLES_SHOWN).join(', ')}.`;
  });
}

/** A shared concept is judged with the course that owns it, whose writer can mend it. */
const ownQuestionsOf = (course: WrittenCourse) =>
  writtenConcepts(course)
    .filter(({ ref }) => ownerOf(ref) === course.slug)
    .flatMap(fixedQuestionsOf)
    .map((question) => ({ ...question, id: question.id.slice(course.slug.length + 1) }));

const choicesIn = (course: WrittenCourse) =>
  ownQuestionsOf(course)
    .map((question) => ({ id: question.id, options: rulesFor(question).rivals?.(question) ?? [] }))
    .filter(({ options }) => options.length > 0);

export function checkGuessing(library: Library, course: WrittenCourse): void {
  for (const message of winningTricks(PLAIN_TRICKS, 'option', choicesIn(course)))
    library.open(course.file).fault('', message);
}

/** Tricks that a learner is less likely to find. They are reported, and do not hold a course back. */
export function guessingWarnings(course: WrittenCourse): Fault[] {
  const taps = ownQuestionsOf(course).flatMap((question) =>
    asksIn(question)
      .flatMap((ask) => rulesFor(ask).rivalsInText?.(ask) ?? [])
      .map((rivals) => ({ id: question.id, ...rivals })),
  );
  const inTexts = ['word', 'sentence'].flatMap((noun) => {
    const choices = taps.filter(({ by }) => by === noun);
    const blind = mean(choices.map(({ options }) => mean(options.map(({ right }) => Number(right)))));
    const most = Math.max(BEST_SHARE_FOR_A_TRICK, blind + BEST_GAIN_IN_A_TEXT);
    return winningTricks(PLACES_IN_A_TEXT, noun, choices, most);
  });
  return [...winningTricks(MIDDLE_LENGTHS, 'option', choicesIn(course)), ...inTexts].map((message) => ({
    file: course.file,
    field: '',
    message: `Warning. ${message}`,
  }));
}
