import { DEFAULT_TUTOR } from '@stepwell/domain/tutors/tutorId';
import { useSettings } from '../../hooks/app/useSettings';
import { useTheme } from '../../theme/useTheme';
import { Appear } from '../kit/Appear';
import { Card, ListCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { SwitchRow } from '../kit/SwitchRow';
import { Text } from '../kit/Text';
import { TutorPortrait } from '../tutors/TutorPortrait';
import { TextSizeField } from '../welcome/TextSizeField';
import { AdjustmentRow } from './AdjustmentRow';
import { ThemeChoice } from './ThemeChoice';

/** A scrap of a lesson. It arrives again whenever motion is switched, to show the difference. */
function Preview() {
  const { cramped, reducedMotion, explicitInstructions } = useTheme();
  return (
    <Card>
      <Appear key={String(reducedMotion)} rise={24} role="group" aria-label="Preview">
        <Stack>
          <Row align="flex-start">
            {!cramped && <TutorPortrait id={DEFAULT_TUTOR} size={44} />}
            <Stack grow gap="none">
              <Text variant="caption" tone="accent">
                Preview
              </Text>
              <Text variant="lesson">Your lessons will look like this. We take one step at a time.</Text>
            </Stack>
          </Row>
          {explicitInstructions && <Notice icon="list" message="Read the text. Then press Continue." />}
        </Stack>
      </Appear>
    </Card>
  );
}

export function ReadingSettings() {
  const { reducedMotion } = useTheme();
  const [, change] = useSettings();
  return (
    <Section title="Look and reading">
      <ThemeChoice />
      <TextSizeField />
      <Preview />
      <ListCard>
        <AdjustmentRow
          name="readableText"
          icon="text"
          hue="amber"
          title="Dyslexia-friendly font"
          detail="Clear letters with more space."
        />
        <AdjustmentRow
          name="explicitInstructions"
          icon="checkbox"
          hue="good"
          title="Exact instructions"
          detail="Every screen says what to do."
        />
        <SwitchRow
          icon="pause-circle"
          hue="teal"
          title="Reduce motion"
          detail="Nothing slides or fades."
          value={reducedMotion}
          onChange={(on) => change({ reducedMotion: on })}
        />
      </ListCard>
    </Section>
  );
}
