import { ListCard } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { Section } from '../../kit/Section';

export function CareerSteps() {
  return (
    <Section title="How it works">
      <ListCard>
        <ListRow
          icon="briefcase"
          hue="blue"
          title="1. Name a past job"
          detail="Stepwell lists the skills that it uses."
        />
        <ListRow
          icon="checkbox"
          hue="purple"
          title="2. Tick what you can do"
          detail="Your ticks count towards every goal."
        />
        <ListRow
          icon="trending-up"
          hue="good"
          title="3. See jobs close to you"
          detail="Steps up, sideways moves and fresh starts."
        />
      </ListCard>
    </Section>
  );
}
