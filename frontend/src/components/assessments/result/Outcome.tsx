import { isWaiting, type Attempt } from '@stepwell/domain/assessments/attempt';
import { BASIS_NAMES, basisOf } from '@stepwell/domain/assessments/record';
import { nextNumberOf, type AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useProgress } from '../../../hooks/progress/useProgress';
import { NewBadges } from '../../achievements/NewBadges';
import { Announced } from '../../kit/Announced';
import { Appear } from '../../kit/Appear';
import { Card } from '../../kit/Card';
import { IconTile } from '../../kit/IconTile';
import { Row, Stack } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { ProgressRing } from '../../kit/ProgressRing';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { lookOf, REVIEW_REASONS } from '../attemptWords';
import { MarkingWait } from './MarkingWait';

export interface ResultProps {
  context: AssessmentContext;
  attempt: Attempt;
}

export const isLatest = ({ context, attempt }: ResultProps) => attempt.number >= nextNumberOf(context) - 1;

export function spokenOutcome({ context, attempt }: ResultProps): string {
  const score =
    attempt.score === null
      ? ''
      : ` You scored ${attempt.score}%. The pass mark is ${context.assessment.passMark}%.`;
  return `${lookOf(attempt).label}.${score}`;
}

function detailOf({ context, attempt }: ResultProps): string {
  const basis = basisOf(attempt);
  if (attempt.score === null) return attempt.decision ? BASIS_NAMES[basis] : `Attempt ${attempt.number}`;
  const marked = basis === 'self' ? 'For your reflection' : BASIS_NAMES[basis];
  return `Pass mark ${context.assessment.passMark}%\n${attempt.status === 'needsReview' ? 'Not final' : marked}`;
}

function reviewAdvice({ context, attempt }: ResultProps): string | null {
  const { status, reviewReason } = attempt;
  if (status !== 'needsReview' || !reviewReason) return null;
  if (!isLatest({ context, attempt }))
    return `${REVIEW_REASONS[reviewReason]} You have made another attempt since.`;
  if (context.livePathway.pathway.assignment) {
    return `${REVIEW_REASONS[reviewReason]} It is with your manager now. You can keep learning while you wait.`;
  }
  if (reviewReason === 'signOff')
    return 'This pathway is no longer assigned, so nobody will sign this off. Submit it again to record it yourself.';
  return `${REVIEW_REASONS[reviewReason]} It does not count as a fail. You can improve your answer and submit it again, or keep learning.`;
}

/** The top of every result: the score, the verdict and anything that the learner must know about it. */
export function Outcome(props: ResultProps) {
  const { attempt } = props;
  const { livePathway, assessment } = props.context;
  const { score, status, problem, decision } = attempt;
  const look = lookOf(attempt);
  const earned = Object.entries(useProgress().data?.summary.achievements ?? {});
  const badgeCodes = earned.flatMap(([code, at]) => (at === attempt.submittedAt ? code : []));
  const advice = reviewAdvice(props);
  const passStands =
    ['failed', 'needsReview'].includes(status) && livePathway.progress.assessments[assessment.id]?.passedOn;
  return (
    <>
      <Announced message={spokenOutcome(props)}>
        <Appear key={status}>
          <Card>
            <Row stacks gap="lg">
              {score === null ? (
                <IconTile icon={look.icon} hue={look.hue} size={72} />
              ) : (
                <ProgressRing label="Your score" share={score / 100} figure={`${score}%`} hue={look.hue} />
              )}
              <Stack gap="xs" style={{ flexShrink: 1 }}>
                <Tag {...look} />
                <Text variant="subheading" level={2}>
                  {assessment.title}
                </Text>
                <Text variant="small" tone="quiet">
                  {detailOf(props)}
                </Text>
              </Stack>
            </Row>
          </Card>
        </Appear>
      </Announced>
      {isWaiting(attempt) && <MarkingWait attempt={attempt} />}
      {problem && <Notice kind="warning" message={problem} />}
      {advice && <Notice icon="eye" message={advice} />}
      {!!decision?.comment && (
        <Notice icon="chatbubble" title="From your manager" message={decision.comment} />
      )}
      <NewBadges codes={badgeCodes} />
      {passStands && <Notice kind="good" message="You have passed this assessment, and that pass stands." />}
    </>
  );
}
