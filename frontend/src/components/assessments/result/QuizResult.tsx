import { isWaiting, type Attempt } from '@stepwell/domain/assessments/attempt';
import { markPaper } from '@stepwell/domain/assessments/markQuiz';
import { conceptRefs } from '@stepwell/domain/progress/event';
import type { Question } from '@stepwell/domain/questions/question';
import { useUnsentAttempts } from '../../../hooks/assessments/useAttempts';
import { useQuizBank } from '../../../hooks/assessments/useQuizBank';
import { useWhyNoPaper } from '../../../hooks/assessments/useWhyNoPaper';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { Card, ListCard } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { Loadable } from '../../kit/Loadable';
import { ProgressBar } from '../../kit/ProgressBar';
import { Screen } from '../../shell/Screen';
import { Section } from '../../kit/Section';
import { Text } from '../../kit/Text';
import { NextTry, ReviseForNextTry, topicsToRevise, useSpokenNextTry } from '../quiz/NextTry';
import { AnswerReview } from './AnswerReview';
import { Onward } from './Onward';
import { Outcome, spokenOutcome, type ResultProps } from './Outcome';
import { ReportMark } from './ReportMark';

/** A personal quiz is marked here by the server's own rule, so its result needs no connection. */
function markedHere(attempt: Attempt, bank: Question[], passMark: number): Attempt {
  const { answers } = attempt;
  const asked = bank.filter(({ id }) => answers.some(({ questionId }) => questionId === id));
  return isWaiting(attempt) && asked.length === answers.length
    ? { ...attempt, ...markPaper({ asked, answers, passMark }) }
    : attempt;
}

export function QuizResult({ context, attempt: stored }: ResultProps) {
  const { ids, livePathway, assessment } = context;
  const go = useGo();
  const bank = useQuizBank(context);
  const refused = useUnsentAttempts().some(({ item, attempt }) => attempt.id === stored.id && item.refusal);
  const questions = bank.data?.sealed === false ? bank.data.questions : [];
  const attempt = refused ? stored : markedHere(stored, questions, assessment.passMark);

  const mark = attempt.mark?.kind === 'quiz' ? attempt.mark : null;
  const outcomes = mark?.questions;
  const topics = conceptRefs(livePathway.outline, assessment.conceptIds).flatMap(({ id, label }) => {
    const tally = mark?.concepts.find((concept) => concept.id === id);
    return tally ? [{ ...tally, label }] : [];
  });
  const missedIds = topics
    .filter(({ right, outOf }) => right < outOf)
    .sort((a, b) => a.right - b.right)
    .map(({ id }) => id);
  const needsRetry = attempt.status === 'failed' || attempt.status === 'notCounted';
  const why = useWhyNoPaper(context, bank);
  const hold = needsRetry && typeof why !== 'string' ? why : null;
  const nextTry = useSpokenNextTry(context, hold);
  const toRevise = topicsToRevise(hold);
  const retry =
    toRevise.length > 0 ? (
      <ReviseForNextTry context={context} conceptIds={toRevise} />
    ) : (
      <Button icon="refresh" label="Try again" onPress={() => go.backTo('Assessment', ids)} />
    );

  return (
    <Screen
      title="Quiz result"
      instruction={`Read your result. ${outcomes ? 'Press a question to see its answer. ' : ''}Then use the button at the bottom.`}
      speech={[
        spokenOutcome({ context, attempt }),
        ...nextTry,
        ...topics.map(({ label, right, outOf }) => `${label}: ${right} out of ${outOf}.`),
      ].join('\n')}
      autoplay
      back
      footer={needsRetry ? retry : <Onward context={context} />}
    >
      <Outcome context={context} attempt={attempt} />
      {hold && <NextTry context={context} why={hold} />}
      {topics.length > 0 && (
        <Section
          title="By topic"
          detail={
            outcomes
              ? undefined
              : 'An assigned quiz keeps its answers private, so it is fair for your whole team.'
          }
        >
          <Card>
            {topics.map(({ id, label, right, outOf }) => (
              <Stack key={id} gap="xs">
                <Row justify="space-between" align="flex-start">
                  <Text variant="label">{label}</Text>
                  <Text variant="small" tone="quiet" style={{ flexShrink: 0 }}>{`${right}/${outOf}`}</Text>
                </Row>
                <ProgressBar label={label} share={right / outOf} hue={right === outOf ? 'good' : 'amber'} />
              </Stack>
            ))}
            {missedIds.length > 0 && (
              <Button
                kind="secondary"
                icon="book"
                label="Revise what I missed"
                onPress={() => go.to('Revise', { conceptIds: missedIds.join() })}
              />
            )}
          </Card>
        </Section>
      )}
      {outcomes && (
        <Section title="Your answers" detail="Press a question to see why.">
          <Loadable source={bank}>
            {() => (
              <ListCard>
                {attempt.answers.map(({ questionId, response }, place) => {
                  const question = questions.find(({ id }) => id === questionId);
                  return (
                    <AnswerReview
                      key={questionId}
                      {...{ question, response }}
                      number={place + 1}
                      outcome={outcomes[questionId] ?? 'leftOut'}
                      topic={topics.find(({ id }) => id === question?.conceptId)?.label}
                      seed={attempt.id}
                      courseId={livePathway.outline.id}
                    />
                  );
                })}
              </ListCard>
            )}
          </Loadable>
        </Section>
      )}
      <ReportMark context={context} attempt={attempt} />
    </Screen>
  );
}
