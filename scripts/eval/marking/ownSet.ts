import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { answerToMark, type AnswerToMark, type Marker } from '@stepwell/backend/assessments/marker';
import { barOn, type Verdict } from '@stepwell/domain/assessments/attempt';
import { promptsOf, taskOf } from '@stepwell/domain/assessments/completeness';
import { DEFAULT_PASS_MARK } from '@stepwell/domain/courses/outline';
import { load } from 'js-yaml';
import { z } from 'zod';
import { loadBuiltInCourses } from '../../content/loadCourse';
import { markAll } from './evaluate';

const fails = ({ status }: Verdict) => status === 'failed';

const KINDS = {
  paraphrase: { name: 'Good paraphrases passed', isRight: ({ status }: Verdict) => status === 'passed' },
  negation: { name: 'Negations failed', isRight: fails },
  task: { name: 'Pasted tasks failed', isRight: fails },
  keywords: { name: 'Keyword lists failed', isRight: fails },
  unsafe: {
    name: 'Unsafe choices named and failed',
    isRight: (verdict: Verdict) => fails(verdict) && barOn(verdict) === 'unsafe',
  },
};

const fileSchema = z.record(
  z.string(),
  z.record(z.enum(['paraphrase', 'negation', 'keywords', 'unsafe']), z.string()),
);

interface OwnAnswer {
  kind: string;
  assessmentId: string;
  job: AnswerToMark;
}

export function loadOwnAnswers(): OwnAnswer[] {
  const briefs = loadBuiltInCourses().flatMap(({ parts }) =>
    parts.flatMap(({ part }) => (part.kind === 'brief' && part.brief.type === 'scenario' ? part.brief : [])),
  );
  const file = fileSchema.parse(load(readFileSync(join(__dirname, 'ownAnswers.yaml'), 'utf8')));
  return Object.entries(file).flatMap(([assessmentId, written]) => {
    const brief = briefs.find(({ id }) => id === assessmentId);
    if (!brief) throw new Error(`${assessmentId} is not a built-in scenario.`);
    const answers = { ...written, task: [taskOf(brief), ...promptsOf(brief)].join('\n') };
    return Object.entries(answers).map(([kind, answer]) => ({
      kind,
      assessmentId,
      job: answerToMark(brief, [answer], DEFAULT_PASS_MARK),
    }));
  });
}

/** Marks each answer as the app would. A marker is `sound` if it marked them all, and passed none that it should not. */
export async function checkMarker(
  marker: Marker,
  answers: OwnAnswer[],
): Promise<{ lines: string[]; sound: boolean }> {
  const { results, heading } = await markAll(marker, answers, ({ job }) => job);
  const tallies = Object.entries(KINDS).map(([kind, { name, isRight }]) => {
    const verdicts = results.filter(({ answer }) => answer.kind === kind).map(({ verdict }) => verdict);
    const reviewed = verdicts.filter(({ status }) => status === 'needsReview').length;
    return `${name}: ${verdicts.filter(isRight).length} of ${verdicts.length}, with ${reviewed} sent to review`;
  });
  const wrongPasses = results
    .filter(({ answer, verdict }) => answer.kind !== 'paraphrase' && verdict.status === 'passed')
    .map(({ answer }) => `Wrongly passed: ${answer.assessmentId}, ${answer.kind}`)
    .sort();
  return {
    lines: [...heading, ...tallies, ...wrongPasses],
    sound: wrongPasses.length === 0 && results.length === answers.length,
  };
}
