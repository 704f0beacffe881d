import { barOn, type Attempt } from '@stepwell/domain/assessments/attempt';
import { isReplay } from '@stepwell/domain/assessments/attemptEvent';
import { BASIS_NAMES, basisOf, isUnsignedPass } from '@stepwell/domain/assessments/basis';
import { LOWEST_SCORE_GIVEN } from '@stepwell/domain/assessments/sealedPaper';
import { wayForward, type WayForward } from '@stepwell/domain/assessments/wayForward';
import { hasCheckedPass } from '@stepwell/domain/progress/proof';
import { isAssigned, nextNumberOf, type AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useProgress } from '../../../hooks/progress/useProgress';
import { NewBadges } from '../../achievements/NewBadges';
import { Announced } from '../../kit/Announced';
import { Appear } from '../../kit/Appear';
import { IconTile } from '../../kit/IconTile';
import { Row, Stack } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { ProgressRing } from '../../kit/ProgressRing';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { PictureCard } from '../../pictures/PictureCard';
import { lookOf, REVIEW_REASONS } from '../attemptWords';
import { NobodyToSignOff } from '../../teams/notices/NobodyToSignOff';
import { MarkingWait } from './MarkingWait';

export interface ResultProps {
  context: AssessmentContext;
  attempt: Attempt;
}

export const isLatest = ({ context, attempt }: ResultProps) => attempt.number >= nextNumberOf(context) - 1;

const BARS = {
  unsafe: 'You cannot pass with an unsafe choice, whatever your score.',
  essential: 'You cannot pass without every essential point, whatever your score.',
};

const NO_SCORE = `This try was under ${LOWEST_SCORE_GIVEN}%. The exact score is not kept, because it could give answers away. Your manager cannot see it either. You can try again, and only your best score counts.`;
const MARK_KEPT =
  'Your query was read, and the work was not signed off. Your pass and your mark stay as they were.';

const commentTitle = ({ reviewerName }: { reviewerName: string }) => `From ${reviewerName || 'your manager'}`;

function detailOf({ context, attempt }: ResultProps): string {
  const basis = basisOf(attempt);
  if (attempt.score === null) return attempt.decision ? BASIS_NAMES[basis] : `Attempt ${attempt.number}`;
  const names = { ...BASIS_NAMES, self: 'For your reflection', selfMarked: 'Marked by you' };
  return `Pass mark ${context.assessment.passMark}%\n${attempt.status === 'needsReview' ? 'Not final' : names[basis]}`;
}

const WAYS_ON: Partial<Record<WayForward, string>> = {
  manager: 'It is waiting for a manager or an assessor. You can keep learning while you wait.',
  askAgain: 'It does not count as a fail. You can ask for it to be marked again.',
  selfMark: 'You can mark it yourself against the key points. The result will read “Self-marked”.',
  playAgain: 'Play it again to get your result.',
  resubmit: 'The task has changed since, so it cannot be marked again. Read the new task, then submit again.',
};

function adviceOn(props: ResultProps): string | null {
  const { context, attempt } = props;
  const { status, reviewReason } = attempt;
  const bar = barOn(attempt);
  if (status === 'failed' && attempt.type === 'quiz' && attempt.score === null) return NO_SCORE;
  if (isUnsignedPass(attempt)) return MARK_KEPT;
  if (status === 'failed') return bar && BARS[bar];
  if (status === 'passed' && isReplay(attempt))
    return 'You had seen this scenario before, so this pass shows no new skill.';
  const next = WAYS_ON[wayForward(attempt, isAssigned(context))];
  if (!reviewReason || !next) return null;
  const unassigned = reviewReason === 'signOff' && !isAssigned(context);
  const why = unassigned
    ? 'This pathway is no longer assigned, so nobody will sign this off.'
    : REVIEW_REASONS[reviewReason];
  return `${why} ${isLatest(props) ? next : 'You have made another attempt since.'}`;
}

export function spokenOutcome(props: ResultProps): string {
  const { score, problem, decision } = props.attempt;
  return [
    `${lookOf(props.attempt).label}.`,
    score !== null && `You scored ${score}%. The pass mark is ${props.context.assessment.passMark}%.`,
    problem,
    adviceOn(props),
    decision?.comment && `${commentTitle(decision)}: ${decision.comment}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The top of every result: the score, the verdict and anything that the learner must know about it. */
export function Outcome(props: ResultProps) {
  const { attempt } = props;
  const { livePathway, assessment } = props.context;
  const { score, status, problem, decision } = attempt;
  const look = lookOf(attempt);
  const earned = Object.entries(useProgress().data?.summary.achievements ?? {});
  const badgeCodes = earned.flatMap(([code, at]) => (at === attempt.submittedAt ? code : []));
  const advice = adviceOn(props);
  const assigned = isAssigned(props.context);
  const way = wayForward(attempt, assigned);
  const passStands =
    ['failed', 'needsReview'].includes(status) &&
    hasCheckedPass(livePathway.progress.assessments[assessment.id]);
  return (
    <>
      <Announced message={spokenOutcome(props)}>
        <Appear key={status}>
          <PictureCard name={status === 'passed' ? 'summit' : 'signpost'}>
            <Row stacks gap="lg">
              {score === null ? (
                <IconTile icon={look.icon} hue={look.hue} size={72} />
              ) : (
                <ProgressRing
                  label="Your score"
                  share={score / 100}
                  figure={`${score}%`}
                  mark={assessment.passMark / 100}
                  hue={look.hue}
                />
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
          </PictureCard>
        </Appear>
      </Announced>
      {(way === 'marking' || way === 'markingAgain') && <MarkingWait attempt={attempt} assigned={assigned} />}
      {problem && <Notice kind="warning" message={problem} />}
      {advice && (
        <Notice kind={status === 'failed' && barOn(attempt) ? 'warning' : 'info'} message={advice} />
      )}
      {way === 'manager' && <NobodyToSignOff teamId={livePathway.pathway.assignment?.teamId} />}
      {!!decision?.comment && (
        <Notice icon="chatbubble" title={commentTitle(decision)} message={decision.comment} />
      )}
      <NewBadges codes={badgeCodes} />
      {passStands && <Notice kind="good" message="You have passed this assessment, and that pass stands." />}
    </>
  );
}
