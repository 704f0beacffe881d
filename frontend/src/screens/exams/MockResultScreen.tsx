import { percentOf } from '@stepwell/domain/assessments/score';
import { countOf } from '@stepwell/domain/core/wording';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { openSectionOf, running } from '@stepwell/domain/exams/mockDraft';
import { scoreOf, type MockResult } from '@stepwell/domain/exams/results';
import { describeMockScope } from '../../components/exams/examWords';
import { Gauge } from '../../components/exams/Gauge';
import { MockAnswers } from '../../components/exams/MockAnswers';
import { NoMock } from '../../components/exams/NoMock';
import { TopicBars } from '../../components/exams/TopicBars';
import { WithExam, type MockContext } from '../../components/exams/WithExam';
import { Bullets } from '../../components/kit/Bullets';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Notice } from '../../components/kit/Notice';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { ReportMistake } from '../../components/questions/ReportMistake';
import { Screen } from '../../components/shell/Screen';
import { useMockDraft } from '../../hooks/exams/useMockDrafts';
import { useChoosePathway } from '../../hooks/pathways/useChosenPathway';
import { useSessionAction } from '../../hooks/pathways/useSessionAction';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const SKILLS_TO_WORK_ON = 3;

type ResultProps = MockContext & { result: MockResult };

function WorkOnNext({ livePathway: { pathway, outline, timetable, today }, result }: ResultProps) {
  const actionFor = useSessionAction(pathway.id);
  const concepts = conceptsOf(outline)
    .map(({ id, label }) => ({ id, label, ...scoreOf(result, [id]) }))
    .filter(({ marks, outOf }) => marks < outOf)
    .sort((a, b) => b.outOf - b.marks - (a.outOf - a.marks))
    .slice(0, SKILLS_TO_WORK_ON);
  if (concepts.length === 0) return null;
  return (
    <Section
      title="Work on these next"
      detail={timetable.length > 0 ? 'Your plan uses these marks to choose your revision.' : undefined}
    >
      <Card>
        <Bullets icon="trending-up" items={concepts.map(({ label }) => label)} />
        <Button kind="secondary" {...actionFor({ kind: 'practice', date: today, concepts })} />
      </Card>
    </Section>
  );
}

function Result(props: ResultProps) {
  const { livePathway, exam, part, result } = props;
  const go = useGo();
  const choosePathway = useChoosePathway();
  const key = { pathwayId: livePathway.pathway.id, partId: part.id };
  const stored = useMockDraft(key);
  const draft = stored.draft?.id === result.paperId ? stored.draft : null;

  const { marks, outOf } = scoreOf(result);
  const score = percentOf(marks, outOf);
  const verdict =
    score >= exam.passMark ? 'You reached the usual pass mark' : 'Not at the usual pass mark yet';
  const title = result.minutesLeft > 0 ? 'Your marks so far' : verdict;
  const caption = `${marks} of ${countOf(outOf, 'mark')}`;
  const scope = describeMockScope(exam, part, { marks, outOf, minutesLeft: result.minutesLeft });
  const rows = exam.topics
    .map((topic) => ({ topic, ...scoreOf(result, topic.conceptIds) }))
    .filter((row) => row.outOf > 0)
    .map((row) => ({ ...row, share: row.marks / row.outOf, note: `${row.marks} of ${row.outOf}` }))
    .sort((a, b) => a.share - b.share);
  const inWords = [title, caption, scope, ...rows.map(({ topic, note }) => `${topic.title}: ${note}`)].join(
    '\n',
  );

  const main =
    draft && openSectionOf(draft)
      ? {
          label: `Start section ${draft.handedIn + 1} of ${draft.sections.length}`,
          onPress() {
            void stored.save({ ...draft, timer: running(draft.timer, Date.now()), touchedAt: Date.now() });
            go.instead('Mock', key);
          },
        }
      : {
          label: 'See my readiness',
          onPress() {
            choosePathway(key.pathwayId);
            go.to('Assessments');
          },
        };

  return (
    <Screen
      title="Mock result"
      instruction={`See where your marks went. Then press ${main.label}, or go back.`}
      speech={inWords}
      back
      footer={<Button {...main} />}
    >
      <Card>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Gauge low={score / 100} passMark={exam.passMark} figure={`${score}%`} caption={caption} />
        {!!scope && (
          <Text variant="small" tone="quiet" centred>
            {scope}
          </Text>
        )}
      </Card>
      {!!draft?.repeats && (
        <Notice
          message={`You had met ${countOf(draft.repeats, 'question')} in this paper before. Only new questions count towards readiness.`}
        />
      )}
      <Section title="Where your marks went">
        <TopicBars exam={exam} rows={rows} />
      </Section>
      <WorkOnNext {...props} />
      {draft && <MockAnswers {...props} draft={draft} />}
      {!draft && stored.draft !== undefined && (
        <Notice message="You can go over the answers to your latest paper, on the device where you sat it." />
      )}
      <ReportMistake
        about="mark"
        courseId={livePathway.outline.id}
        itemId={part.id}
        quote={inWords}
        ownWords=""
      />
    </Screen>
  );
}

export function MockResultScreen({ route: { params } }: PropsOf<'MockResult'>) {
  return (
    <WithExam title="Mock result" {...params}>
      {(context) => {
        const result = context.livePathway.progress.mocks?.find(({ paperId }) => paperId === params.paperId);
        if (result) return <Result {...context} result={result} />;
        return (
          <NoMock
            title="That result is not here"
            message="Stepwell shows your latest mocks, once they have synced."
          />
        );
      }}
    </WithExam>
  );
}
