import { typicalPay } from '@stepwell/domain/careers/guide';
import { CONDITIONS } from '@stepwell/domain/careers/vocabulary';
import { factLine } from '@stepwell/domain/core/wording';
import { lengthInWords, roughPounds } from '@stepwell/domain/routes/words';
import type { Suggestion } from '@stepwell/domain/suggestions/jobList';
import type { Opinion } from '@stepwell/domain/suggestions/likes';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useLikes, useSaveLikes } from '../../hooks/suggestions/useLikes';
import { useGo } from '../../navigation/useGo';
import { radius, space, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { spokenLine } from '../goals/goalWords';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { RowBody } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PieceBar } from '../kit/ProgressBar';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { Thumbnail } from '../pictures/Picture';

type Fact = ComponentProps<typeof Tag>;

/** What someone would most want to be told beforehand, in that order. */
const CAUTIONS = ['emotional', 'heights', 'noisy', 'nights'] as const;

/** A card has no room for a caution, so it leaves out a figure that needs one. */
function payInBrief({ pay, payNote }: Suggestion['job']): string {
  if (payNote) return 'Pay varies';
  const isRange = typeof pay === 'object' && 'from' in pay;
  return isRange
    ? `${roughPounds(pay.from)} to ${roughPounds(pay.to)}`
    : `About ${roughPounds(typicalPay({ pay }))}`;
}

function payAndTime({ job, distance: { months } }: Suggestion): string {
  return factLine(
    payInBrief(job),
    (months > 0 ? `${lengthInWords(months)} away` : 'ready now').replaceAll(' ', '\u00A0'),
  );
}

function factsOf({ job, distance }: Suggestion): Fact[] {
  const caution = CAUTIONS.find((condition) => job.conditions.includes(condition));
  const facts: (Fact | false | undefined)[] = [
    job.inDemand && { label: 'In demand', hue: 'good', icon: 'trending-up' },
    distance.paidTraining
      ? { label: 'Paid training', hue: 'teal' }
      : distance.noGrades && { label: 'No grades needed', hue: 'accent' },
    distance.uncommon && { label: 'Few get in this way', hue: 'amber' },
    caution && { label: CONDITIONS[caution], hue: 'amber' },
  ];
  return facts.filter((fact) => !!fact);
}

export const spokenJob = (suggestion: Suggestion) =>
  spokenLine(suggestion.job.title, payAndTime(suggestion), suggestion.reason.replace(/\.$/, ''));

interface JobCardProps {
  suggestion: Suggestion;
  /** Comes before the job's own tags. */
  lead?: Fact;
  /** How many of the job's skills the learner has. */
  skillsHeld?: number;
  /** Called before an opinion is saved. */
  onJudge?: () => void;
}

export function JobCard({ suggestion, lead, skillsHeld = 0, onJudge }: JobCardProps) {
  const { id, title, field, icon, skills } = suggestion.job;
  const go = useGo();
  const { cramped } = useTheme();
  const opinion = useLikes().data?.jobs[id];
  const { judge } = useSaveLikes();
  const saved = opinion === 'saved';
  const facts = [...(lead ? [lead] : []), ...factsOf(suggestion)];
  const edge = cramped ? space.md : space.lg;

  function say(next: Opinion) {
    onJudge?.();
    void judge(id, next);
  }

  if (opinion === 'notForMe')
    return (
      <Notice
        icon="eye-off"
        message={`Not for you: ${title}.`}
        action={{ label: 'Undo', onPress: () => say(null) }}
      />
    );

  const heart = (
    <Touchable
      role="checkbox"
      aria-checked={saved}
      label={`Save: ${title}`}
      onPress={() => say(saved ? null : 'saved')}
      style={[
        { alignItems: 'center', borderRadius: radius.round },
        !cramped && { position: 'absolute', top: space.xs, right: space.xs },
      ]}
    >
      <Icon name={saved ? 'heart' : 'heart-outline'} size={24} tone={saved ? 'pink' : 'quiet'} />
    </Touchable>
  );
  const refuse = (
    <Touchable
      label={`Not for me: ${title}`}
      onPress={() => say('notForMe')}
      style={{ paddingHorizontal: edge, borderRadius: radius.lg, flexShrink: 1 }}
    >
      <Text variant="label" tone="quiet">
        Not for me
      </Text>
    </Touchable>
  );
  return (
    <Card style={{ padding: 0, gap: 0 }}>
      <Touchable
        label={spokenJob(suggestion)}
        onPress={() => go.to('GoalDetail', { goalType: 'job', goalRef: id })}
        style={{ padding: edge, paddingBottom: 0, borderRadius: radius.lg }}
      >
        <Stack>
          <RowBody
            leading={<Thumbnail name={field} icon={icon} />}
            title={title}
            detail={payAndTime(suggestion)}
            trailing={!cramped && <View style={{ width: TARGET / 3 }} />}
          />
          <Text variant="small">{suggestion.reason}</Text>
        </Stack>
      </Touchable>
      {skillsHeld > 0 && (
        <Stack gap="xs" style={{ paddingHorizontal: edge, paddingTop: space.md }}>
          <Text variant="caption" tone="purple">{`You bring ${skillsHeld} of ${skills.length} skills`}</Text>
          <PieceBar
            label="Skills that you bring"
            hue="purple"
            share={skillsHeld / skills.length}
            done={skillsHeld}
            of={skills.length}
          />
        </Stack>
      )}
      <Row stacks gap="none" align="flex-end">
        <Row wrap grow={!cramped} gap="xs" style={{ paddingLeft: edge, paddingVertical: space.md }}>
          {facts.map((fact) => (
            <Tag key={fact.label} {...fact} />
          ))}
        </Row>
        {cramped ? (
          <Row gap="none" justify="space-between">
            {refuse}
            {heart}
          </Row>
        ) : (
          refuse
        )}
      </Row>
      {!cramped && heart}
    </Card>
  );
}
