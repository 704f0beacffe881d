import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import { listOf } from '@stepwell/domain/core/wording';
import { Icon, type IconName } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { rowStyles } from '../../kit/ListRow';
import { Section } from '../../kit/Section';
import { Text } from '../../kit/Text';
import { GoalList } from '../GoalList';
import { describeLevel } from '../goalWords';
import { ShortList } from '../ShortList';
import { GoalFigures } from './GoalFigures';
import { GoalHeading } from './GoalHeading';
import { GoalSkills } from './GoalSkills';
import { PayAndDemand } from './PayAndDemand';

function Points({ title, icon, points }: { title: string; icon: IconName; points: string[] }) {
  if (points.length === 0) return null;
  return (
    <Section title={title}>
      <ShortList about={title} first={3}>
        {points.map((point, place) => (
          <Row key={place} align="flex-start" style={rowStyles.row}>
            <Icon name={icon} size={20} tone="accent" />
            <Text style={{ flex: 1 }}>{point}</Text>
          </Row>
        ))}
      </ShortList>
    </Section>
  );
}

function QualificationsByLevel({ qualifications }: Pick<JobDetail, 'qualifications'>) {
  if (qualifications.length === 0) return null;
  return (
    <Section title="Qualifications that lead to it">
      {[...new Set(qualifications.map(({ level }) => level))].map((level) => {
        const title = level ? describeLevel(level) : 'No level';
        return (
          <Stack key={title} gap="sm">
            <Text variant="label" tone="quiet" level={3}>
              {title}
            </Text>
            <GoalList title={title} goals={qualifications.filter((goal) => goal.level === level)} first={2} />
          </Stack>
        );
      })}
    </Section>
  );
}

export function JobView({ goal }: { goal: JobDetail }) {
  const otherTitles = [goal.occupationTitle, ...goal.otherTitles].filter((title) => title !== goal.title);
  return (
    <>
      <Stack gap="lg">
        <GoalHeading goal={goal} />
        <GoalFigures goal={goal} />
        <GoalSkills goal={goal} />
      </Stack>
      <PayAndDemand pay={goal.pay} demand={goal.demand} />
      <Points title="What the work is" icon="checkmark" points={goal.tasks} />
      <Points title="How people get in" icon="enter-outline" points={goal.entryRoutes} />
      <QualificationsByLevel qualifications={goal.qualifications} />
      {otherTitles.length > 0 && (
        <Section title="Other names for this work">
          <Text tone="quiet">{listOf(otherTitles)}.</Text>
        </Section>
      )}
    </>
  );
}
