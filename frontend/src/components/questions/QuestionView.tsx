import { feedbackFor } from '@stepwell/domain/questions/feedback';
import type { Question } from '@stepwell/domain/questions/question';
import { rightResponse } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { useMemo } from 'react';
import { Stack } from '../kit/Layout';
import { AnswerForm, type AnswerFormProps } from './AnswerForm';
import { FeedbackCard } from './FeedbackCard';

interface QuestionViewProps extends Omit<AnswerFormProps, 'question' | 'marking'> {
  question: Question;
  /** Fixes the order of the options. */
  seed: string;
  /** Locks the answer and marks it. */
  revealed?: boolean;
  /** False for a screen that shows the feedback itself. */
  explained?: boolean;
}

export function QuestionView({ question, seed, revealed, explained = true, ...form }: QuestionViewProps) {
  const shown = useMemo(() => showQuestion(question, seed), [question, seed]);
  const feedback = revealed ? feedbackFor(question, form.response) : undefined;
  const marking = feedback && { ...feedback, key: rightResponse(question) };
  return (
    <Stack gap="lg">
      <AnswerForm {...form} question={shown} marking={marking} />
      {feedback && explained && <FeedbackCard feedback={feedback} />}
    </Stack>
  );
}
