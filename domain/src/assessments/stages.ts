import { sumBy } from '../core/numbers';
import { seededRandom, shuffled } from '../core/random';
import { verdictOf, type Submission, type Verdict } from './attempt';
import type { Stage, StagedBrief } from './brief';
import { choiceOf, type ChoiceKind } from './choice';
import { heldForSignOff } from './needsPerson';
import { percentOf, statusFor } from './score';

const MARKS: Record<ChoiceKind, number> = { best: 2, fair: 1, wrong: 0, unsafe: 0 };
const NOT_A_PATH = 'These choices do not reach the end of the scenario. Please start it again.';

/** Each decision, as its stage's id and its choice's. */
type Answers = Submission['answers'];

export const askedAt = ({ ask }: Stage) => ask ?? 'What do you do?';

export function choicesAt({ choices, next }: Stage) {
  return choices.map((written, place) => ({
    id: String(place + 1),
    ...choiceOf(written),
    next: written.next ?? next,
  }));
}
type StageChoice = ReturnType<typeof choicesAt>[number];

/** The attempt's id fixes the order, so it holds when the scenario is opened again. */
export const offeredAt = (stage: Stage, attemptId: string) =>
  shuffled(choicesAt(stage), seededRandom(`${attemptId}/${stage.id}`));

export const answerFor = (stage: Stage, choiceId: string): Answers[number] => ({
  questionId: stage.id,
  response: [choiceId],
});

interface Decision {
  stage: Stage;
  choice: StageChoice;
}

/** Follows the answers for as long as they fit. `ahead` is the stage that they lead to, and undefined at the end. */
export function pathOf({ stages }: StagedBrief, answers: Answers): { made: Decision[]; ahead?: Stage } {
  const made: Decision[] = [];
  let ahead = stages[0];
  for (const { questionId, response } of answers) {
    if (ahead?.id !== questionId) break;
    const choice = choicesAt(ahead).find(({ id }) => id === response[0]);
    if (!choice) break;
    made.push({ stage: ahead, choice });
    ahead = stages.find(({ id }) => id === choice.next);
  }
  return { made, ahead };
}

/** The phone and the server both mark with this. An unsafe choice fails, whatever the score. */
export function markStages(brief: StagedBrief, answers: Answers, passMark: number, forTeam = false): Verdict {
  const { made, ahead } = pathOf(brief, answers);
  if (ahead || made.length < answers.length) return verdictOf({ status: 'notCounted', problem: NOT_A_PATH });
  const score = percentOf(
    sumBy(made, ({ choice }) => MARKS[choice.kind]),
    made.length * MARKS.best,
  );
  const decisions = made.map(({ stage, choice: { kind, text, follows } }) => ({
    situation: stage.text,
    kind,
    text,
    follows,
    best: choicesAt(stage).find((other) => other.kind === 'best')?.text ?? text,
  }));
  const status = decisions.some(({ kind }) => kind === 'unsafe') ? 'failed' : statusFor(score, passMark);
  const verdict = verdictOf({ status, score, mark: { kind: 'staged', decisions } });
  return forTeam ? heldForSignOff(verdict, 'signOff') : verdict;
}
