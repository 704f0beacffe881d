import type { QuestionType } from '@stepwell/domain/questions/question';
import { PartsAnswer } from './PartsAnswer';
import { SINGLE_INPUTS, type AnswerInput } from './singleInputs';

const INPUTS: { [Type in QuestionType]: AnswerInput<Type> } = {
  ...SINGLE_INPUTS,
  parts: { Input: PartsAnswer },
};

export const inputFor = (type: QuestionType) => INPUTS[type] as AnswerInput;
