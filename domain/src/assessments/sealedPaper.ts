import { sum } from '../core/numbers';
import { hashText, seededRandom, shuffled } from '../core/random';
import { DEFAULT_PASS_MARK } from '../courses/outline';
import type { Question } from '../questions/question';
import { luckOf, markOf } from '../questions/score';
import type { Verdict } from './attempt';
import { marksToPass } from './score';
import type { Sights } from './sights';

/** A shorter paper is too easy to pass by luck, and too easy to fail by a slip. */
const SHORTEST_PAPER = 12;
const FEWEST_ON_A_CONCEPT = 3;
/** At least a third of a second paper is then new. */
const BANK_TO_PAPER = 4 / 3;
/** What one revision session covers. */
const TOPICS_TO_REVISE = 3;
/** A later try's score is given only from here up. A guesser's scores are lower, and would show which guesses to keep. */
export const LOWEST_SCORE_GIVEN = 60;
/** One full set of marks makes a pass by guessing about a hundred times likelier. */
const SAFE_TO_GIVE_MARKS = 1e-5;
const EASY_GUESS = 0.15;

const askedOnEach = (concepts: number) => Math.max(FEWEST_ON_A_CONCEPT, Math.ceil(SHORTEST_PAPER / concepts));

export const sealedPaperLength = (concepts: number) => concepts * askedOnEach(concepts);

/** How many sealed questions each concept needs, in a quiz on this many. */
export const sealedNeededOnEach = (concepts: number) => Math.ceil(askedOnEach(concepts) * BANK_TO_PAPER);

/**
 * The same number on each concept, from the questions that this person has had least often. Every paper has about
 * the same mix of difficulties, and of questions that are easy to guess. The easiest come first.
 */
export function drawSealedPaper(
  bank: readonly Question[],
  sights: readonly Sights[],
  seed: string,
): Question[] {
  const mixed = shuffled(bank, seededRandom(seed));
  const drawn = sights.flatMap(({ conceptId, asked }) => {
    const left = mixed
      .filter((question) => question.conceptId === conceptId)
      .map((question) => {
        const hash = hashText(question.id);
        const easy = luckOf(question) >= EASY_GUESS;
        return {
          question,
          easy,
          times: asked.filter((other) => other === hash).length,
          alike: Number(easy),
        };
      });
    return Array.from({ length: askedOnEach(sights.length) }).flatMap(() => {
      const next = left.sort((a, b) => a.times - b.times || a.alike - b.alike).shift();
      if (!next) return [];
      for (const other of left)
        other.alike +=
          2 * Number(other.easy === next.easy) +
          Number(other.question.difficulty === next.question.difficulty);
      return next.question;
    });
  });
  return mixed.filter((question) => drawn.includes(question)).sort((a, b) => a.difficulty - b.difficulty);
}

/** The chance of passing a paper by luck alone. */
export function blindChance(paper: readonly Question[]): number {
  const byMarks = paper.reduce(
    (before, question) => {
      const [luck, { outOf }] = [luckOf(question), markOf(question, [])];
      return Array.from(
        { length: before.length + outOf },
        (_, marks) => (before[marks] ?? 0) * (1 - luck) + (before[marks - outOf] ?? 0) * luck,
      );
    },
    [1],
  );
  return sum(byMarks.slice(marksToPass(byMarks.length - 1, DEFAULT_PASS_MARK)));
}

/** All that is kept of a marked paper. Anyone can manage a team, so what a manager is told counts as feedback too. */
export interface Disclosure {
  verdict: Verdict;
  reviseIds: string[];
  /** Each concept's share of its marks, for the team's hardest topics. */
  topicScores: Record<string, number>;
}

/** One set of marks by topic says what to revise. A second would say which of the changed answers were right. */
export function disclosureOf(
  marked: Verdict,
  paper: readonly Question[],
  sights: readonly Sights[],
): Disclosure {
  const concepts = marked.mark?.kind === 'quiz' ? marked.mark.concepts : [];
  const shares = concepts.map(({ id, right, outOf }) => [id, right / outOf] as const);
  const topicScores = Object.fromEntries(shares);
  if (marked.status === 'passed') return { verdict: marked, reviseIds: [], topicScores };

  const verdict: Verdict = { ...marked, mark: { kind: 'quiz', concepts: [], questions: null } };
  const misses = Math.max(...sights.map((topic) => topic.misses));
  if (misses === 0 && blindChance(paper) <= SAFE_TO_GIVE_MARKS) {
    const weakest = shares.filter(([, share]) => share < 1).sort((a, b) => a[1] - b[1]);
    return { verdict, reviseIds: weakest.slice(0, TOPICS_TO_REVISE).map(([id]) => id), topicScores };
  }
  const start = (misses * TOPICS_TO_REVISE) % sights.length;
  const inTurn = [...sights.slice(start), ...sights.slice(0, start)];
  return {
    verdict: (marked.score ?? 0) < LOWEST_SCORE_GIVEN ? { ...verdict, score: null } : verdict,
    reviseIds: inTurn.slice(0, TOPICS_TO_REVISE).map(({ conceptId }) => conceptId),
    topicScores: {},
  };
}
