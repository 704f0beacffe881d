import type { Response } from '@stepwell/domain/questions/question';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import type { AnswerProps } from './answerProps';

const VERDICTS = {
  right: { hue: 'good', icon: 'checkmark-circle', words: 'Right' },
  wrong: { hue: 'amber', icon: 'close-circle', words: 'Not right' },
  missed: { hue: 'good', icon: 'checkmark-circle-outline', words: 'This was right' },
} as const;
export type Verdict = keyof typeof VERDICTS;

/** Undefined until the answer is marked. */
export function verdictIf(right: boolean | undefined): Verdict | undefined {
  if (right === undefined) return undefined;
  return right ? 'right' : 'wrong';
}

/** For one of several things that can be picked. */
export function verdictOn(
  pick: string,
  response: Response,
  marking: AnswerProps['marking'],
): Verdict | undefined {
  if (!marking) return undefined;
  if (response.includes(pick)) return verdictIf(marking.right || marking.key.includes(pick));
  return !marking.right && marking.key.includes(pick) ? 'missed' : undefined;
}

export const hueOf = (verdict: Verdict | undefined) => (verdict ? VERDICTS[verdict].hue : 'accent');

/** What a screen reader says: the words on screen first, and the verdict last. */
export const labelWith = (verdict: Verdict | undefined, ...words: (string | undefined)[]) =>
  [...words, verdict && VERDICTS[verdict].words].filter(Boolean).join('. ');

/** The colours of the learner's own answer, which change once it is marked. */
export const useInk = (verdict: Verdict | undefined) => useTheme().colours.hues[hueOf(verdict)];

export function VerdictIcon({ verdict, size = 24 }: { verdict: Verdict | undefined; size?: number }) {
  return verdict && <Icon name={VERDICTS[verdict].icon} size={size} tone={VERDICTS[verdict].hue} />;
}
