import type { AssessmentType } from '@stepwell/domain/courses/outline';
import type { HueName } from '../../theme/colours';
import type { IconName } from '../kit/Icon';

export const ASSESSMENT_LOOKS: Record<AssessmentType, { name: string; icon: IconName; hue: HueName }> = {
  quiz: { name: 'Quiz', icon: 'help-circle', hue: 'blue' },
  scenario: { name: 'Scenario', icon: 'chatbubbles', hue: 'pink' },
  portfolio: { name: 'Portfolio', icon: 'images', hue: 'amber' },
  practical: { name: 'Practical', icon: 'hand-left', hue: 'teal' },
};
