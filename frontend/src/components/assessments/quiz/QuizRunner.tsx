import type { QuizDraft } from '@stepwell/domain/assessments/quizDraft';
import { countOf } from '@stepwell/domain/core/wording';
import { spokenScaffold } from '@stepwell/domain/questions/scaffold';
import type { ShownQuestion } from '@stepwell/domain/questions/shown';
import { spokenQuestion } from '@stepwell/domain/questions/spoken';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useTeachingPlan } from '../../../hooks/adaptation/useTeachingPlan';
import type { AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useQuizRun } from '../../../hooks/assessments/useQuizRun';
import { Button } from '../../kit/Button';
import { Chip } from '../../kit/Chip';
import { ConfirmSheet } from '../../kit/ConfirmSheet';
import { IconButton } from '../../kit/IconButton';
import { Row } from '../../kit/Layout';
import { ErrorNotice, Notice } from '../../kit/Notice';
import { Screen } from '../../shell/Screen';
import { AnswerForm } from '../../questions/AnswerForm';
import { ReportMistake } from '../../questions/ReportMistake';
import { QuizBar } from './QuizBar';
import { QuizOptionsSheet } from './QuizOptionsSheet';
import { QuizOverview } from './QuizOverview';

const EXTRA_MINUTES = 5;
const TIME_UP = {
  title: 'Your time is up',
  message: 'Your answers are saved. You can submit them now, take more time or turn the timer off.',
};

function speechFor(question: ShownQuestion, visual: boolean): string {
  const { scaffold } = question;
  const help = visual && scaffold ? spokenScaffold(scaffold) : [];
  return [spokenQuestion(question), ...help].join('\n');
}

export function QuizRunner({ context, draft }: { context: AssessmentContext; draft: QuizDraft }) {
  const quiz = useQuizRun(context, draft);
  const { questions, current, place, secondsLeft } = quiz;
  const { calculator } = useTeachingPlan();
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [place]);
  const [asking, setAsking] = useState(false);
  const [adjusting, setAdjusting] = useState(false);

  const blanks = questions.filter(({ answered }) => !answered).length;
  const submit = blanks > 0 ? () => setAsking(true) : quiz.submit;
  const onward = { label: place === questions.length - 1 ? 'Review answers' : 'Next', onPress: quiz.next };
  const footer = (
    <>
      {quiz.prompt && <Notice kind="warning" message={quiz.prompt} />}
      <ErrorNotice error={quiz.error} />
      <Row gap="sm">
        <IconButton
          label="Previous question"
          icon="arrow-back"
          hue="accent"
          disabled={place === 0 || secondsLeft === 0}
          onPress={() => quiz.goTo(place - 1)}
        />
        <Button
          style={{ flex: 1 }}
          {...(current ? onward : { label: 'Submit', busy: quiz.busy, onPress: submit })}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title="Quiz"
      instruction={
        current
          ? 'Give your answer, then press Next. If you are not sure, press Flag and come back later.'
          : 'Press a number to change that answer. Press Submit when you have finished.'
      }
      speech={
        secondsLeft === 0
          ? `${TIME_UP.title}. ${TIME_UP.message}`
          : current && speechFor(current.shown, quiz.visual)
      }
      autoplay
      back
      action={
        current && (
          <IconButton
            label="See all questions"
            icon="grid-outline"
            onPress={() => quiz.goTo(questions.length)}
          />
        )
      }
      scrollRef={scroll}
      footer={footer}
    >
      <QuizBar
        heading={current ? `Question ${place + 1} of ${questions.length}` : 'Check before you submit'}
        answeredShare={questions.filter(({ answered }) => answered).length / questions.length}
        secondsLeft={secondsLeft}
      >
        <Row gap="xs">
          {current && (
            <Chip
              role="checkbox"
              icon="flag-outline"
              label="Flag"
              selected={current.flagged}
              onPress={() => quiz.toggleFlag(current.id)}
            />
          )}
          <IconButton label="Quiz options" icon="options-outline" onPress={() => setAdjusting(true)} />
        </Row>
      </QuizBar>
      {secondsLeft === 0 && (
        <Notice
          kind="warning"
          icon="timer"
          {...TIME_UP}
          action={{ label: `Add ${EXTRA_MINUTES} minutes`, onPress: () => quiz.addTime(EXTRA_MINUTES) }}
        />
      )}
      {secondsLeft === 0 && <Button kind="secondary" label="Turn the timer off" onPress={quiz.stopTimer} />}
      {current ? (
        <>
          <AnswerForm
            question={current.shown}
            response={current.response}
            onChange={(response) => quiz.answer(current.id, response)}
            onSubmit={quiz.next}
            scaffold={quiz.visual}
            calculator={quiz.visual || calculator || current.shown.needsCalculator}
          />
          <ReportMistake
            key={current.id}
            courseId={context.livePathway.outline.id}
            part={{ kind: draft.paper.sealed ? 'sealed' : 'bank', id: current.shown.conceptId }}
            questionId={current.id}
          />
        </>
      ) : (
        <QuizOverview questions={questions} onOpen={quiz.goTo} locked={secondsLeft === 0} />
      )}
      {adjusting && <QuizOptionsSheet quiz={quiz} onClose={() => setAdjusting(false)} />}
      {asking && (
        <ConfirmSheet
          title="Submit with answers missing?"
          message={`${countOf(blanks, 'question')} will earn no mark. You cannot change your answers after you submit.`}
          confirmLabel="Submit anyway"
          cancelLabel="Back to my quiz"
          onConfirm={() => {
            setAsking(false);
            quiz.submit();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
