import { markPaper } from '@stepwell/domain/assessments/markQuiz';
import {
  disclosureOf,
  drawSealedPaper,
  sealedNeededOnEach,
  sealedPaperLength,
} from '@stepwell/domain/assessments/sealedPaper';
import { afterGiving, noSights } from '@stepwell/domain/assessments/sights';
import { groupBy } from '@stepwell/domain/core/lists';
import { mean } from '@stepwell/domain/core/numbers';
import { expect, it } from 'vitest';
import { guesser } from '../bench/guessing/guesser';
import {
  easiestFirst,
  fourOptionQuiz,
  honestLearner,
  passesAmong,
  sealedQuizzesOf,
} from '../bench/guessing/month';
import { loadBuiltInCourses } from '../content/loadCourse';

const SLOW = { timeout: 240_000 };
const quizzes = easiestFirst(loadBuiltInCourses().flatMap(sealedQuizzesOf));

it(
  'Promise: a guesser who uses all the feedback passes the easiest quizzes under 1% of the time in 30 days',
  SLOW,
  () => {
    for (const quiz of quizzes.slice(0, 2)) {
      const passes = passesAmong(700, quiz, (random) => guesser(quiz, 'likeliest', random));
      expect(passes.length / 700, quiz.id).toBeLessThan(0.01);
    }
  },
);

it('has a guesser strong enough to pass if every try gave marks by topic', SLOW, () => {
  const quiz = fourOptionQuiz(3, 4);
  function toldEverything(random) {
    const { answer, hear } = guesser(quiz, 'likeliest', random);
    let marked = [];
    return {
      answer(paper) {
        const right = answer(paper);
        marked = paper.map(({ question }, place) => ({ id: question.conceptId, mark: Number(right[place]) }));
        return right;
      },
      hear(told) {
        const topics = [...groupBy(marked, ({ id }) => id)].map(([id, own]) => [
          id,
          mean(own.map(({ mark }) => mark)),
        ]);
        hear({ ...told, topicScores: Object.fromEntries(topics) });
      },
    };
  }
  expect(passesAmong(60, quiz, toldEverything).length).toBeGreaterThan(30);
});

it('passes nearly everyone who knows 85% within three tries', SLOW, () => {
  const passes = quizzes.flatMap((quiz) =>
    passesAmong(8, quiz, (random) => honestLearner(quiz, 0.85, random)),
  );
  expect(passes.filter((tries) => tries <= 3).length / (8 * quizzes.length)).toBeGreaterThan(0.95);
});

it('gives every built-in quiz a full paper, a score at the first try, and a second paper that is a third new', () => {
  for (const { id, items, conceptIds, passMark } of quizzes) {
    const [bank, unseen] = [items.map(({ question }) => question), conceptIds.map(noSights)];
    const asked = drawSealedPaper(bank, unseen, 'first');
    const second = drawSealedPaper(bank, afterGiving(unseen, asked, 0), 'second');
    expect(asked, id).toHaveLength(sealedPaperLength(conceptIds.length));
    expect(second.filter((each) => !asked.includes(each)).length, id).toBeGreaterThanOrEqual(
      asked.length / 3,
    );
    const blank = markPaper({ asked, answers: [], passMark, sealed: true });
    expect(disclosureOf(blank, asked, unseen).verdict.score, id).toBe(0);
  }
});

// An assigned pathway keeps its version's modules, and these were smaller in 1.0.0.
it.each([
  ['functional-maths', 3, ['money', 'units', 'measures', 'averages', 'probability', 'charts']],
  ['team-leading', 2, ['fair-procedures']],
])('keeps enough sealed questions for 1.0.0’s %s modules of %i concepts', (course, size, names) => {
  const items = quizzes.filter(({ id }) => id.startsWith(course)).flatMap((quiz) => quiz.items);
  for (const name of names) {
    const ids = items.map(({ question }) => question.id).filter((id) => id.startsWith(`${course}-${name}-s`));
    expect(new Set(ids).size, name).toBeGreaterThanOrEqual(sealedNeededOnEach(size));
  }
});
