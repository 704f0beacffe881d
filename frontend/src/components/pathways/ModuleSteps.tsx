import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { MappedModule } from '@stepwell/domain/pathways/courseMap';
import { useGo } from '../../navigation/useGo';
import { type HueName } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { type IconName } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { TrailMarker, TrailStop } from '../kit/Trail';
import { TutorPortrait } from '../tutors/TutorPortrait';
import { assessmentLookOf } from './assessmentLooks';
import { hueOfModule } from './moduleLooks';

const ROOM = 56;
/** How far each marker stands from the edge, so that the trail winds. */
const SWAY = [0, 20, 34, 20];

interface Step {
  id: string;
  title: string;
  icon: IconName;
  hue: HueName;
  note?: string;
  isDone?: boolean;
  isNext?: boolean;
  disabled: boolean;
  onPress: () => void;
}

const lessonLooks = (hue: HueName) =>
  ({
    done: { icon: 'checkmark', hue, note: 'Done', isDone: true },
    held: { icon: 'checkmark-done', hue: 'blue', note: 'You have this skill', isDone: true },
    toLearn: { icon: 'book-outline', hue },
    next: { icon: 'play', hue: 'accent', note: 'Next', isNext: true },
  }) satisfies Record<string, Partial<Step>>;

interface StopProps {
  step: Step;
  place: number;
  isLast: boolean;
  tutorId: LivePathway['pathway']['characterId'];
}

function Stop({ step, place, isLast, tutorId }: StopProps) {
  const { title, icon, hue, note, isDone, isNext, disabled, onPress } = step;
  const { colours, cramped } = useTheme();
  const { ink, tint } = disabled && !isDone ? { ink: colours.edge, tint: colours.raised } : colours.hues[hue];
  const swayAt = (at: number) => (cramped ? 0 : (SWAY[at % SWAY.length] ?? 0));
  const stretch = {
    from: swayAt(place) + ROOM / 2,
    to: swayAt(place + 1) + ROOM / 2,
    top: ROOM / 2,
    walked: isDone ? ink : undefined,
  };
  return (
    <TrailStop stretch={isLast ? null : stretch} style={{ paddingBottom: space.sm }}>
      <Touchable
        {...{ disabled, onPress }}
        label={note ? `${title}. ${note}` : title}
        style={{ paddingLeft: swayAt(place), borderRadius: radius.md }}
      >
        <Row gap="sm" align="flex-start">
          <TrailMarker
            icon={icon}
            colour={ink}
            filled={isDone || isNext}
            halo={isNext ? tint : undefined}
            room={ROOM}
          />
          <Stack grow gap="none" style={{ minHeight: ROOM, justifyContent: 'center' }}>
            <Text variant={isNext && !cramped ? 'strong' : 'small'}>{title}</Text>
            {note && (
              <Text variant="caption" tone={hue}>
                {note}
              </Text>
            )}
          </Stack>
          {isNext && !cramped && <TutorPortrait id={tutorId} size={40} />}
        </Row>
      </Touchable>
    </TrailStop>
  );
}

/** A module's lessons and assessments, along a trail. Any lesson of an open module can be started, or taken again. */
export function ModuleSteps({ livePathway, module }: { livePathway: LivePathway; module: MappedModule }) {
  const go = useGo();
  const { id: pathwayId, characterId } = livePathway.pathway;
  const isDraft = livePathway.status === 'draft';
  const looks = lessonLooks(hueOfModule(livePathway, module.id));
  const lessons = module.lessons.map(({ id, title, state }): Step => ({
    id,
    title,
    ...looks[id === livePathway.segments[0]?.id ? 'next' : state],
    disabled: isDraft || module.status === 'locked',
    onPress: () => go.to('Session', { pathwayId, lessonId: id }),
  }));
  const assessments = module.assessments.map(({ id, title, ...kind }): Step => {
    const { name, icon, hue } = assessmentLookOf(kind);
    const { passedOn, selfMarked } = livePathway.progress.assessments[id] ?? {};
    return {
      id,
      title,
      ...(passedOn
        ? {
            icon: 'ribbon',
            hue: 'good',
            note: `${name} ${selfMarked ? 'self-marked' : 'passed'}`,
            isDone: true,
          }
        : { icon, hue, note: name }),
      disabled: isDraft,
      onPress: () => go.to('Assessment', { pathwayId, assessmentId: id }),
    };
  });
  return (
    <Stack gap="none" style={{ paddingTop: space.md, paddingLeft: space.sm, paddingRight: space.md }}>
      {[...lessons, ...assessments].map((step, place, { length }) => (
        <Stop key={step.id} step={step} place={place} isLast={place === length - 1} tutorId={characterId} />
      ))}
    </Stack>
  );
}
