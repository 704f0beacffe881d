import { afterDispute, isOpenToDispute, isWaiting } from '@stepwell/domain/assessments/attempt';
import { needsSupport } from '@stepwell/domain/tutors/safeguarding/needsSupport';
import { useMemo } from 'react';
import { useWrittenBrief } from '../../../hooks/assessments/useBrief';
import { useFreeSentFiles, useOwnFiles } from '../../../hooks/assessments/useOwnFiles';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Layout';
import { Screen } from '../../shell/Screen';
import { Section } from '../../kit/Section';
import { assessmentLookOf } from '../../pathways/assessmentLooks';
import { SUPPORT_WORDS, SupportNotice } from '../../tutors/SupportNotice';
import { Criteria, spokenCriteria } from './Criteria';
import { Dispute } from './Dispute';
import { HandedInWork } from './HandedInWork';
import { Onward } from './Onward';
import { isLatest, Outcome, spokenOutcome, type ResultProps } from './Outcome';

export function WorkResult({ context, attempt: stored }: ResultProps) {
  const { ids, livePathway, assessment } = context;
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

  const attempt = afterDispute(stored);
  const mark = attempt.mark?.kind === 'rubric' ? attempt.mark : null;
  const withManager = attempt.status === 'needsReview' && livePathway.pathway.assignment !== null;
  const latest = isLatest({ context, attempt });
  const nothingToDo = !latest || attempt.status === 'passed' || withManager || isWaiting(attempt);
  const missedMarks = mark?.criteria.some(({ marks, outOf }) => marks < outOf);
  const improve = {
    icon: 'create',
    label: 'Improve and resubmit',
    onPress: () => go.instead('Attempt', ids),
  } as const;

  return (
    <Screen
      title={`${assessmentLookOf(assessment).name} result`}
      instruction="Read your result and what each part earned. Then use the button at the bottom."
      speech={[
        ...(worrying ? [SUPPORT_WORDS] : []),
        spokenOutcome({ context, attempt }),
        ...(mark ? spokenCriteria(mark) : []),
      ].join('\n')}
      autoplay
      back
      footer={nothingToDo ? <Onward context={context} /> : <Button {...improve} />}
    >
      {worrying && <SupportNotice />}
      <Outcome context={context} attempt={attempt} />
      {mark && (
        <Section title="Your marks">
          <Criteria mark={mark} />
        </Section>
      )}
      {missedMarks && latest && (
        <Stack gap="sm">
          {nothingToDo && <Button kind="secondary" {...improve} />}
          {attempt.status === 'failed' && (
            <Button
              kind="secondary"
              icon="book"
              label="Revise these topics"
              onPress={() => go.to('Revise', { conceptIds: assessment.conceptIds.join() })}
            />
          )}
          {isOpenToDispute(attempt) && <Dispute context={context} attempt={attempt} />}
        </Stack>
      )}
      <Section title="What you submitted">
        <HandedInWork work={attempt} brief={brief.data} files={files} />
      </Section>
    </Screen>
  );
}
