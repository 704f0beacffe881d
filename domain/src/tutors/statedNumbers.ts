import { isNear, parseNumber } from '../questions/number';
import { withDigits } from '../voice/numberWords';

const NUMBER = /(?:(?<![\w)] ?)[-−]|(?<=[a-z] )[-−])?£?(?:\d+ \d+\/\d+|\d+(?:,\d{3})*(?:\.\d+)?(?:\/\d+)?)/g;
const RESULT_CUE =
  /(?:[=:]|\b(?:equals?|equal to|gives?(?: you| us)?|makes?|leaves?|get|comes to|(?:should|would|must|will) be|must have \w+|actually|total of|(?:which|that|it|result|total|\d+) is))[\s$£]*$/;
const USED_IN_A_SUM = /^\s*(?:[-+−×x*÷/]|times|plus|minus|divided)\s*[$£\d]/;
const LABEL = /\b(?:step|part|question|hint|option|level)\s*$/;
/** Numbers this small turn up in any sentence: "one more step", "the two totals". */
const EVERYDAY = 3;

interface Mention {
  value: number;
  asResult: boolean;
}

export function numbersIn(passage: string): Mention[] {
  const text = withDigits(passage.replaceAll('**', '').replace(/^\s*\d+[.)] /gm, ''));
  return [...text.matchAll(NUMBER)].flatMap(({ 0: digits, index }) => {
    const value = parseNumber(digits);
    const [before, after] = [text.slice(0, index), text.slice(index + digits.length)];
    if (value === null || LABEL.test(before)) return [];
    return { value, asResult: RESULT_CUE.test(before) && !USED_IN_A_SUM.test(after) };
  });
}

/** A number that the question itself holds, or an everyday one, counts only where it is given as a result. */
export function statesNumber(reply: string, question: { prompt: string; answer: number; tolerance: number }) {
  const isAnswer = ({ value }: Mention) => isNear(value, question.answer, question.tolerance);
  const isEveryday = Number.isInteger(question.answer) && question.answer >= 0 && question.answer <= EVERYDAY;
  const isFamiliar = isEveryday || numbersIn(question.prompt).some(isAnswer);
  return numbersIn(reply).some((mention) => isAnswer(mention) && (mention.asResult || !isFamiliar));
}
