import type { Career } from '@stepwell/domain/careers/published';
import { FIELDS } from '@stepwell/domain/careers/vocabulary';
import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import { factLine } from '@stepwell/domain/core/wording';
import type { SavedRoute } from '@stepwell/domain/routes/savedRoute';
import { payInWords } from '@stepwell/domain/routes/words';
import { useGoalCourse } from '../../../hooks/goals/useGoalCourse';
import { useWaysIn } from '../../../hooks/routes/useWaysIn';
import { GoalHero } from '../../goals/detail/GoalHero';
import { GoalSkills } from '../../goals/detail/GoalSkills';
import { OtherNames, QualificationsByLevel } from '../../goals/detail/JobView';
import { GoalSection } from '../../goals/GoalList';
import { spokenLine } from '../../goals/goalWords';
import { Stack } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { Text } from '../../kit/Text';
import { Screen, type ScreenProps } from '../../shell/Screen';
import { routeLength } from '../routeLooks';
import { AboutGuide, Needs, PayCard, TheWork } from './GuideFacts';
import { StartRoute } from './StartRoute';
import { WaysIn } from './WaysIn';

interface GuidePageProps extends Pick<ScreenProps, 'title' | 'back' | 'action'> {
  goal: JobDetail;
  career: Career;
  saved: SavedRoute;
}

/** Goal Detail for a job that has a career guide. */
export function GuidePage({ goal, career, saved, ...frame }: GuidePageProps) {
  const { guide, framework } = career;
  const ways = useWaysIn(career, saved);
  const outline = useGoalCourse(goal).data;
  const pay = payInWords(guide, framework);
  return (
    <Screen
      {...frame}
      instruction="Read about this job. Answer any questions, and choose a way in. Then press the button at the bottom."
      speech={spokenLine(
        goal.title,
        guide.about,
        `${pay.label}: ${pay.amount}`,
        guide.payNote,
        'These are the ways in',
        ...ways.routes.map((route) => `${route.name}: ${routeLength(route)}`),
        'These are its skills',
        ...goal.skills.map(({ name }) => name),
      )}
      footer={<StartRoute goal={goal} ways={ways} />}
    >
      <Stack gap="xl">
        <Stack>
          <GoalHero
            lead={factLine('Job', FIELDS[guide.field].name)}
            title={goal.title}
            name={guide.field}
            icon={guide.icon}
          >
            <Text>{guide.about}</Text>
          </GoalHero>
          {goal.title !== guide.title && (
            <Text variant="small" tone="quiet">
              Stepwell’s guide calls this job “{guide.title}”.
            </Text>
          )}
          <PayCard {...career} />
        </Stack>
        <WaysIn ways={ways} />
        <Needs {...career} />
        <TheWork {...career} />
        <Stack>
          {outline === null && (
            <Notice
              title="This job’s skills are self-study"
              message="Stepwell has no lessons for them yet. You get the topics, a plan and a place for your own cards and evidence."
            />
          )}
          <GoalSkills goal={goal} />
        </Stack>
        <QualificationsByLevel qualifications={goal.qualifications} />
        <GoalSection title="Jobs it leads to" goals={goal.relatedJobs ?? []} first={3} />
        <OtherNames goal={goal} />
        <AboutGuide {...career} />
      </Stack>
    </Screen>
  );
}
