import { BASIS_NAMES } from '@stepwell/domain/assessments/basis';
import { percentOf } from '@stepwell/domain/assessments/score';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import { isWritten, type WritingPaper, type WritingResult } from '@stepwell/domain/exams/writingPaper';
import { useWritingResult } from '../../../hooks/exams/useWritingPaper';
import { useGo } from '../../../navigation/useGo';
import { lookOf } from '../../assessments/attemptWords';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { ErrorNotice, Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { Screen } from '../../shell/Screen';
import { taskTitle } from '../examWords';
import { PaperHeading } from '../PaperHeading';
import type { MockContext } from '../WithExam';

const LIMITS =
  'No examiner marks this paper. It uses our own criteria, so its marks are not a grade. They do not change your readiness.';

type Task = WritingResult['tasks'][number];

function markInWords({ mark, attempt }: Task): string {
  if (!mark) return attempt ? lookOf(attempt).label : 'Its mark is not on this device yet';
  return factLine(
    `${mark.marks} of ${countOf(mark.outOf, 'mark')}`,
    mark.basis ? BASIS_NAMES[mark.basis] : 'Left blank',
  );
}

export function WritingMarks(props: MockContext & { paper: WritingPaper; onAnother: () => void }) {
  const { livePathway, part, paper, onAnother } = props;
  const go = useGo();
  const { tasks, total, error, refetch } = useWritingResult(livePathway, paper);
  const open = ({ assessmentId, attemptId }: Task) =>
    go.to('AttemptResult', { pathwayId: livePathway.pathway.id, assessmentId, attemptId });
  const unmarked = tasks.find(({ mark }) => !mark);
  const another = { label: 'Sit another paper', onPress: onAnother };
  const title = total
    ? `${percentOf(total.marks, total.outOf)}% · ${total.marks} of ${countOf(total.outOf, 'mark')}`
    : 'Handed in';
  const facts = total
    ? `You sat it ${paper.withHelp ? 'with' : 'without'} writing help.`
    : 'The total shows when every task has a mark.';

  return (
    <Screen
      title="Mock result"
      instruction="Press a task to see its feedback, or to mark it."
      speech={[title, facts, ...tasks.map((task, at) => `Task ${at + 1}. ${markInWords(task)}`), LIMITS].join(
        '\n',
      )}
      autoplay
      back
      footer={
        unmarked ? (
          <Button label={`Open task ${tasks.indexOf(unmarked) + 1}`} onPress={() => open(unmarked)} />
        ) : (
          <Button {...another} />
        )
      }
    >
      <PaperHeading livePathway={livePathway} label={part.title} {...{ title, facts }} />
      {tasks.some(({ mark, attempt }) => !mark && !attempt) && (
        <ErrorNotice error={error} onRetry={refetch} />
      )}
      <Section title="How it was marked">
        <ListCard>
          {tasks.map((task, at) => (
            <ListRow
              key={task.attemptId}
              icon="create"
              hue="pink"
              title={taskTitle(livePathway, task.assessmentId)}
              detail={factLine(`Task ${at + 1}`, markInWords(task))}
              onPress={isWritten(task) ? () => open(task) : undefined}
            />
          ))}
        </ListCard>
      </Section>
      <Notice message={LIMITS} />
      {unmarked && <Button kind="secondary" {...another} />}
    </Screen>
  );
}
