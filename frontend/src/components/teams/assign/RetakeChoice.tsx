import { Choice } from '../../kit/Choice';
import { Stack } from '../../kit/Layout';
import { Section } from '../../kit/Section';

const TITLE = 'People who have passed';

export function RetakeChoice({ retake, onChange }: { retake: boolean; onChange: (retake: boolean) => void }) {
  return (
    <Section title={TITLE} detail="Their completion records stay as they are.">
      <Stack role="radiogroup" aria-label={TITLE}>
        <Choice
          role="radio"
          icon="ribbon"
          hue="good"
          title="Their passes count"
          detail="Each lasts for the renewal period below, from the day that they passed."
          selected={!retake}
          onPress={() => onChange(false)}
        />
        <Choice
          role="radio"
          icon="refresh"
          hue="amber"
          title="They take it again"
          detail="They start a new pathway, and must pass by the due date below."
          selected={retake}
          onPress={() => onChange(true)}
        />
      </Stack>
    </Section>
  );
}
