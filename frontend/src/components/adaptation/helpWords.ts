import type { HelpKind } from '@stepwell/domain/adaptation/helpKind';
import type { StepLook } from '../session/StepCard';

/** Each kind of help has one name, on its card and in How I learn. */
export const HELP_LOOKS: Record<HelpKind, StepLook> = {
  anotherWay: { label: 'Another way to see it', icon: 'swap-horizontal', hue: 'amber' },
  picture: { label: 'A picture', icon: 'image', hue: 'blue' },
  workedExample: { label: 'A worked example', icon: 'footsteps', hue: 'purple' },
  smallSteps: { label: 'Smaller steps', icon: 'reorder-four', hue: 'teal' },
  prerequisite: { label: 'What this builds on', icon: 'layers', hue: 'amber' },
  lessonAgain: { label: 'The lesson again', icon: 'book', hue: 'accent' },
  rest: { label: 'A rest', icon: 'cafe', hue: 'good' },
  repair: { label: 'Mend a mix-up', icon: 'construct', hue: 'pink' },
};
