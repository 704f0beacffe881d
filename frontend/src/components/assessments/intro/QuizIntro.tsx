import {
  MINUTES_PER_QUESTION,
  paperFrom,
  startQuiz,
  type QuizOptions,
} from '@stepwell/domain/assessments/quizDraft';
import type { QuizBank } from '@stepwell/domain/assessments/callables';
import { isAboutNumbers } from '@stepwell/domain/questions/shown';
import { LOWEST_SCORE_GIVEN } from '@stepwell/domain/assessments/sealedPaper';
import { useState } from 'react';
import { useTeachingPlan } from '../../../hooks/adaptation/useTeachingPlan';
import { useLearner, useOnline } from '../../../hooks/app/useLearner';
import { useServices } from '../../../hooks/app/useServices';
import { isAssigned, nextNumberOf, type AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useUnsentAttempts } from '../../../hooks/assessments/useAttempts';
import { useQuizDraft } from '../../../hooks/assessments/useDrafts';
import { useQuizBank } from '../../../hooks/assessments/useQuizBank';
import { useWhyNoPaper } from '../../../hooks/assessments/useWhyNoPaper';
import { useGo } from '../../../navigation/useGo';
import { Bullets } from '../../kit/Bullets';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Loadable } from '../../kit/Loadable';
import { ErrorNotice, Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { NextTry, ReviseForNextTry, topicsToRevise, useSpokenNextTry } from '../quiz/NextTry';
import { IntroScreen } from './IntroScreen';
import { QuizChoices } from './QuizChoices';

const SUMMARY = 'You can skip a question, flag it and change your answers before you submit.';
const ASSIGNED_RULES = [
  'Your manager sees your best score, and how many tries you have had in any team.',
  'If you stop, the same questions are here when you come back.',
  'The answers are never shown.',
  `A low score may be shown only as “under ${LOWEST_SCORE_GIVEN}%”, because exact scores could give answers away.`,
  'If you do not pass, you revise and take a break: 10 minutes, then an hour, then 2 days, then a week.',
  'After three tries your manager is told, so that they can help.',
];
const OVERTAKEN = 'You finished this attempt on another device, so the one begun here will not count.';

export function QuizIntro({ context }: { context: AssessmentContext }) {
  const { ids } = context;
  const assigned = isAssigned(context);
  const online = useOnline();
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
  const why = useWhyNoPaper(context, bank);
  const count = bank.data && !why ? paperFrom(bank.data, uid, number).questions.length : 0;
  const nextTry = useSpokenNextTry(context, why);
  const toRevise = topicsToRevise(why);
  const isOvertaken =
    draft?.paper.sealed && draft.paper.drawn
      ? !!bank.data?.sealed && bank.data.version !== draft.paper.version
      : !!draft && draft.number !== number;

  const open = () => go.to('Attempt', ids);
  function start() {
    if (!bank.data) return;
    void save(startQuiz(bank.data, { id: newId(), uid, number, now: Date.now() }, options));
    open();
  }
  const action =
    draft && !why
      ? { label: 'Carry on', onPress: open }
      : {
          label: number > 1 ? 'Start a new attempt' : 'Start quiz',
          onPress: start,
          disabled: count === 0 || draft === undefined,
        };

  return (
    <IntroScreen
      context={context}
      summary={SUMMARY}
      marking={assigned ? [...nextTry, ...ASSIGNED_RULES] : []}
      first={why && <NextTry context={context} why={why} />}
      size={count > 0 ? { count, of: 'Questions', minutes: count * MINUTES_PER_QUESTION } : undefined}
      footer={
        toRevise.length > 0 ? (
          <ReviseForNextTry context={context} conceptIds={toRevise} />
        ) : (
          <Button icon="play" {...action} />
        )
      }
    >
      {why === 'spent' && online && <ErrorNotice error={bank.error} onRetry={bank.refetch} />}
      {isOvertaken && (
        <Notice
          kind="warning"
          message={OVERTAKEN}
          action={why ? undefined : { label: 'Start a new attempt', onPress: start }}
        />
      )}
      {draft && !isOvertaken && (
        <Notice icon="save" message="You have begun this quiz. Your answers so far are saved." />
      )}
      {!draft && !why && (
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
      {assigned && (
        <Section title="How an assigned quiz works">
          <Card>
            <Bullets items={ASSIGNED_RULES} icon="checkmark" tone="accent" />
          </Card>
        </Section>
      )}
    </IntroScreen>
  );
}
