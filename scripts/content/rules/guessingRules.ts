import { sumBy } from '@stepwell/domain/core/numbers';
import { percent } from '@stepwell/domain/core/wording';
import { rulesFor } from '@stepwell/domain/questions/kinds';
import type { Library } from '../library';
import { fixedQuestionsOf, ownerOf } from '../readConcept';
import { writtenConcepts, type WrittenCourse } from '../readCourse';

/** A blind guess among four options scores a quarter. No trick may score much more. */
const BEST_SHARE_FOR_A_TRICK = 0.35;
/** With fewer questions, some trick wins by chance. */
const FEWEST_TO_JUDGE = 10;
const EXAMPLES_SHOWN = 12;

/** Each trick rates an option, and guesses among those that it rates highest. */
const TRICKS: Record<string, (text: string, place: number) => number> = {
  longest: (text) => text.length,
  shortest: (text) => -text.length,
  first: (_, place) => Number(place === 0),
  second: (_, place) => Number(place === 1),
  third: (_, place) => Number(place === 2),
  last: (_, place) => place,
};

/** A shared concept is judged with the course that owns it, whose writer can mend it. */
export function checkGuessing(library: Library, course: WrittenCourse): void {
  const questions = writtenConcepts(course)
    .filter(({ ref }) => ownerOf(ref) === course.slug)
    .flatMap(fixedQuestionsOf)
    .map((question) => ({ id: question.id, options: rulesFor(question).rivals?.(question) ?? [] }))
    .filter(({ options }) => options.length > 0);
  if (questions.length < FEWEST_TO_JUDGE) return;

  for (const [trick, rate] of Object.entries(TRICKS)) {
    const results = questions.map(({ id, options }) => {
      const ratings = options.map(({ text }, place) => rate(text, place));
      const favoured = options.filter((_option, place) => ratings[place] === Math.max(...ratings));
      return { id, chance: favoured.filter(({ right }) => right).length / favoured.length };
    });
    const share = sumBy(results, ({ chance }) => chance) / results.length;
    if (share <= BEST_SHARE_FOR_A_TRICK) continue;
    const wins = results.filter(({ chance }) => chance > 0).map(({ id }) => id.slice(course.slug.length + 1));
    library
      .open(course.file)
      .fault(
        '',
        `Always choosing the ${trick} option scores ${percent(share)}, and the most allowed is ${percent(BEST_SHARE_FOR_A_TRICK)}. It wins on ${wins.slice(0, EXAMPLES_SHOWN).join(', ')}.`,
      );
  }
}
