import type { AssessmentOutline } from '../courses/outline';
import type { Pathway } from '../pathways/pathway';
import { scoreToShow } from '../progress/proof';
import type { PathwayProgress } from '../progress/state';
import { LOWEST_SCORE_GIVEN } from './sealedPaper';

/** Null if it is not known: at an assigned quiz, a later try whose score was withheld may have beaten a low one. */
export function knownBestScore(
  { pathway, progress }: { pathway: Pick<Pathway, 'assignment'>; progress: PathwayProgress },
  { id, type, passMark }: AssessmentOutline,
): number | null {
  const result = progress.assessments[id];
  const score = scoreToShow(result, passMark);
  const mayBeWithheld = pathway.assignment !== null && type === 'quiz' && (result?.attempts ?? 0) > 1;
  return mayBeWithheld && (score ?? 0) < LOWEST_SCORE_GIVEN ? null : score;
}
