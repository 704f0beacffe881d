import { dayInWords } from '@stepwell/domain/core/dateWords';
import { countOf, durationOf, factLine } from '@stepwell/domain/core/wording';
import type { ExamPart } from '@stepwell/domain/exams/exam';
import { calculatorRule } from '../../components/exams/examWords';
import { UsualWay } from '../../components/exams/UsualWay';
import { WithExam, type MockContext } from '../../components/exams/WithExam';
import { Bullets } from '../../components/kit/Bullets';
import { Card, HeroCard } from '../../components/kit/Card';
import { Stack } from '../../components/kit/Layout';
import { RowBody } from '../../components/kit/ListRow';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/shell/Screen';
import type { PropsOf } from '../../navigation/params';
import { seriesHue } from '../../theme/colours';

const ADVICE = [
  { field: 'booking', title: 'How to book it', icon: 'calendar', tone: 'accent' },
  { field: 'onTheDay', title: 'What the day is like', icon: 'time', tone: 'amber' },
  { field: 'access', title: 'Asking for access arrangements', icon: 'hand-left', tone: 'teal' },
] as const;

function describePart(part: ExamPart): string {
  const { minutes, marks, readAloud, note } = part;
  const facts = factLine(
    durationOf(minutes),
    marks !== undefined && countOf(marks, 'mark'),
    calculatorRule(part),
  );
  return [facts, !readAloud && 'No person can read this part to you.', note].filter(Boolean).join('\n');
}

function RealExam({ livePathway, exam }: MockContext) {
  const passing = `You usually need about ${exam.passMark}% to pass.${exam.passEachPart ? ' You must pass each part.' : ''}`;
  const sources = exam.sources.map(({ title, publisher }) => `${title} (${publisher})`).join('; ');
  const spoken = [
    exam.title,
    passing,
    ...exam.parts.flatMap((part) => [part.title, describePart(part)]),
    exam.varies,
    ...ADVICE.flatMap(({ field, title }) => [title, ...exam[field]]),
  ];
  return (
    <Screen
      title="The real exam"
      instruction="Read about your exam, then go back."
      speech={spoken.join('\n')}
      back
    >
      <HeroCard>
        <Stack gap="xs">
          <Text variant="title" tone="onFill" level={2}>
            {exam.title}
          </Text>
          <Text tone="onFill">{passing}</Text>
        </Stack>
      </HeroCard>
      <Card>
        {exam.parts.map((part, place) => (
          <RowBody
            key={part.id}
            icon="document-text"
            hue={seriesHue(place)}
            title={part.title}
            detail={describePart(part)}
          />
        ))}
        <Text variant="small" tone="quiet">
          {exam.varies}
        </Text>
      </Card>
      {ADVICE.map(({ field, title, ...look }) => (
        <Section key={field} title={title}>
          <Card>
            <Bullets items={exam[field]} {...look} />
          </Card>
        </Section>
      ))}
      <UsualWay examTitle={exam.title} />
      <Text variant="small" tone="quiet">
        Stepwell does not run this exam. This page is AI-written, so check the details with your centre.
        Sources, as of {dayInWords(exam.checkedOn, livePathway.today)}: {sources}.
      </Text>
    </Screen>
  );
}

export function RealExamScreen({ route: { params } }: PropsOf<'RealExam'>) {
  return (
    <WithExam title="The real exam" {...params}>
      {(context) => <RealExam {...context} />}
    </WithExam>
  );
}
