import { daysBetween } from '@stepwell/domain/core/dates';
import { countOf } from '@stepwell/domain/core/wording';
import type { Exam } from '@stepwell/domain/exams/exam';
import { EVIDENCE, type ExamReadiness } from '@stepwell/domain/exams/readiness';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { Card } from '../kit/Card';
import { Row } from '../kit/Layout';
import { ProgressBar } from '../kit/ProgressBar';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { describeReadiness, rangeOf } from './examWords';
import { Gauge } from './Gauge';
import { TopicBars } from './TopicBars';

const TOPICS_SHOWN = 3;

interface ReadinessCardsProps {
  livePathway: LivePathway;
  exam: Exam;
  readiness: ExamReadiness;
}

/** Would I pass, and where can I gain most? */
export function ReadinessCards({ livePathway: { pathway, today }, exam, readiness }: ReadinessCardsProps) {
  const { title, detail } = describeReadiness(exam, readiness);
  const days = pathway.examDate ? daysBetween(today, pathway.examDate) : -1;
  const prediction = readiness.level === 'unknown' ? null : readiness;
  const gains = (prediction?.topics ?? [])
    .filter(({ toGain }) => Math.round(toGain) > 0)
    .slice(0, TOPICS_SHOWN)
    .map((row) => ({ ...row, note: `about ${countOf(Math.round(row.toGain), 'mark')}` }));
  return (
    <>
      <Card>
        <Row wrap gap="sm" justify="space-between">
          <Text variant="strong" level={2} style={{ flexShrink: 1 }}>
            {title}
          </Text>
          {days >= 0 && (
            <Tag
              hue="accent"
              icon="calendar"
              label={days === 0 ? 'Exam today' : `Exam in ${countOf(days, 'day')}`}
            />
          )}
        </Row>
        {readiness.level === 'unknown' ? (
          <ProgressBar label="Answers so far" share={1 - readiness.answersNeeded / EVIDENCE.answers} />
        ) : (
          <Gauge
            low={readiness.low / readiness.outOf}
            high={readiness.high / readiness.outOf}
            passMark={exam.passMark}
            figure={rangeOf(readiness)}
            caption="if you sat it today"
          />
        )}
        <Text variant="small" tone="quiet" centred={!!prediction}>
          {detail}
        </Text>
      </Card>
      {gains.length > 0 && (
        <Section
          title="Where you can gain most"
          detail="A large topic can come first, even if you do well in it."
        >
          <TopicBars exam={exam} rows={gains} />
        </Section>
      )}
    </>
  );
}
