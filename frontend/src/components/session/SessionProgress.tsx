import { sumBy } from '@stepwell/domain/core/numbers';
import { countOf } from '@stepwell/domain/core/wording';
import { positionOf, starsOf } from '@stepwell/domain/session/position';
import { stageOf } from '@stepwell/domain/session/state';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { useState } from 'react';
import { View } from 'react-native';
import { useSaveProfile } from '../../hooks/profile/useProfile';
import type { LiveSession } from '../../hooks/session/useSession';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { progressRole } from '../kit/ProgressBar';
import { SwitchMark } from '../kit/SwitchRow';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { TutorPortrait } from '../tutors/TutorPortrait';
import { TutorSheet } from '../tutors/TutorSheet';

/** One piece of bar for each stage, so the learner sees both the next stop and the end. */
function StageBar({ session }: Pick<LiveSession, 'session'>) {
  const { colours } = useTheme();
  const { share } = positionOf(session);
  const pieces = session.stages.flatMap(({ kind }, place) => {
    const filled = place === session.place ? share : Number(place < session.place);
    return kind === 'agenda' ? [] : { filled, flex: kind === 'lesson' ? 2 : 1 };
  });
  const whole = sumBy(pieces, ({ filled }) => filled) / pieces.length;
  const shape = { height: 8, borderRadius: radius.round };
  return (
    <Row grow gap="xs" {...progressRole({ label: 'Session progress', share: whole })}>
      {pieces.map(({ filled, flex }, place) => (
        <View key={place} style={[shape, { flex, overflow: 'hidden', backgroundColor: colours.raised }]}>
          <View style={[shape, { width: `${100 * filled}%`, backgroundColor: colours.hues.accent.ink }]} />
        </View>
      ))}
    </Row>
  );
}

export function SessionProgress({ session, context: { plan }, dispatch }: LiveSession) {
  const [choosing, setChoosing] = useState(false);
  const saveProfile = useSaveProfile();
  const { stepNumber, steps, stageNumber, stagesAlike } = positionOf(session);
  const { name } = TUTORS[session.characterId];
  const unit = stageOf(session)?.kind === 'lesson' ? 'Lesson' : 'Concept';

  return (
    <Stack gap="xs">
      <Row gap="sm">
        <StageBar session={session} />
        {plan.smallRewards && <Tag icon="star" hue="amber" label={countOf(starsOf(session), 'star')} />}
      </Row>
      <Row stacks gap="xs" justify="space-between">
        <Row gap="xs" style={{ flexShrink: 1 }}>
          <Touchable
            label={`Change tutor: ${name}`}
            onPress={() => setChoosing(true)}
            style={{ borderRadius: radius.md }}
          >
            <TutorPortrait id={session.characterId} size={40} />
          </Touchable>
          <Stack gap="none" style={{ flexShrink: 1 }}>
            <Text variant="label">{stepNumber > 0 ? `Step ${stepNumber} of ${steps}` : `With ${name}`}</Text>
            {stagesAlike > 1 && (
              <Text variant="caption" tone="quiet">
                {unit} {stageNumber} of {stagesAlike}
              </Text>
            )}
          </Stack>
        </Row>
        <Touchable
          role="switch"
          label="Step by step"
          aria-checked={plan.stepByStep}
          onPress={() => void saveProfile({ adjustments: { stepByStep: !plan.stepByStep } })}
          style={{ paddingLeft: space.xs, borderRadius: radius.md }}
        >
          <Row gap="sm" justify="space-between">
            <Text variant="small" tone="quiet">
              Step by step
            </Text>
            <SwitchMark on={plan.stepByStep} />
          </Row>
        </Touchable>
      </Row>
      {choosing && (
        <TutorSheet
          current={session.characterId}
          onClose={() => setChoosing(false)}
          onChoose={(characterId) => dispatch({ type: 'switchTutor', characterId })}
        />
      )}
    </Stack>
  );
}
