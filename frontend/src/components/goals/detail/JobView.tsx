import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { factLine, listOf } from '@stepwell/domain/core/wording';
import { Icon, type IconName } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { rowStyles } from '../../kit/ListRow';
import { Section } from '../../kit/Section';
import { Text } from '../../kit/Text';
import { GoalList, GoalSection } from '../GoalList';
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

export function QualificationsByLevel({ qualifications }: Pick<JobDetail, 'qualifications'>) {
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

export function OtherNames({ goal }: { goal: JobDetail }) {
  const names = [goal.occupationTitle, ...goal.otherTitles].filter((title) => title !== goal.title);
  if (names.length === 0) return null;
  return (
    <Section title="Other names for this work">
      <Text tone="quiet">{listOf(names)}.</Text>
    </Section>
  );
}

/** A job with no career guide, in its publishers' words. */
export function JobView({ goal }: { goal: JobDetail }) {
  return (
    <>
      <GoalHeading goal={goal} />
      <PayAndDemand pay={goal.pay} demand={goal.demand} />
      <GoalSection
        title="Similar jobs with a route"
        detail="Stepwell has no route to this job. These are the nearest that have one."
        goals={goal.relatedJobs ?? []}
      />
      <Stack gap="lg">
        <GoalFigures goal={goal} />
        <GoalSkills goal={goal} />
      </Stack>
      <Points title="What the work is" icon="checkmark" points={goal.tasks} />
      <Points title="How people get in" icon="enter-outline" points={goal.entryRoutes} />
      <QualificationsByLevel qualifications={goal.qualifications} />
      <OtherNames goal={goal} />
      <Section
        title="Where this comes from"
        detail="This is published text, and the ways in may have changed. Check with an employer or your careers service."
      >
        {goal.credits?.map(({ name, publisher, dated }) => (
          <Text key={name} variant="small">
            {factLine(name, publisher, dated && dateInWords(dated, 'month'))}
          </Text>
        ))}
      </Section>
    </>
  );
}
