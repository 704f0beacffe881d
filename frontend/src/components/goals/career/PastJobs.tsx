import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { countOf } from '@stepwell/domain/core/wording';
import type { Holdings } from '@stepwell/domain/goals/holdings';
import { MAX_PAST_JOBS } from '@stepwell/domain/profile/declaredSkills';
import { useState } from 'react';
import { useGoal } from '../../../hooks/goals/useCatalogue';
import { usePastJobs } from '../../../hooks/goals/usePastJobs';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { IconButton } from '../../kit/IconButton';
import { Row, Stack } from '../../kit/Layout';
import { ListRow } from '../../kit/ListRow';
import { messageOf, Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { useToast } from '../../kit/Toast';
import { Thumbnail } from '../../pictures/Picture';
import { pictureOf } from '../../pictures/pictureOf';
import { GoalPicker } from '../GoalPicker';

function PastJobRow({ job, holdings, onRemove }: { job: GoalKey; holdings: Holdings; onRemove: () => void }) {
  const go = useGo();
  const { data: goal, error } = useGoal(job);
  const title = goal?.title ?? 'Past job';
  const held = goal?.skills.filter(({ id }) => holdings.has(id)).length;
  const field = goal?.goalType === 'job' ? goal.career?.guide.field : undefined;
  const waiting = error ? messageOf(error) : 'Loading…';
  return (
    <Row gap="none">
      <Stack grow>
        <ListRow
          leading={<Thumbnail name={field ?? pictureOf(goal?.sector, goal?.builtInCourse)} />}
          title={title}
          detail={goal ? `${held} of ${countOf(goal.skills.length, 'skill')} confirmed` : waiting}
          trailing={null}
          onPress={() => go.to('PastJob', { goalRef: job.goalRef })}
        />
      </Stack>
      <IconButton label={`Remove ${title}`} icon="close" tone="quiet" onPress={onRemove} />
    </Row>
  );
}

export function PastJobs({ jobs, holdings }: { jobs: GoalKey[]; holdings: Holdings }) {
  const go = useGo();
  const toast = useToast();
  const { add, remove } = usePastJobs();
  const [adding, setAdding] = useState(false);
  const full = jobs.length >= MAX_PAST_JOBS;

  async function name(job: GoalKey) {
    setAdding(false);
    if (await add(job)) go.to('PastJob', { goalRef: job.goalRef });
  }

  async function drop(job: GoalKey) {
    if (await remove(job)) toast.show('Job removed. The skills that you ticked are kept.');
  }

  const picker = (
    <GoalPicker only="jobs" onPick={(job) => void name(job)}>
      {null}
    </GoalPicker>
  );
  if (jobs.length === 0) {
    return (
      <Section title="What work have you done?" detail="Paid or unpaid work both count. Start with one job.">
        {picker}
      </Section>
    );
  }
  return (
    <Section title="Your past jobs">
      <ListCard>
        {jobs.map((job) => (
          <PastJobRow key={job.goalRef} job={job} holdings={holdings} onRemove={() => void drop(job)} />
        ))}
        {!full && (
          <Button
            kind="quiet"
            icon={adding ? 'close' : 'add'}
            label={adding ? 'Cancel' : 'Add another job'}
            onPress={() => setAdding(!adding)}
          />
        )}
      </ListCard>
      {full ? (
        <Notice
          message={`You can list ${MAX_PAST_JOBS} jobs. Remove one to add another. Its skills are kept.`}
        />
      ) : (
        adding && picker
      )}
    </Section>
  );
}
