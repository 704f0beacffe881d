import { writtenMarkOf } from '@stepwell/domain/assessments/attempt';
import {
  afterDispute,
  afterSelfMark,
  isOpenToDispute,
  isOpenToSelfMarking,
  isUnmarked,
  wayForward,
} from '@stepwell/domain/assessments/wayForward';
import { needsSupport } from '@stepwell/domain/tutors/safeguarding/needsSupport';
import { useMemo, useState } from 'react';
import { isAssigned, isForTeam } from '../../../hooks/assessments/useAssessment';
import { useWrittenBrief } from '../../../hooks/assessments/useBrief';
import { useFreeSentFiles, useOwnFiles } from '../../../hooks/assessments/useOwnFiles';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Layout';
import { Screen } from '../../shell/Screen';
import { Section } from '../../kit/Section';
import { assessmentLookOf } from '../../pathways/assessmentLooks';
import { SUPPORT_WORDS, SupportNotice } from '../../tutors/SupportNotice';
import { improveLabel } from '../attemptWords';
import { Corrections, Criteria, spokenCorrections, spokenCriteria } from './Criteria';
import { DeleteFiles } from './DeleteFiles';
import { Dispute } from './Dispute';
import { GoodAnswer, spokenGoodAnswer } from './GoodAnswer';
import { HandedInWork } from './HandedInWork';
import { LateMarking } from './LateMarking';
import { Onward, ReviseTopics } from './Onward';
import { isLatest, Outcome, spokenOutcome, type ResultProps } from './Outcome';
import { ReportMark } from './ReportMark';
import { SelfMarking } from './SelfMarking';

export function WorkResult({ context, attempt: stored }: ResultProps) {
  const { ids, assessment } = context;
  const go = useGo();
  const files = useOwnFiles();
  const brief = useWrittenBrief(context);
  useFreeSentFiles(stored);
  const worrying = useMemo(
    () =>
      [...stored.texts, ...stored.evidence.flatMap((item) => (item.kind === 'note' ? item.text : []))].some(
        needsSupport,
      ),
    [stored],
  );

  const [doing, setDoing] = useState<'selfMark' | 'dispute' | null>(null);
  const close = () => setDoing(null);

  const assigned = isAssigned(context);
  const attempt = afterSelfMark(afterDispute(stored), assigned, assessment.passMark);
  const { guide } = attempt;
  if (doing === 'selfMark' && guide) return <SelfMarking {...{ context, attempt, guide }} onClose={close} />;

  const mark = writtenMarkOf(attempt);
  const latest = isLatest({ context, attempt });
  const way = latest ? wayForward(attempt, assigned) : 'done';
  const goodAnswer = (['passed', 'failed'].includes(attempt.status) && guide?.goodAnswer) || [];
  const couldBeBetter =
    attempt.status === 'failed' || mark?.criteria.some(({ marks, outOf }) => marks < outOf);
  const actions = {
    resubmit: {
      icon: 'create',
      label: improveLabel(assessment.form),
      onPress: () => go.instead('Attempt', ids),
    },
    selfMark: { icon: 'checkbox', label: 'Mark it myself', onPress: () => setDoing('selfMark') },
    askAgain: { icon: 'refresh', label: 'Ask for a new mark', onPress: () => setDoing('dispute') },
  } as const;
  const main = way === 'resubmit' || way === 'selfMark' || way === 'askAgain' ? actions[way] : null;

  return (
    <Screen
      title={`${assessmentLookOf(assessment).name} result`}
      instruction="Read your result and what each part earned. Then use the button at the bottom."
      speech={[
        ...(worrying ? [SUPPORT_WORDS] : []),
        spokenOutcome({ context, attempt }),
        ...(mark ? spokenCorrections(mark) : []),
        ...spokenGoodAnswer(goodAnswer),
        ...(mark ? spokenCriteria(mark) : []),
      ].join('\n')}
      autoplay
      back
      footer={main ? <Button {...main} /> : <Onward context={context} />}
    >
      {worrying && <SupportNotice />}
      <Outcome context={context} attempt={attempt} />
      {way === 'selfMark' && isUnmarked(attempt) && !isForTeam(context) && (
        <LateMarking attemptId={attempt.id} />
      )}
      {mark && <Corrections mark={mark} />}
      <GoodAnswer passages={goodAnswer} />
      {mark && (
        <Section title="Your marks">
          <Criteria mark={mark} />
        </Section>
      )}
      {latest && (couldBeBetter || main) && (
        <Stack gap="sm">
          {way !== 'resubmit' && <Button kind="secondary" {...actions.resubmit} />}
          {attempt.status === 'failed' && <ReviseTopics context={context} />}
          {way !== 'selfMark' && isOpenToSelfMarking(attempt, assigned) && (
            <Button kind="secondary" {...actions.selfMark} />
          )}
          {isOpenToDispute(attempt) && (
            <Button kind="quiet" label="I think this mark is wrong" onPress={actions.askAgain.onPress} />
          )}
        </Stack>
      )}
      <Section title="What you submitted">
        <HandedInWork work={attempt} brief={brief.data} files={files} />
        <DeleteFiles attempt={attempt} assigned={assigned} />
      </Section>
      <ReportMark context={context} attempt={attempt} />
      <Dispute context={context} attempt={attempt} open={doing === 'dispute'} onClose={close} />
    </Screen>
  );
}
