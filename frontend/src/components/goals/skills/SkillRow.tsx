import { STANDING_NAMES } from '@stepwell/domain/assessments/coverage';
import { isTickable, type Holding } from '@stepwell/domain/goals/holdings';
import { StyleSheet, View } from 'react-native';
import type { TickSkills } from '../../../hooks/goals/useTickSkills';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Icon, type IconName } from '../../kit/Icon';
import { IconButton } from '../../kit/IconButton';
import { Row, Stack } from '../../kit/Layout';
import { Text, type Tone } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { spokenLine } from '../goalWords';

export const STANDING_LOOKS = {
  signedOff: { words: STANDING_NAMES.signedOff, icon: 'shield-checkmark', tone: 'accent' },
  shown: { words: STANDING_NAMES.shown, icon: 'ribbon', tone: 'good' },
  selfMarked: { words: STANDING_NAMES.selfMarked, icon: 'person', tone: 'pink' },
  said: { words: 'You said', icon: 'checkbox', tone: 'blue' },
  toLearn: { words: 'To learn', icon: 'square-outline', tone: 'quiet' },
} as const satisfies Record<Holding, { words: string; icon: IconName; tone: Tone }>;

interface SkillRowProps {
  skill: { id: string; name: string };
  holding: Holding;
  onTick: TickSkills;
  onOpen?: () => void;
}

/** A skill that has a result has no tick box. */
export function SkillRow({ skill: { id, name }, holding, onTick, onOpen }: SkillRowProps) {
  const { cramped } = useTheme();
  const { words, icon, tone } = STANDING_LOOKS[holding];
  const mark = <Icon name={icon} size={24} tone={tone} />;
  // Large text needs the whole width, so the mark and the button move under the name.
  const body = (
    <Row align="flex-start">
      {!cramped && mark}
      <Stack grow gap="none">
        <Text>{name}</Text>
        <Row gap="sm">
          {cramped && mark}
          <Text variant="caption" tone={tone}>
            {words}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
  return (
    <Row gap="none">
      {!isTickable(holding) ? (
        <View accessible style={styles.body}>
          {body}
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={holding === 'said'}
          label={spokenLine(name, words)}
          onPress={() => onTick([id], holding !== 'said')}
          style={styles.body}
        >
          {body}
        </Touchable>
      )}
      {onOpen && (
        <View style={cramped && styles.corner}>
          <IconButton
            label={`About this skill: ${name}`}
            icon="information-circle-outline"
            tone="quiet"
            onPress={onOpen}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
