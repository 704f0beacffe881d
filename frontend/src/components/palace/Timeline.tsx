import { dateInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import type { Replay } from '../../hooks/palace/useReplay';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { TimeSlider } from './TimeSlider';
import { sizeInWords } from './wording';

function momentOf({ isPresent, day }: Replay): string {
  if (isPresent) return 'Today';
  return day ? dateInWords(day, 'short') : 'The start';
}

export function Timeline({ replay }: { replay: Replay }) {
  const { textScale } = useTheme();
  const { playing, isPresent, shown } = replay;
  return (
    <Row>
      <IconButton
        label={playing ? 'Pause the replay' : 'Replay how it grew'}
        icon={playing ? 'pause' : 'play'}
        hue="accent"
        onPress={replay.playOrPause}
      />
      <Stack grow gap="none">
        <Row wrap gap="none" justify="space-between" style={{ marginBottom: -space.sm, columnGap: space.sm }}>
          <Text variant="label">{momentOf(replay)}</Text>
          {textScale === 1 && (
            <Text variant="small" tone="quiet">
              {isPresent ? 'See how it grew' : countOf(shown.concepts.length, 'concept')}
            </Text>
          )}
        </Row>
        <TimeSlider
          label="Date shown"
          valueText={`${momentOf(replay)}: ${sizeInWords(shown)}`}
          value={replay.step}
          last={replay.lastStep}
          onChange={replay.goTo}
        />
      </Stack>
    </Row>
  );
}
