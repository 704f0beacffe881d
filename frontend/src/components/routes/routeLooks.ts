import type { LocalDate } from '@stepwell/domain/core/dates';
import { dayInWords } from '@stepwell/domain/core/dateWords';
import { factLine } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { Mark } from '@stepwell/domain/routes/marks';
import type { DoneBy, Milestone, Route } from '@stepwell/domain/routes/route';
import { gradeInWords, lengthInWords } from '@stepwell/domain/routes/words';
import type { HueName } from '../../theme/colours';
import type { IconName } from '../kit/Icon';

interface Look {
  icon: IconName;
  hue: HueName;
}

export const WAY_LOOKS: Record<Route['kind'], Look> = {
  apprenticeship: { icon: 'hammer', hue: 'amber' },
  college: { icon: 'school', hue: 'blue' },
  tLevel: { icon: 'construct', hue: 'teal' },
  university: { icon: 'library', hue: 'purple' },
  graduate: { icon: 'ribbon', hue: 'pink' },
  shortCourse: { icon: 'flash', hue: 'teal' },
  workingUp: { icon: 'trending-up', hue: 'good' },
  direct: { icon: 'paper-plane', hue: 'pink' },
};

const STEP_LOOKS: Record<Milestone['kind'], Look> = {
  qualification: { icon: 'school', hue: 'purple' },
  preparation: { icon: 'book', hue: 'amber' },
  training: { icon: 'hammer', hue: 'pink' },
  work: { icon: 'briefcase', hue: 'pink' },
  check: { icon: 'shield-checkmark', hue: 'teal' },
  licence: { icon: 'card', hue: 'teal' },
  application: { icon: 'search', hue: 'blue' },
  wait: { icon: 'hourglass', hue: 'neutral' },
  job: { icon: 'flag', hue: 'amber' },
};

const SUBJECT_ICONS = { maths: 'calculator', english: 'chatbubbles', science: 'flask' } as const;

/** By milestone. Any other preparation has its kind's book. */
const PREPARATION_ICONS: Record<string, IconName> = {
  'getting-the-job': 'document-text',
  'digital-skills': 'laptop',
  'site-safety': 'construct',
  'it-support': 'headset',
  'working-with-children': 'happy',
  'first-aid': 'medkit',
  'fire-safety': 'flame',
  'manual-handling': 'cube',
  'workplace-safety': 'warning',
  'data-protection': 'lock-closed',
  safeguarding: 'umbrella',
  equality: 'people',
  'adult-care': 'heart',
  'team-leading': 'megaphone',
  'food-safety': 'restaurant',
};

export function stepLook({ id, kind, alongside }: Milestone): Look {
  const subject = Object.entries(SUBJECT_ICONS).find(([name]) => id.split('-').includes(name));
  return {
    ...STEP_LOOKS[kind],
    ...(PREPARATION_ICONS[id] && { icon: PREPARATION_ICONS[id] }),
    ...(kind === 'qualification' && alongside && subject && { icon: subject[1] }),
  };
}

export const NEED_TAGS = {
  law: { label: 'The law', hue: 'amber' },
  usual: { label: 'Usually needed', hue: 'blue' },
} as const;

export const EARNING_WORDS: Record<Route['earning'], string> = {
  paid: 'paid',
  partly: 'partly paid',
  spare: 'fits around a job',
  unpaid: 'unpaid',
};

const DONE_WORDS: Record<DoneBy, string> = {
  said: 'You have this',
  ticked: 'Done',
  result: 'Done',
  studied: 'Done in Stepwell',
  implied: 'Covered by a later step',
  assumed: 'We assumed that you have this',
};

export const routeLength = ({ months }: Route) =>
  months > 0 ? `About ${lengthInWords(months)}` : 'Ready now';

/** Whether a step is done, taught here or done elsewhere, and the most useful fact about it. */
export function describeStep(step: Milestone, today: LocalDate, mark?: Mark, pathway?: LivePathway): string {
  const result = mark?.result && gradeInWords(mark.result.grade);
  if (step.doneBy) return factLine(DONE_WORDS[step.doneBy], result);
  if (step.kind === 'job') return 'Your goal';
  if (step.kind === 'wait') return `Up to ${lengthInWords(step.months)}`;
  const due = mark?.due && `by ${dayInWords(mark.due, today)}`;
  if (step.status === 'elsewhere') {
    const fact = step.course ? 'lessons finished' : step.months > 0 && `about ${lengthInWords(step.months)}`;
    return factLine(
      'Outside Stepwell',
      due ?? fact,
      pathway?.status === 'active' && !step.course && 'you also study here',
      result,
    );
  }
  const map = pathway?.courseMap;
  const lessons = map && `${map.lessonsDone} of ${map.lessonsDone + map.lessonsLeft} lessons`;
  return factLine(
    step.status === 'here' ? 'Learn it here' : 'Self-study here',
    (step.course && lessons) || (step.kind === 'preparation' && 'optional'),
    due,
    result,
  );
}
