import { sumBy } from '../core/numbers';
import { seededRandom, shuffled } from '../core/random';
import { templatesIn, type Questions } from '../courses/pools';
import { MAX_LOGGED_ANSWERS } from '../progress/sessionLog';
import { hasParts } from '../questions/kinds';
import type { Question } from '../questions/question';
import { markOf } from '../questions/score';
import { isAboutNumbers } from '../questions/shown';
import { drawQuestions, type Occasion } from '../templates/draw';
import { sourceIdOf } from '../templates/drawnId';
import { isTemplate, type Askable } from '../templates/template';
import type { Exam, ExamPart, ExamTopic } from './exam';

/** Questions come in whole marks, so this share of a paper may come from any topic to make up its total. */
const MAKEWEIGHT = 0.15;
/** Working a template takes time, so only this many are compared for each place. */
const SHORTLIST = 4;

/** Less than this of a mark is only the error in a sum. */
export const ROUNDING = 0.01;

interface PaperOrder extends Omit<Occasion, 'pool'> {
  exam: Pick<Exam, 'parts' | 'topics' | 'problemSolving'>;
  part: ExamPart;
  banks: readonly Questions[];
  /** The mock questions that the learner has met, longest ago first. */
  askedIds: readonly string[];
  /** Whether those may come again once the fresh ones run out. */
  mayRepeat: boolean;
}

export const worthOf = (question: Question) => markOf(question, []).outOf;
export const marksIn = (questions: readonly Question[]) => sumBy(questions, worthOf);
export const isProblem = (asked: Askable) => asked.difficulty === 3 || hasParts(asked);

const isIn = (topic: ExamTopic) => (asked: { conceptId: string }) =>
  topic.conceptIds.includes(asked.conceptId);

type Chosen = { question: Question; conceptId: string; marks: number };
const chosenAs = (question: Question): Chosen => ({
  question,
  conceptId: question.conceptId,
  marks: worthOf(question),
});
const total = (chosen: readonly Chosen[]) => sumBy(chosen, ({ marks }) => marks);

function owedTo(topics: readonly ExamTopic[], part: ExamPart, chosen: readonly Chosen[]) {
  const own = topics.filter(({ id }) => part.topicIds.includes(id));
  const perWeight = part.mockMarks / sumBy(own, ({ weight }) => weight);
  return own.map((topic) => ({ topic, owed: topic.weight * perWeight - total(chosen.filter(isIn(topic))) }));
}

/** How far each of a part's topics is below its share of a paper, in marks. */
export const marksOwed = (topics: readonly ExamTopic[], part: ExamPart, paper: readonly Question[]) =>
  owedTo(topics, part, paper.map(chosenAs));

/** The whole set that was met longest ago. */
function nextSet({ part, banks, askedIds, mayRepeat }: PaperOrder): Question[] {
  const fixed = banks.flatMap(({ mock = [] }) => mock);
  const [next] = part.sets
    .map(({ questionIds }) => ({
      met: Math.max(...questionIds.map((id) => askedIds.lastIndexOf(id))),
      questions: questionIds.flatMap((wanted) => fixed.find(({ id }) => id === wanted) ?? []),
      length: questionIds.length,
    }))
    .filter(({ met, questions, length }) => questions.length === length && (mayRepeat || met < 0))
    .sort((a, b) => a.met - b.met);
  return next?.questions ?? [];
}

function suitsCalculatorRule({ calculator }: ExamPart, question: Question): boolean {
  if (calculator === undefined || !isAboutNumbers(question)) return true;
  return question.noCalculator !== calculator;
}

function stockFor({ exam, part, banks }: PaperOrder): Askable[] {
  const inSets = exam.parts.flatMap(({ sets }) => sets).flatMap(({ questionIds }) => questionIds);
  return banks
    .flatMap((bank): Askable[] => [...(bank.mock ?? []), ...templatesIn(bank, 'mock')])
    .filter(({ id, type }) => !inSets.includes(id) && (part.types.length === 0 || part.types.includes(type)));
}

/** Best first: a source that this paper has not used, then the kind that it lacks, then its least used concept. */
function byNeed(
  sources: Askable[],
  chosen: readonly Chosen[],
  order: PaperOrder,
  metIds: string[],
): Askable[] {
  const { problemSolving } = order.exam;
  const plain = total(chosen.filter(({ question }) => !isProblem(question)));
  // The last places can hold only small questions, so problems are kept a little ahead.
  const wantsProblem = problemSolving && (plain + 1) * 100 > total(chosen) * (100 - problemSolving);
  const cost = (source: Askable) =>
    30 * chosen.filter(({ question }) => sourceIdOf(question.id) === source.id).length +
    40 * Number(wantsProblem !== undefined && isProblem(source) !== wantsProblem) +
    total(chosen.filter(({ conceptId }) => conceptId === source.conceptId)) +
    (metIds.lastIndexOf(source.id) + 1) / (metIds.length + 1);
  return sources
    .map((source) => ({ source, cost: cost(source) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ source }) => source);
}

/** One part of a mock, to the exam's shape and easiest first. It falls short only if the questions run out. */
export function drawPaper(order: PaperOrder): Question[] {
  const { exam, part, askedIds, key, sector } = order;
  if (part.sets.length > 0) return nextSet(order);
  const random = seededRandom(key);
  const topics = shuffled(exam.topics, random);
  const stock = shuffled(stockFor(order), random);
  const metIds = askedIds.map(sourceIdOf);
  const chosen: Chosen[] = [];
  const room = () => part.mockMarks - total(chosen);

  function fill(avoidedIds: readonly string[]): void {
    const offers = new Map<string, Chosen | null>();
    function offerOf(source: Askable): Chosen | null {
      if (!offers.has(source.id)) {
        const used = [...avoidedIds, ...chosen.map(({ question }) => question.id)];
        const [question] = isTemplate(source)
          ? drawQuestions(source, { pool: 'mock', key: `${key}/${chosen.length}`, sector }, 1, used)
          : [source].filter(({ id }) => !used.includes(id));
        offers.set(source.id, question && suitsCalculatorRule(part, question) ? chosenAs(question) : null);
      }
      return offers.get(source.id) ?? null;
    }

    function bestFor(topic: ExamTopic, owed: number): Chosen | undefined {
      const shortlist: Chosen[] = [];
      for (const source of byNeed(stock.filter(isIn(topic)), chosen, order, metIds)) {
        const offer = offerOf(source);
        if (!offer || offer.marks > room()) continue;
        if (offer.marks <= owed + 2) return offer;
        if (shortlist.push(offer) === SHORTLIST) break;
      }
      return shortlist.sort((a, b) => a.marks - b.marks)[0];
    }

    function next(): Chosen | undefined {
      const isNearlyFull = room() <= Math.max(1, part.mockMarks * MAKEWEIGHT);
      // Turns go by lot, weighted by what is owed. Taking the largest first would crowd a small topic out of every paper.
      const queue = owedTo(topics, part, chosen)
        .map((row) => ({ ...row, lot: row.owed > ROUNDING ? 1 + random() ** (1 / row.owed) : row.owed }))
        .sort((a, b) => b.lot - a.lot);
      for (const { topic, owed } of queue) {
        const best = (owed > ROUNDING || isNearlyFull) && bestFor(topic, owed);
        if (best) return best;
      }
      return undefined;
    }

    while (room() > 0 && chosen.length < MAX_LOGGED_ANSWERS) {
      const found = next();
      if (!found) return;
      chosen.push(found);
      offers.delete(sourceIdOf(found.question.id));
    }
  }

  fill(askedIds);
  if (order.mayRepeat) fill([]);
  return shuffled(chosen, random)
    .map(({ question }) => question)
    .sort((a, b) => a.difficulty - b.difficulty);
}
