import type { ChoiceKind } from '@stepwell/domain/assessments/choice';
import type { TagLook } from '../attemptWords';

export const CHOICE_LOOKS: Record<ChoiceKind, TagLook> = {
  best: { label: 'A good choice', hue: 'good', icon: 'checkmark-circle' },
  fair: { label: 'Partly right', hue: 'blue', icon: 'contrast' },
  wrong: { label: 'This is wrong', hue: 'amber', icon: 'close-circle' },
  unsafe: { label: 'This is not safe', hue: 'danger', icon: 'warning' },
};
