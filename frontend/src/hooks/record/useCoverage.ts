import { skillsCovered, standardsCovered, type Covered } from '@stepwell/domain/assessments/coverage';
import { courseGoal } from '@stepwell/domain/courses/courseGoal';
import { courseIdentity } from '@stepwell/domain/courses/identity';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useGoal } from '../goals/useCatalogue';
import { useProgress } from '../progress/useProgress';
import { useEvidenceEntries } from './useEvidenceEntries';

export type CoverageKind = 'skills' | 'standards';

/** A goal's skills and, if its course has a syllabus that has loaded, its standards. */
export function useCoverage(livePathway: LivePathway): Record<CoverageKind, Covered[]> {
  const { outline, pathway } = livePathway;
  const entries = useEvidenceEntries() ?? [];
  const course = useGoal(outline.builtIn ? courseGoal(courseIdentity(outline.id)) : null).data?.course;
  const skills = skillsCovered(livePathway, useProgress().data?.concepts ?? {}, entries);
  const own = entries.filter(({ pathwayId }) => pathwayId === pathway.id);
  return { skills, standards: standardsCovered(course?.syllabus ?? null, skills, own) };
}
