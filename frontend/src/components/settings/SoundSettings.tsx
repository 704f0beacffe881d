import { fasterThan, slowerThan } from '@stepwell/domain/voice/speechRates';
import { useSettings } from '../../hooks/app/useSettings';
import { useReadAloud } from '../../hooks/voice/useReadAloud';
import { ListCard } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Layout';
import { RowBody, rowStyles } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { useToast } from '../kit/Toast';
import { NO_VOICE } from '../voice/ReadAloud';
import { AdjustmentRow } from './AdjustmentRow';

/** Each change is heard straight away. */
export function SoundSettings() {
  const [{ speechRate }, change] = useSettings();
  const { read, stop } = useReadAloud();
  const toast = useToast();

  async function sample(text: string, rate = speechRate) {
    if ((await read(text, rate)) === 'noVoice') toast.show(NO_VOICE);
  }
  const stepTo = (rate: number) => ({
    disabled: rate === speechRate,
    onPress() {
      change({ speechRate: rate });
      void sample('This is how fast I will read.', rate);
    },
  });

  return (
    <Section title="Sound">
      <ListCard>
        <AdjustmentRow
          name="audioFirst"
          icon="headset"
          hue="pink"
          title="Audio autoplay"
          detail="Lessons are read to you."
          onChange={(on) => (on ? void sample('I will read each lesson to you.') : stop())}
        />
        <Row stacks gap="sm" style={rowStyles.row}>
          <Stack role="status" style={{ flexGrow: 1, flexShrink: 1 }}>
            <RowBody
              icon="speedometer"
              hue="purple"
              title="Speech speed"
              detail={speechRate === 1 ? 'Normal' : `${speechRate * 100}% of normal`}
            />
          </Stack>
          <Row gap="sm">
            <IconButton
              label="Speak more slowly"
              repeats
              icon="remove"
              hue="neutral"
              {...stepTo(slowerThan(speechRate))}
            />
            <IconButton
              label="Speak faster"
              repeats
              icon="add"
              hue="neutral"
              {...stepTo(fasterThan(speechRate))}
            />
          </Row>
        </Row>
      </ListCard>
    </Section>
  );
}
