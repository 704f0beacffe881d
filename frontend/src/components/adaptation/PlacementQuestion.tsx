import { MAX_PLACEMENT_QUESTIONS } from '@stepwell/domain/adaptation/placement';
import { whatIsMissing } from '@stepwell/domain/questions/complete';
import { needsCalculator } from '@stepwell/domain/questions/calculator';
import type { Question, Response } from '@stepwell/domain/questions/question';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { spokenQuestion } from '@stepwell/domain/questions/spoken';
import { useState } from 'react';
import { View } from 'react-native';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { StepBar } from '../kit/StepBar';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Screen } from '../shell/Screen';
import { useFocusOnArrival } from '../kit/useFocusOnArrival';
import { QuestionView } from '../questions/QuestionView';
import { ReportMistake } from '../questions/ReportMistake';
import { PLACEMENT_TITLE } from './PlacementIntro';

interface PlacementQuestionProps {
  courseId: string;
  question: Question;
  /** From 1. */
  number: number;
  seed: string;
  onAnswer: (response: Response) => void;
}

export function PlacementQuestion({ courseId, question, number, seed, onAnswer }: PlacementQuestionProps) {
  const { visualNumbers, calculator } = useTeachingPlan();
  const [response, setResponse] = useState<Response>([]);
  const [pressedNext, setPressedNext] = useState(false);
  const missing = whatIsMissing(question, response);
  const start = useFocusOnArrival(number);
  const footer = (
    <>
      {pressedNext && missing !== null && <Notice kind="error" message={missing} />}
      <Button label="Next" onPress={() => (missing === null ? onAnswer(response) : setPressedNext(true))} />
      <Button kind="quiet" label="I do not know this yet" onPress={() => onAnswer([])} />
    </>
  );
  return (
    <Screen
      back
      title={PLACEMENT_TITLE}
      instruction="Answer the question, then press Next. If you do not know, press I do not know this yet."
      speech={spokenQuestion(showQuestion(question, seed))}
      autoplay
      footer={footer}
    >
      <StepBar
        count={`${number} of up to ${MAX_PLACEMENT_QUESTIONS}`}
        share={number / MAX_PLACEMENT_QUESTIONS}
      />
      <View ref={start} tabIndex={-1} collapsable={false}>
        <QuestionView
          question={question}
          seed={seed}
          response={response}
          onChange={setResponse}
          scaffold={visualNumbers}
          calculator={calculator || needsCalculator(question)}
        />
      </View>
      <ReportMistake
        courseId={courseId}
        part={{ kind: 'placement', id: courseId }}
        questionId={question.id}
      />
    </Screen>
  );
}
