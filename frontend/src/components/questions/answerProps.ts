import type { Marking } from '@stepwell/domain/questions/kind';
import type { Response } from '@stepwell/domain/questions/question';
import type { ShownAsk } from '@stepwell/domain/questions/kinds';

export interface AnswerProps<Shown = ShownAsk> {
  question: Shown;
  response: Response;
  onChange: (response: Response) => void;
  /** Locks the answer, and shows which parts of it were right. */
  marking?: Pick<Marking, 'right' | 'parts'> & { key: Response };
  /** The keyboard's Enter was pressed in an answer box. */
  onSubmit?: () => void;
  /** Puts the keypad away, where another box on the page has the focus. */
  folded?: boolean;
  onFocus?: () => void;
}
