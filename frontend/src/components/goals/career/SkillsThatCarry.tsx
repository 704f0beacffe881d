import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import type { Holdings } from '@stepwell/domain/goals/holdings';
import { pastWorkOf, skillsToOffer } from '@stepwell/domain/suggestions/pastWork';
import { useJobList } from '../../../hooks/suggestions/useJobList';
import { Loadable } from '../../kit/Loadable';
import { Section } from '../../kit/Section';
import { SkillChecklist } from '../skills/SkillChecklist';

/** For a job with no guide, whose own published skills count for no other job. */
export function SkillsThatCarry({ job, holdings }: { job: JobDetail; holdings: Holdings }) {
  return (
    <Section
      title="Skills that you can take with you"
      detail="These ticks count towards other kinds of work."
    >
      <Loadable source={useJobList()}>
        {(list) => (
          <SkillChecklist
            goal={{ skills: skillsToOffer(pastWorkOf(job, list.jobs), list) }}
            holdings={holdings}
          />
        )}
      </Loadable>
    </Section>
  );
}
