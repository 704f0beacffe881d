import { isAboutNumbers, type ShownQuestion } from '@stepwell/domain/questions/shown';
import { directionFor } from '@stepwell/domain/questions/spoken';
import { useTheme } from '../../theme/useTheme';
import { DiagramView } from '../diagrams/DiagramView';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { Markdown } from '../markdown/Markdown';
import type { AnswerProps } from './answerProps';
import { Calculator } from './Calculator';
import { inputFor } from './inputs/inputFor';
import { Scaffold } from './Scaffold';

/** A longer prompt is easier to read in ordinary type. */
const LONGEST_BOLD_PROMPT = 140;

export interface AnswerFormProps extends AnswerProps {
  question: ShownQuestion;
  /** Shows the picture and steps that come with a question about numbers. */
  scaffold?: boolean;
  /** Offers a calculator, except where working it out is the skill. */
  calculator?: boolean;
}

/** A prompt and the way to answer it. It needs no key, and no dragging. */
export function AnswerForm({ scaffold, calculator, ...answer }: AnswerFormProps) {
  const { question, marking, onChange } = answer;
  const { id, type, prompt, diagram, marks } = question;
  const { Input, takesResult } = inputFor(type);
  const direction = [directionFor(question), marks && `${marks} marks.`].filter(Boolean).join(' ');
  const isPlain = prompt.length > LONGEST_BOLD_PROMPT || prompt.includes('**');
  const { cramped } = useTheme();
  const bold = cramped || prompt.length > LONGEST_BOLD_PROMPT / 2 ? 'subheading' : 'heading';
  return (
    <Stack key={id} gap="lg">
      <Markdown text={prompt} variant={isPlain ? 'lesson' : bold} />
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
            scientific={question.needsCalculator}
            onUse={takesResult ? (result) => onChange([result]) : undefined}
          />
        )}
      </Stack>
    </Stack>
  );
}
