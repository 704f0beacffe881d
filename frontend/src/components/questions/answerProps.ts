import type { Response } from '@stepwell/domain/questions/question';
import type { ShownQuestion } from '@stepwell/domain/questions/shown';

export interface AnswerProps {
  question: ShownQuestion;
  response: Response;
  onChange: (response: Response) => void;
  /** Locks the answer, and shows which parts of it were right. */
  marking?: { key: Response; right: boolean };
}
