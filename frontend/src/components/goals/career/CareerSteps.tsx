import { RowBody } from '../../kit/ListRow';
import { Section } from '../../kit/Section';
import { PictureCard } from '../../pictures/PictureCard';

export function CareerSteps() {
  return (
    <Section title="How it works">
      <PictureCard name="bridge">
        <RowBody
          icon="briefcase"
          hue="blue"
          title="1. Name a past job"
          detail="Stepwell lists the skills that it uses."
        />
        <RowBody
          icon="checkbox"
          hue="purple"
          title="2. Tick what you can do"
          detail="Your ticks count towards every goal."
        />
        <RowBody
          icon="trending-up"
          hue="good"
          title="3. See jobs close to you"
          detail="Steps up, sideways moves and fresh starts."
        />
      </PictureCard>
    </Section>
  );
}
