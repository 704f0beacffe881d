import { drawQuiz } from '@stepwell/domain/assessments/draw';
import { MINUTES_PER_QUESTION, startQuiz, type QuizOptions } from '@stepwell/domain/assessments/quizDraft';
import type { QuizBank } from '@stepwell/domain/assessments/callables';
import { isAboutNumbers } from '@stepwell/domain/questions/shown';
import { useState } from 'react';
import { useTeachingPlan } from '../../../hooks/adaptation/useTeachingPlan';
import { useLearner } from '../../../hooks/app/useLearner';
import { useServices } from '../../../hooks/app/useServices';
import { nextNumberOf, type AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useUnsentAttempts } from '../../../hooks/assessments/useAttempts';
import { useQuizDraft } from '../../../hooks/assessments/useDrafts';
import { useQuizBank } from '../../../hooks/assessments/useQuizBank';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { Loadable } from '../../kit/Loadable';
import { Notice } from '../../kit/Notice';
import { IntroScreen } from './IntroScreen';
import { QuizChoices } from './QuizChoices';

const SUMMARY = 'You can skip a question, flag it and change your answers before you submit.';
const ASSIGNED = 'Your manager sees your score. You get results by topic, and the answers are not shown.';
const OVERTAKEN = 'You finished this attempt on another device, so the one begun here will not count.';

export function QuizIntro({ context }: { context: AssessmentContext }) {
  const { ids, livePathway } = context;
  const go = useGo();
  const { uid } = useLearner();
  const { newId } = useServices();
  const { visualNumbers } = useTeachingPlan();
  const [options, setOptions] = useState<QuizOptions>({
    visual: visualNumbers,
    timed: false,
    extraPercent: 0,
  });
  const bank = useQuizBank(context);
  const { draft, save } = useQuizDraft(ids);

  // An assigned quiz is counted only when it syncs, but it has used its number.
  const usedNumbers = useUnsentAttempts()
    .filter(
      ({ item, attempt }) =>
        !item.refusal && attempt.pathwayId === ids.pathwayId && attempt.assessmentId === ids.assessmentId,
    )
    .map(({ attempt }) => attempt.number);
  const number = Math.max(nextNumberOf(context), ...usedNumbers.map((used) => used + 1));
  const questions: QuizBank['questions'][number][] = bank.data?.questions ?? [];
  const count = drawQuiz(questions, uid, number).length;

  const open = () => go.to('Attempt', ids);
  function start() {
    if (!bank.data) return;
    void save(startQuiz(bank.data, { id: newId(), uid, number, now: Date.now() }, options));
    open();
  }
  const action = draft
    ? { label: 'Carry on', onPress: open }
    : {
        label: number > 1 ? 'Start a new attempt' : 'Start quiz',
        onPress: start,
        disabled: count === 0 || draft === undefined,
      };

  return (
    <IntroScreen
      context={context}
      summary={livePathway.pathway.assignment ? `${SUMMARY} ${ASSIGNED}` : SUMMARY}
      size={bank.data && { count, of: 'Questions', minutes: count * MINUTES_PER_QUESTION }}
      footer={<Button icon="play" {...action} />}
    >
      {draft && draft.number !== number && (
        <Notice
          kind="warning"
          message={OVERTAKEN}
          action={{ label: 'Start a new attempt', onPress: start }}
        />
      )}
      {draft?.number === number && (
        <Notice icon="save" message="You have begun this quiz. Your answers so far are saved." />
      )}
      {!draft && (
        <Loadable source={bank} skeleton={[96, 140]}>
          {() => (
            <QuizChoices
              options={options}
              onChange={(change) => setOptions({ ...options, ...change })}
              questions={count}
              numeric={questions.some(isAboutNumbers)}
            />
          )}
        </Loadable>
      )}
    </IntroScreen>
  );
}
