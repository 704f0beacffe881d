import { dateInWords } from '../core/dateWords';
import { factLine } from '../core/wording';
import type { CourseAbout } from '../courses/listing';
import { assessmentsOf, conceptsOf } from '../courses/outline';
import type { LivePathway } from '../pathways/livePathway';
import { standingOf, type Standing } from '../progress/proof';
import type { Concept, Progress } from '../progress/state';
import { BASIS_NAMES } from './basis';
import { standardIdOf, type EvidenceEntry } from './evidenceEntry';

export const STANDING_NAMES: Record<Standing, string> = {
  selfMarked: 'Self-marked',
  shown: 'Shown',
  signedOff: 'Signed off',
};
const WEAKEST_FIRST = [null, 'selfMarked', 'shown', 'signedOff'] as const;

export type Studied = Pick<LivePathway, 'pathway' | 'outline' | 'progress'>;

/** One row of the grid: a skill or a standard. */
export interface Covered {
  id: string;
  label: string;
  standing: Standing | null;
  /** What gave it that standing, in words. */
  how: string | null;
  /** How many of the learner's own entries are tied to it. */
  entries: number;
}

function howShown({ id, proof, shownOn }: Concept, { outline, progress }: Studied): string | null {
  if (proof) return factLine(proof.title, dateInWords(proof.on, 'short'), BASIS_NAMES[proof.basis]);
  if (!shownOn) return null;
  // Version 1.0.0 kept only the date.
  const passedThen = assessmentsOf(outline).filter(
    (assessment) =>
      assessment.conceptIds.includes(id) && progress.assessments[assessment.id]?.passedOn === shownOn,
  );
  const ways = [
    ...passedThen.map(({ title }) => title),
    ...(progress.testedOut.includes(id) ? ['Skills check'] : []),
  ];
  return factLine(ways.length === 1 ? ways[0] : 'A check or an assessment', dateInWords(shownOn, 'short'));
}

export function skillsCovered(
  studied: Studied,
  concepts: Progress['concepts'],
  entries: readonly EvidenceEntry[],
): Covered[] {
  return conceptsOf(studied.outline).map(({ id, label }) => {
    const concept = concepts[id];
    return {
      id,
      label,
      standing: concept ? standingOf(concept) : null,
      how: concept ? howShown(concept, studied) : null,
      entries: entries.filter(({ skillIds }) => skillIds.includes(id)).length,
    };
  });
}

/** A standard stands only as well as the weakest of the skills that teach it. `entries` are its own goal's. */
export function standardsCovered(
  syllabus: CourseAbout['syllabus'],
  skills: readonly Covered[],
  entries: readonly EvidenceEntry[],
): Covered[] {
  return (syllabus?.statements ?? []).map(({ number, says, conceptIds }) => {
    const id = standardIdOf(number);
    const taught = conceptIds.map((conceptId) => skills.find((skill) => skill.id === conceptId));
    const standing =
      WEAKEST_FIRST.find((level) => taught.some((skill) => (skill?.standing ?? null) === level)) ?? null;
    return {
      id,
      label: `${number} ${says}`,
      standing,
      how: standing && `Through: ${factLine(...taught.map((skill) => skill?.label))}`,
      entries: entries.filter(({ standardIds }) => standardIds.includes(id)).length,
    };
  });
}

/** A manager's sign-off shows a skill too. The learner's own marking does not. */
export const isShown = ({ standing }: Covered) => standing === 'shown' || standing === 'signedOff';
