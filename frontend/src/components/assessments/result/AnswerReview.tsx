import { feedbackFor } from '@stepwell/domain/questions/feedback';
import type { Question, Response } from '@stepwell/domain/questions/question';
import { spokenFeedback } from '@stepwell/domain/questions/spoken';
import { useState } from 'react';
import { space } from '../../../theme/metrics';
import { FoldingRow } from '../../kit/FoldingRow';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { QuestionView } from '../../questions/QuestionView';
import { ReportMistake } from '../../questions/ReportMistake';
import { ReadAloud } from '../../voice/ReadAloud';

const OUTCOMES = {
  right: { icon: 'checkmark-circle', tone: 'good', word: 'Right' },
  wrong: { icon: 'arrow-up-circle', tone: 'amber', word: 'Missed' },
  partly: { icon: 'contrast', tone: 'amber', word: 'Partly right' },
  leftOut: { icon: 'remove-circle', tone: 'quiet', word: 'Left out' },
} as const;

interface AnswerReviewProps {
  number: number;
  outcome: keyof typeof OUTCOMES;
  /** Undefined if it has been withdrawn since. */
  question: Question | undefined;
  topic: string | undefined;
  response: Response;
  working?: string;
  seed: string;
  courseId: string;
}

/** One marked question, which opens to show its answer and why. */
export function AnswerReview({
  number,
  outcome,
  question,
  topic,
  response,
  working,
  seed,
  courseId,
}: AnswerReviewProps) {
  const [open, setOpen] = useState(false);
  const { icon, tone, word } = OUTCOMES[outcome];
  return (
    <>
      <FoldingRow
        title={`Question ${number}: ${word}`}
        detail={topic}
        leading={<Icon name={icon} size={26} tone={tone} />}
        open={open}
        onChange={setOpen}
      />
      {open && (
        <Stack gap="sm" style={{ padding: space.md, paddingTop: 0 }}>
          {question ? (
            <>
              <QuestionView {...{ question, seed, response }} onChange={() => {}} revealed />
              {!!working && <Text tone="quiet">Rough working: {working}</Text>}
              <Row justify="space-between" wrap>
                <ReportMistake
                  courseId={courseId}
                  part={{ kind: 'bank', id: question.conceptId }}
                  questionId={question.id}
                />
                <ReadAloud
                  label={`Read question ${number} and its answer aloud`}
                  text={`${question.prompt}\n${spokenFeedback(feedbackFor(question, response))}`}
                />
              </Row>
            </>
          ) : (
            <Text tone="quiet">We have withdrawn this question, because it had a mistake.</Text>
          )}
        </Stack>
      )}
    </>
  );
}
