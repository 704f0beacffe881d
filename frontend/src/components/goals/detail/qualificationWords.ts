import type { QualificationDetail } from '@stepwell/domain/catalogue/detail';
import { levelNumber } from '@stepwell/domain/catalogue/levels';
import { ENGLISH_OR_MATHS } from '@stepwell/domain/catalogue/studyTerms';
import type { RowWords } from '../../kit/ListRow';

/** By the register's names. */
const METHODS: Record<string, RowWords> = {
  'Written Examination': { icon: 'create', title: 'Written exam' },
  'Multiple Choice Examination': { icon: 'list', title: 'Multiple-choice exam' },
  'E-assessment': { icon: 'desktop', title: 'Test on a computer' },
  'Oral Examination': { icon: 'mic', title: 'Speaking exam' },
  'Aural Examination': { icon: 'ear', title: 'Listening exam' },
  'Practical Examination': { icon: 'construct', title: 'Practical exam' },
  'Practical Demonstration/Assignment': { icon: 'hammer', title: 'Practical task or assignment' },
  'Task-based Controlled Assessment': { icon: 'timer', title: 'Supervised task' },
  Coursework: {
    icon: 'document-text',
    title: 'Coursework',
    detail: 'Marked work that you do during the course',
  },
  'Portfolio of Evidence': {
    icon: 'folder-open',
    title: 'Portfolio',
    detail: 'Examples of your work, collected over time',
  },
  'Professional Discussion': { icon: 'chatbubbles', title: 'Discussion with an assessor' },
  Observation: { icon: 'eye', title: 'Observation', detail: 'An assessor watches you work' },
  'Presentation and Questioning': { icon: 'easel', title: 'Presentation with questions' },
};

export const describeMethod = (name: string): RowWords => METHODS[name] ?? { icon: 'clipboard', title: name };

/** Only for the national kinds, whose worth is the same everywhere. Others show their jobs and next level. */
export function whatItOpens({ title, kind, level }: QualificationDetail): string[] {
  if (ENGLISH_OR_MATHS.test(title) && levelNumber(level) === 2) {
    const university =
      kind === 'GCSE'
        ? 'University, with a level 3 qualification too'
        : 'Some degrees, with a level 3 too. Others ask for the GCSE.';
    return [
      `Many jobs, apprenticeships and level 3 courses${kind === 'GCSE' ? ', with grade 4' : ''}`,
      university,
    ];
  }
  if (kind === 'GCSE') return ['A levels and other level 3 courses, with other GCSEs'];
  if (kind === 'A level') return ['University or a higher apprenticeship, usually with two more A levels'];
  if (kind === 'T Level') return ['Skilled work or a higher apprenticeship', 'Many university courses'];
  return kind === 'Access to HE' ? ['A degree in a related subject. Check with the university first.'] : [];
}

const BY_EXAMS = 'Most subjects have exams at the end. Some have coursework or practical work.';

/** By kind, for a qualification whose own methods are not known. */
export const USUAL_ASSESSMENT: Record<string, string | undefined> = {
  GCSE: BY_EXAMS,
  'AS level': BY_EXAMS,
  'A level': BY_EXAMS,
  'Functional Skills': 'You take tests on paper or on a computer. English also has a spoken part.',
  'T Level': 'You take exams, and do a project and practical assignments. You also need a work placement.',
  'Access to HE': 'Your college marks assignments through the course. Some may be exams.',
};
