import type { Question } from '@stepwell/domain/questions/question';
import { questionNamed } from '@stepwell/domain/templates/draw';
import type { Askable } from '@stepwell/domain/templates/template';

/** The button that moves a session on, turning down any offer. */
export const MAIN_BUTTON =
  /^(Start|Continue|Finish|Check|Next step|Show the step|Check my work|Show the key points|Do not skip|No, carry on|Done)$/;

/** How the test id of an open question begins. */
export const OPEN_QUESTION = /^question-/;

export function questionShownIn(testId: string | null, sources: Askable[]): Question {
  const found = questionNamed(testId?.replace(OPEN_QUESTION, '') ?? '', sources);
  if (!found) throw new Error(`No known question is on screen: ${testId}`);
  return found;
}
