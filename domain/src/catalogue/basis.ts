import { listOf } from '../core/wording';
import type { GoalDetail } from './detail';
import type { SkillBasis } from './goal';

const WORDING: Record<SkillBasis, (sources: string[]) => string> = {
  course: ([course]) => `The skills to learn come from Stepwell’s course ${course}.`,
  guide: () => 'These skills come from Stepwell’s AI-written guide to this job.',
  standard: ([standard]) => `These skills come from the published apprenticeship standard ${standard}.`,
  curriculum: () => 'These topics follow the national curriculum, in teaching order.',
  syllabus: ([followed]) =>
    `These topics are AI-written, and based on ${followed}. Your course’s topics and options may differ.`,
  occupation: ([occupation = 'this kind of work']) =>
    `These skills come from the published list for ${occupation}.`,
  matched: (jobs) => {
    const using = jobs.length > 0 ? `, using ${listOf(jobs)}` : '';
    // With no occupation to name, the list is usually one of our own.
    const author = jobs.length > 0 ? '' : ' This list may be AI-written.';
    return `The register lists no skills for this qualification. We matched these from its title${using}. Your syllabus may differ.${author}`;
  },
  drafted: () => 'AI drafted this list of skills. It is not an official list.',
  none: () => 'Stepwell has no list of skills for this goal yet.',
};

/** Where a goal's skills come from, in plain words. */
export function describeBasis({ basis, basisSources }: Pick<GoalDetail, 'basis' | 'basisSources'>): string {
  return WORDING[basis](basisSources.map((source) => `“${source}”`));
}
