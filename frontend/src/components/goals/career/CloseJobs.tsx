import type { CloseJob } from '@stepwell/domain/catalogue/closeJobs';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { countOf } from '@stepwell/domain/core/wording';
import type { Holdings } from '@stepwell/domain/goals/holdings';
import { distinctGoals } from '@stepwell/domain/goals/suggestions';
import { useState } from 'react';
import { useCloseJobs } from '../../../hooks/goals/useCatalogue';
import { useGo } from '../../../navigation/useGo';
import { useIsShowing } from '../../kit/useIsShowing';
import { Card } from '../../kit/Card';
import { Row } from '../../kit/Layout';
import { Chevron, RowBody } from '../../kit/ListRow';
import { Waiting } from '../../kit/Loadable';
import { Notice } from '../../kit/Notice';
import { ProgressBar } from '../../kit/ProgressBar';
import { Section } from '../../kit/Section';
import { Tag } from '../../kit/Tag';
import { claimInWords, CourseTag } from '../CourseTag';
import { spokenLine } from '../goalWords';
import { sectorLook } from '../sectorLooks';

function CloseJobCard({
  job: { goalType, goalRef, title, sector, held, needed, ...claim },
}: {
  job: CloseJob;
}) {
  const go = useGo();
  const detail = `You have ${held} of ${countOf(needed, 'skill')}`;
  const gap = held === needed ? 'No gap' : `${needed - held} to learn`;
  return (
    <Card
      label={spokenLine(title, detail, gap, claimInWords(claim))}
      onPress={() => go.to('GoalDetail', { goalType, goalRef })}
    >
      <RowBody {...sectorLook(sector)} title={title} detail={detail} trailing={<Chevron />} />
      <ProgressBar label={detail} share={held / needed} hue="good" />
      <Row wrap gap="sm">
        <Tag label={gap} />
        <CourseTag goal={claim} />
      </Row>
    </Card>
  );
}

export function CloseJobs({ holdings, pastJobs }: { holdings: Holdings; pastJobs: GoalKey[] }) {
  // Ticks are made on screens above this one. The list is worked out once on return, and not for each tick.
  const showing = useIsShowing();
  const [counted, setCounted] = useState<Holdings | null>(null);
  if (showing && counted !== holdings) setCounted(holdings);

  const closest = useCloseJobs(counted);
  const jobs = closest.data && distinctGoals(closest.data, pastJobs);
  return (
    <Section
      title="Jobs close to you"
      detail={`From the ${countOf(holdings.size, 'skill')} that you have. The smallest gaps come first.`}
    >
      {!jobs && <Waiting source={closest} skeleton={[134, 134, 134]} />}
      {jobs?.length === 0 && <Notice message="No job is close yet. Add a past job, or tick more skills." />}
      {jobs?.map((job) => (
        <CloseJobCard key={job.goalRef} job={job} />
      ))}
    </Section>
  );
}
