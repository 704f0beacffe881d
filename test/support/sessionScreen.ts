import type { Question } from '@stepwell/domain/questions/question';
import { showQuestion } from '@stepwell/domain/questions/shown';

/** The button that moves a session on, turning down any offer. */
export const MAIN_BUTTON =
  /^(Start|Continue|Finish|Check|Next step|Show the step|Check my work|Show the key points|Do not skip|No, carry on|Done)$/;

const letters = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

export function questionShownIn(step: string, questions: Question[]): Question {
  const text = letters(step);
  const found = questions.find((one) =>
    [one.prompt, ...showQuestion(one, '').choices].every((words) => text.includes(letters(words))),
  );
  if (!found) throw new Error(`No known question is on screen: ${text}`);
  return found;
}
