import { isAboutNumbers } from '@stepwell/domain/questions/shown';
import { directionFor } from '@stepwell/domain/questions/spoken';
import { DiagramView } from '../diagrams/DiagramView';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { Markdown } from '../markdown/Markdown';
import type { AnswerProps } from './answerProps';
import { Calculator } from './Calculator';
import { ChoiceAnswer } from './ChoiceAnswer';
import { MatchAnswer } from './MatchAnswer';
import { NumberAnswer } from './NumberAnswer';
import { OrderAnswer } from './OrderAnswer';
import { Scaffold } from './Scaffold';

const INPUTS = {
  chooseOne: ChoiceAnswer,
  chooseSeveral: ChoiceAnswer,
  number: NumberAnswer,
  order: OrderAnswer,
  match: MatchAnswer,
};

/** A longer prompt is easier to read in ordinary type. */
const LONGEST_BOLD_PROMPT = 140;

export interface AnswerFormProps extends AnswerProps {
  /** Shows the picture and steps that come with a question about numbers. */
  scaffold?: boolean;
  /** Offers a calculator, except where working it out is the skill. */
  calculator?: boolean;
  /** The keyboard's Enter was pressed in the number box. */
  onSubmit?: () => void;
}

/** A prompt and the way to answer it. It needs no key, and no dragging. */
export function AnswerForm({ scaffold, calculator, ...answer }: AnswerFormProps) {
  const { question, marking, onChange } = answer;
  const { id, type, prompt, diagram } = question;
  const Input = INPUTS[type];
  const direction = directionFor(question);
  const isPlain = prompt.length > LONGEST_BOLD_PROMPT || prompt.includes('**');
  return (
    <Stack key={id} gap="lg">
      <Markdown text={prompt} variant={isPlain ? 'lesson' : 'subheading'} />
      {diagram && (
        <Card>
          <DiagramView diagram={diagram} />
        </Card>
      )}
      {scaffold && question.scaffold && <Scaffold {...question.scaffold} />}
      <Stack gap="sm">
        {!!direction && <Markdown text={direction} variant="small" tone="quiet" />}
        <Input {...answer} />
        {calculator && !marking && !question.noCalculator && isAboutNumbers(question) && (
          <Calculator
            prompt={prompt}
            onUse={type === 'number' ? (result) => onChange([result]) : undefined}
          />
        )}
      </Stack>
    </Stack>
  );
}
