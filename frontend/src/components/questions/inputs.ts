import type { QuestionType } from '@stepwell/domain/questions/question';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import type { ComponentType } from 'react';
import type { AnswerProps } from './answerProps';
import { ChoiceAnswer, SeveralAnswer } from './ChoiceAnswer';
import { MatchAnswer } from './MatchAnswer';
import { NumberAnswer } from './NumberAnswer';
import { OrderAnswer } from './OrderAnswer';

interface Entry<Type extends QuestionType> {
  Input: ComponentType<AnswerProps<ShownOf<Type>>>;
  /** The calculator's result can be used as the answer. */
  takesResult?: boolean;
}

const INPUTS: { [Type in QuestionType]: Entry<Type> } = {
  chooseOne: { Input: ChoiceAnswer },
  chooseSeveral: { Input: SeveralAnswer },
  number: { Input: NumberAnswer, takesResult: true },
  order: { Input: OrderAnswer },
  match: { Input: MatchAnswer },
};

export const inputFor = (type: QuestionType) => INPUTS[type] as Entry<QuestionType>;
