import { dayInWords } from '@stepwell/domain/core/dateWords';
import { shouldAskAboutExam } from '@stepwell/domain/pathways/exam';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { ExamOutcome, Pathway } from '@stepwell/domain/pathways/pathway';
import { useState } from 'react';
import { useToday } from '../../../hooks/app/useToday';
import { eachOnce } from '../../../hooks/pathways/useChosenPathway';
import { useSavePathway } from '../../../hooks/pathways/usePathwayActions';
import { useCompletedPathways } from '../../../hooks/pathways/usePathways';
import { useStepTaughtBy } from '../../../hooks/routes/useMyRoute';
import { useShowRoute } from '../../../hooks/routes/useStartRoute';
import { useGo } from '../../../navigation/useGo';
import { Card } from '../../kit/Card';
import { Chip } from '../../kit/Chip';
import { Row } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';
import { Notice } from '../../kit/Notice';

const ANSWERS: { outcome: ExamOutcome; label: string; title: string; message: string }[] = [
  {
    outcome: 'passed',
    label: 'I passed',
    title: 'Well done',
    message: 'You worked for this. When you are ready, choose your next goal.',
  },
  {
    outcome: 'notPassed',
    label: 'I did not pass',
    title: 'Thank you for telling us',
    message:
      'Everything that you have learned is still here. Ask your college or exam centre when you can take it again.',
  },
  {
    outcome: 'waiting',
    label: 'No result yet',
    title: 'Well done for taking it',
    message: 'We hope that you get the result you want.',
  },
  {
    outcome: 'notTaken',
    label: 'I did not take it',
    title: 'That is fine',
    message: 'Your progress is saved. You can set a new exam date at any time.',
  },
];

function Reply({
  answer: { outcome, title, message },
  pathway,
}: {
  answer: (typeof ANSWERS)[number];
  pathway: Pathway;
}) {
  const go = useGo();
  const showRoute = useShowRoute();
  const isOnRoute = !!useStepTaughtBy(pathway);
  const newDate = { label: 'Set a new exam date', onPress: () => go.to('Plan', { pathwayId: pathway.id }) };
  const action = {
    passed: isOnRoute
      ? { label: 'Record it on my route', onPress: showRoute }
      : { label: 'Find my next goal', onPress: () => go.to('GoalSearch') },
    notPassed: newDate,
    notTaken: newDate,
    waiting: undefined,
  }[outcome];
  return (
    <Notice
      kind="good"
      icon={outcome === 'passed' ? 'trophy' : 'heart'}
      title={title}
      message={message}
      action={action}
    />
  );
}

/** Asks how an exam went. Many learners complete their pathway first, so the last completed one is included. */
export function ExamQuestion({ livePathways }: { livePathways: LivePathway[] }) {
  const today = useToday();
  const savePathway = useSavePathway();
  const [said, setSaid] = useState<Parameters<typeof Reply>[0]>();
  const pathway = eachOnce(livePathways, useCompletedPathways('latest').data)
    .map((livePathway) => livePathway.pathway)
    .find((each) => shouldAskAboutExam(each, today));
  const examDate = pathway?.examDate;
  if (!pathway || !examDate) return said && <Reply {...said} />;

  async function say(answer: (typeof ANSWERS)[number], about: Pathway, date: string) {
    const examReport = { examDate: date, outcome: answer.outcome, saidOn: today };
    if (await savePathway(about, { examReport })) setSaid({ answer, pathway: about });
  }

  return (
    <Card>
      <RowBody
        icon="school"
        hue="amber"
        title="How did your exam go?"
        detail={`${pathway.title}\n${dayInWords(examDate, today)}`}
      />
      <Row wrap gap="sm">
        {ANSWERS.map((answer) => (
          <Chip
            key={answer.outcome}
            label={answer.label}
            onPress={() => void say(answer, pathway, examDate)}
          />
        ))}
      </Row>
    </Card>
  );
}
