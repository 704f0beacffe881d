import { isWaiting, type Attempt } from '@stepwell/domain/assessments/attempt';
import type { Brief } from '@stepwell/domain/assessments/brief';
import { briefVersionOf } from '@stepwell/domain/assessments/briefVersion';
import { markStages } from '@stepwell/domain/assessments/stages';
import { isForTeam, type AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useUnsentAttempts } from '../../../hooks/assessments/useAttempts';
import { useBrief } from '../../../hooks/assessments/useBrief';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { Section } from '../../kit/Section';
import { Screen } from '../../shell/Screen';
import { spokenConsequence } from '../Consequence';
import { Onward, ReviseTopics } from '../result/Onward';
import { Outcome, spokenOutcome, type ResultProps } from '../result/Outcome';
import { ReportMark } from '../result/ReportMark';
import { Decisions, decisionsIn } from './Decisions';

/** By the server's own rule, so the result needs no connection. */
function markedHere(attempt: Attempt, brief: Brief | undefined, context: AssessmentContext): Attempt {
  return isWaiting(attempt) && brief?.type === 'staged' && attempt.briefVersion === briefVersionOf(brief)
    ? { ...attempt, ...markStages(brief, attempt.answers, context.assessment.passMark, isForTeam(context)) }
    : attempt;
}

export function StagedResult({ context, attempt: stored }: ResultProps) {
  const go = useGo();
  const brief = useBrief(context).data;
  const refused = useUnsentAttempts().some(({ item, attempt }) => attempt.id === stored.id && item.refusal);
  const attempt = refused ? stored : markedHere(stored, brief, context);
  const decisions = decisionsIn(attempt);
  const needsRetry = attempt.status === 'failed' || attempt.status === 'notCounted';
  const again = {
    icon: 'refresh',
    label: 'Try again',
    onPress: () => go.instead('Attempt', context.ids),
  } as const;

  return (
    <Screen
      title="Scenario result"
      instruction="Read your result and each decision. Then use the button at the bottom."
      speech={[
        spokenOutcome({ context, attempt }),
        ...decisions.map((decision, place) => `Decision ${place + 1}.\n${spokenConsequence(decision)}`),
      ].join('\n')}
      autoplay
      back
      footer={needsRetry ? <Button {...again} /> : <Onward context={context} />}
    >
      <Outcome context={context} attempt={attempt} />
      {decisions.length > 0 && (
        <Section title="Your decisions">
          <Decisions decisions={decisions} />
          {needsRetry ? (
            <ReviseTopics context={context} />
          ) : (
            <Button kind="secondary" {...again} label="Try other choices" />
          )}
        </Section>
      )}
      <ReportMark context={context} attempt={attempt} />
    </Screen>
  );
}
