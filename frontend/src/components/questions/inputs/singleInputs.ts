import type { QuestionType } from '@stepwell/domain/questions/question';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import type { ComponentType } from 'react';
import type { AnswerProps } from '../answerProps';
import { BarChartAnswer } from './BarChartAnswer';
import { ChoiceAnswer, SeveralAnswer } from './ChoiceAnswer';
import { ClockAnswer } from './ClockAnswer';
import { CorrectAnswer } from './CorrectAnswer';
import { GapsAnswer } from './GapsAnswer';
import { HazardsAnswer } from './HazardsAnswer';
import { MatchAnswer } from './MatchAnswer';
import { OrderAnswer } from './OrderAnswer';
import { PlotAnswer } from './PlotAnswer';
import { ScaleAnswer } from './ScaleAnswer';
import { ShadeAnswer } from './ShadeAnswer';
import { SortAnswer } from './SortAnswer';
import { TapAnswer } from './TapAnswer';
import { ExpressionAnswer, FractionAnswer, NumberAnswer, RatioAnswer, TimeAnswer } from './TypedAnswer';

export interface AnswerInput<Type extends QuestionType = QuestionType> {
  Input: ComponentType<AnswerProps<ShownOf<Type>>>;
  /** The calculator's result can be used as the answer. */
  takesResult?: boolean;
}

/** How each type that asks one thing is answered. A question in parts is made of these. */
export const SINGLE_INPUTS: { [Type in Exclude<QuestionType, 'parts'>]: AnswerInput<Type> } = {
  chooseOne: { Input: ChoiceAnswer },
  chooseSeveral: { Input: SeveralAnswer },
  order: { Input: OrderAnswer },
  match: { Input: MatchAnswer },
  sort: { Input: SortAnswer },
  number: { Input: NumberAnswer, takesResult: true },
  fraction: { Input: FractionAnswer },
  ratio: { Input: RatioAnswer },
  time: { Input: TimeAnswer },
  expression: { Input: ExpressionAnswer },
  numberLine: { Input: ScaleAnswer },
  scale: { Input: ScaleAnswer },
  protractor: { Input: ScaleAnswer },
  clock: { Input: ClockAnswer },
  shade: { Input: ShadeAnswer },
  plot: { Input: PlotAnswer },
  barChart: { Input: BarChartAnswer },
  gaps: { Input: GapsAnswer },
  tap: { Input: TapAnswer },
  correct: { Input: CorrectAnswer },
  hazards: { Input: HazardsAnswer },
};
