import { listOf } from '../core/wording';
import type { GoalDetail } from './detail';
import type { SkillBasis } from './goal';

const WORDING: Record<SkillBasis, (sources: string) => string> = {
  course: (course) => `These skills come from Stepwell’s course ${course}.`,
  standard: (standard) => `These skills come from the published apprenticeship standard ${standard}.`,
  curriculum: () => 'These topics follow the national curriculum, in teaching order.',
  occupation: (occupation) =>
    `These skills come from the published list for ${occupation || 'this kind of work'}.`,
  matched: (sources) =>
    `This qualification has no published list of skills here. We matched these from its title${sources && `, using ${sources}`}. Your syllabus may differ.`,
  drafted: () => 'AI drafted this list of skills. It is not an official list.',
  none: () => 'Stepwell has no list of skills for this goal yet.',
};

/** Where a goal's skills come from, in plain words. */
export function describeBasis({ basis, basisSources }: Pick<GoalDetail, 'basis' | 'basisSources'>): string {
  return WORDING[basis](listOf(basisSources.map((source) => `“${source}”`)));
}
