import { numbered } from '../../core/wording';
import { answerOf, feedbackFor } from '../../questions/feedback';
import { spokenChoices } from '../../voice/spokenAnswer';
import { spokenNumber } from '../../voice/spokenNumber';
import { paragraphs, saying, withButtons, type Move } from '../move';
import { wordsIn } from '../reading/terms';
import { mixed, type Sum } from './material';

interface Pick {
  ask: string;
  /** What each option is called, as in "Note 2". */
  noun: string;
  right: string;
  wrong: string[];
  onRight: Move;
  /** Said of a wrong option, before another try. */
  onWrong: string;
  solution: string;
}

/** Numbered options with a button each. A wrong one gets another try while there is still a choice. */
export function pickOne({ ask, noun, right, wrong, onRight, onWrong, solution }: Pick): Move {
  const options = mixed([right, ...wrong], right);
  function offer(says: string, left: string[]): Move {
    function picked(option: string): Move {
      if (option === right) return onRight;
      const rest = left.filter((other) => other !== option);
      return rest.length > 1 ? offer(`${onWrong} Try another.`, rest) : saying(onWrong, solution);
    }
    function hear(message: string) {
      const [option, another] = /^\d$/.test(message)
        ? [options[Number(message) - 1]]
        : spokenChoices(message, options);
      return option && !another ? picked(option) : null;
    }
    const buttons = left.map((option) => [`${noun} ${options.indexOf(option) + 1}`, () => picked(option)]);
    return withButtons({ says, hear, solution }, Object.fromEntries(buttons));
  }
  return offer(paragraphs(ask, numbered(options)), options);
}

export const workedOut = (sum: Sum) => paragraphs(sum.explanation, `That gives **${answerOf(sum)}**.`);

/** Waits for a number. A wrong one gets what the course says of that slip, and one more try. */
export function askSum(
  says: string,
  sum: Sum,
  words: { right: string; wrong: string },
  isLastTry = false,
): Move {
  function hear(message: string): Move | null {
    const number = spokenNumber(message, sum.unit, sum.prompt);
    if (number === null) return null;
    const { right, notes } = feedbackFor(sum, [number]);
    if (right) return saying(words.right, sum.explanation);
    if (isLastTry) return saying('Not quite. Here it is, worked out.', workedOut(sum));
    return askSum(paragraphs(words.wrong, notes[0] ?? sum.hints[1], 'Try once more.'), sum, words, true);
  }
  return { says, hear, solution: workedOut(sum) };
}

/** The usual wrong answers to a sum, as someone might have given them. */
export const slipsIn = (sum: Sum) =>
  sum.mistakes
    .slice(0, 1)
    .map(({ value, feedback }) => ({ sum, feedback, given: answerOf({ ...sum, answer: value }) }));

const FEWEST_WORDS = 4;

/** A question with no one right answer. The tutor says that it cannot mark the reply, and gives something to hold it against. */
export function openQuestion(says: string, toCompare: string): Move {
  const thanks = saying(
    'Thank you. I cannot mark your own words here, so compare them with this.',
    toCompare,
  );
  return { says, hear: (message) => (wordsIn(message).length < FEWEST_WORDS ? null : thanks) };
}

/** Adds a button that gives the solution, so that nobody has to type. */
export const withSolution = (move: Move, label: string) =>
  move.solution ? withButtons(move, { [label]: () => saying(move.solution) }) : move;
