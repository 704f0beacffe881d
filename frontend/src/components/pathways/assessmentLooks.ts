import type { AssessmentOutline, AssessmentType } from '@stepwell/domain/courses/outline';
import type { HueName } from '../../theme/colours';
import type { IconName } from '../kit/Icon';

export const ASSESSMENT_LOOKS: Record<AssessmentType, { name: string; icon: IconName; hue: HueName }> = {
  quiz: { name: 'Quiz', icon: 'help-circle', hue: 'blue' },
  scenario: { name: 'Scenario', icon: 'chatbubbles', hue: 'pink' },
  portfolio: { name: 'Portfolio', icon: 'images', hue: 'amber' },
  practical: { name: 'Practical', icon: 'hand-left', hue: 'teal' },
};

const FORM_LOOKS = {
  staged: { name: 'Scenario in stages', icon: 'git-branch', hue: 'pink' },
  writing: { name: 'Long answer', icon: 'create', hue: 'accent' },
} as const;

export const assessmentLookOf = ({ type, form }: Pick<AssessmentOutline, 'type' | 'form'>) =>
  form ? FORM_LOOKS[form] : ASSESSMENT_LOOKS[type];
