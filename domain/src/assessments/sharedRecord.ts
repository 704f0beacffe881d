import { filesIn, type Evidence } from './evidence';
import type { GoalRecord } from './record';

export const MOST_SHARED_PHOTOS = 20;

export interface Sharing {
  hiddenPathwayIds: string[];
  scores: boolean;
  selfMarked: boolean;
  evidenceIds: string[];
}

/** Notes, photos and the names of files stay private until each is chosen. */
export const USUAL_SHARING: Sharing = {
  hiddenPathwayIds: [],
  scores: true,
  selfMarked: true,
  evidenceIds: [],
};

/** The goals and results that were chosen, still with all of their evidence. */
export function resultsToShare(
  goals: readonly GoalRecord[],
  { hiddenPathwayIds, scores, selfMarked }: Sharing,
): GoalRecord[] {
  return goals
    .filter(({ pathwayId }) => !hiddenPathwayIds.includes(pathwayId))
    .map((goal) => ({
      ...goal,
      skills: goal.skills.map((skill) =>
        skill.standing === 'selfMarked' && !selfMarked ? { ...skill, standing: null, how: null } : skill,
      ),
      passes: goal.passes
        .filter(({ basis }) => selfMarked || basis !== 'selfMarked')
        .map((pass) => (scores ? pass : { ...pass, score: null })),
    }));
}

/** The record with nothing in it that the learner has not chosen. */
export function sharedRecord(goals: readonly GoalRecord[], sharing: Sharing): GoalRecord[] {
  const chosenOf = <Holder extends { evidence: Evidence[] }>(holder: Holder): Holder => ({
    ...holder,
    evidence: holder.evidence.filter(({ id }) => sharing.evidenceIds.includes(id)),
  });
  return resultsToShare(goals, sharing).map((goal) => ({
    ...goal,
    passes: goal.passes.map(chosenOf),
    entries: goal.entries.map(chosenOf).filter(({ evidence }) => evidence.length > 0),
  }));
}

/** Each piece, with the title of the pass or entry that holds it. */
export function evidenceIn(goals: readonly GoalRecord[]): { item: Evidence; from: string }[] {
  return goals.flatMap(({ passes, entries }) => [
    ...passes.flatMap(({ assessment, evidence }) =>
      evidence.map((item) => ({ item, from: assessment.title })),
    ),
    ...entries.flatMap(({ title, evidence }) => evidence.map((item) => ({ item, from: title }))),
  ]);
}

export const photosIn = (goals: readonly GoalRecord[]) =>
  filesIn(evidenceIn(goals).map(({ item }) => item)).filter(({ mime }) => mime !== 'application/pdf');
