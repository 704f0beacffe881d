import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { MappedModule } from '@stepwell/domain/pathways/courseMap';
import { useGo } from '../../navigation/useGo';
import { radius, space } from '../../theme/metrics';
import { Icon, type IconName } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Text, type Tone } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { assessmentLookOf } from './assessmentLooks';

interface StepLook {
  icon: IconName;
  tone: Tone;
  note?: string;
}

const LESSON_LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'good', note: 'Done' },
  held: { icon: 'checkmark-circle-outline', tone: 'blue', note: 'You have this skill' },
  toLearn: { icon: 'ellipse-outline', tone: 'quiet' },
  next: { icon: 'play-circle', tone: 'accent', note: 'Next' },
} satisfies Record<string, StepLook>;

function Step({
  title,
  icon,
  tone,
  note,
  ...control
}: StepLook & { title: string; disabled?: boolean; onPress: () => void }) {
  return (
    <Touchable
      {...control}
      label={note ? `${title}. ${note}` : title}
      style={{ padding: space.sm, borderRadius: radius.md }}
    >
      <Row>
        <Icon name={icon} tone={tone} />
        <Stack grow gap="none">
          <Text variant="small">{title}</Text>
          {note && (
            <Text variant="caption" tone={tone}>
              {note}
            </Text>
          )}
        </Stack>
      </Row>
    </Touchable>
  );
}

/** A module's lessons and assessments. Any lesson of an open module can be started, or taken again. */
export function ModuleSteps({ livePathway, module }: { livePathway: LivePathway; module: MappedModule }) {
  const go = useGo();
  const pathwayId = livePathway.pathway.id;
  const isDraft = livePathway.status === 'draft';
  return (
    <Stack gap="none" style={{ padding: space.sm, paddingTop: 0 }}>
      {module.lessons.map(({ id, title, state }) => (
        <Step
          key={id}
          title={title}
          {...LESSON_LOOKS[id === livePathway.segments[0]?.id ? 'next' : state]}
          disabled={isDraft || module.status === 'locked'}
          onPress={() => go.to('Session', { pathwayId, lessonId: id })}
        />
      ))}
      {module.assessments.map(({ id, title, ...kind }) => {
        const { name, icon, hue } = assessmentLookOf(kind);
        const { passedOn, selfMarked } = livePathway.progress.assessments[id] ?? {};
        const look: StepLook = passedOn
          ? { icon: 'ribbon', tone: 'good', note: `${name} ${selfMarked ? 'self-marked' : 'passed'}` }
          : { icon, tone: hue, note: name };
        return (
          <Step
            key={id}
            title={title}
            {...look}
            disabled={isDraft}
            onPress={() => go.to('Assessment', { pathwayId, assessmentId: id })}
          />
        );
      })}
    </Stack>
  );
}
