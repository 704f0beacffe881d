import type { WrittenMark } from '@stepwell/domain/assessments/attempt';
import type { CriterionMark } from '@stepwell/domain/assessments/criterionMark';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { Consequence, spokenConsequence } from '../Consequence';
import { Quote } from '../Quote';

const MISSING = 'An essential point is missing';

/** The unsafe ones come first. */
function mistakesIn({ criteria }: WrittenMark) {
  return criteria
    .flatMap(({ mistakes }) => mistakes)
    .sort((a, b) => Number(b.unsafe) - Number(a.unsafe))
    .map(({ unsafe, ...mistake }) => ({
      ...mistake,
      kind: unsafe ? ('unsafe' as const) : ('wrong' as const),
    }));
}
const missedIn = ({ criteria }: WrittenMark) => criteria.flatMap(({ missedEssentials }) => missedEssentials);

export const spokenCorrections = (mark: WrittenMark) => [
  ...mistakesIn(mark).map(spokenConsequence),
  ...missedIn(mark).map((point) => `${MISSING}: ${point}`),
];

/** Each wrong or unsafe choice with what would follow, and each essential point that was missed. */
export function Corrections({ mark }: { mark: WrittenMark }) {
  const missed = missedIn(mark);
  return (
    <>
      {mistakesIn(mark).map((mistake, place) => (
        <Card key={place}>
          <Consequence {...mistake} />
        </Card>
      ))}
      {missed.length > 0 && (
        <Card>
          <Tag
            icon="alert-circle"
            hue="amber"
            label={missed.length > 1 ? 'Essential points are missing' : MISSING}
          />
          {missed.map((point) => (
            <Text key={point}>{point}</Text>
          ))}
        </Card>
      )}
    </>
  );
}

export function spokenCriteria({ criteria }: WrittenMark): string[] {
  return criteria.flatMap(({ title, marks, outOf, quotes, comments, nextStep }) => [
    `${title}: ${marks} out of ${outOf}.`,
    ...quotes.map((quote) => `You wrote: “${quote}”`),
    ...comments.map(({ quote, comment }) => `You wrote: “${quote}”\n${comment}`),
    ...(marks < outOf ? [`Next time: ${nextStep}`] : []),
  ]);
}

function CriterionCard({ title, marks, outOf, quotes, comments, nextStep }: CriterionMark) {
  const { cramped } = useTheme();
  const full = marks === outOf;
  return (
    <Card>
      <Row align="flex-start">
        {!cramped && (
          <Icon
            name={full ? 'checkmark-circle' : 'arrow-up-circle'}
            size={24}
            tone={full ? 'good' : 'amber'}
          />
        )}
        <Stack grow gap="sm">
          <Row justify="space-between" align="flex-start">
            <Text variant="strong" level={3}>
              {title}
            </Text>
            <Text tone="quiet" style={{ flexShrink: 0 }}>{`${marks}/${outOf}`}</Text>
          </Row>
          {quotes
            .filter((quote) => !comments.some((other) => other.quote === quote))
            .map((quote) => (
              <Quote key={quote} text={quote} hue="good" />
            ))}
          {comments.map(({ quote, comment }, place) => (
            <Stack key={place} gap="xs">
              <Quote text={quote} hue="blue" />
              <Text variant="small" tone="blue">
                {comment}
              </Text>
            </Stack>
          ))}
          {!full && <Text variant="small">{`Next time: ${nextStep}`}</Text>}
        </Stack>
      </Row>
    </Card>
  );
}

/** Each criterion, with the words that earned its marks and the next step for any that were missed. */
export function Criteria({ mark }: { mark: WrittenMark }) {
  const byMarker = mark.kind === 'rubric' ? mark : null;
  return (
    <Stack>
      {byMarker?.ignoredInstructions && (
        <Notice
          kind="warning"
          message="Part of this answer told the marker what to do. That part was left out, and earned nothing."
        />
      )}
      {mark.criteria.map((criterion) => (
        <CriterionCard key={criterion.id} {...criterion} />
      ))}
      {byMarker?.marker.notice && <Notice message={byMarker.marker.notice} />}
    </Stack>
  );
}
