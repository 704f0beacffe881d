import { jobsForYou } from '@stepwell/domain/suggestions/jobsForYou';
import type { Opinion } from '@stepwell/domain/suggestions/likes';
import { EmptyState } from '../../components/kit/EmptyState';
import { Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { Section } from '../../components/kit/Section';
import { Screen } from '../../components/shell/Screen';
import { FiguresNote, LastListNotice } from '../../components/suggestions/FiguresNote';
import { JobCard, spokenJob } from '../../components/suggestions/JobCard';
import { useJobList } from '../../hooks/suggestions/useJobList';
import { useLikes } from '../../hooks/suggestions/useLikes';
import { useGo } from '../../navigation/useGo';
import { loadingFrom } from '../../utils/loading';

export function SavedJobsScreen() {
  const go = useGo();
  const list = useJobList();
  const likes = useLikes();
  const ranked = list.data && likes.data && jobsForYou(list.data.jobs, likes.data);
  const judged = (opinion: Opinion) =>
    ranked?.filter(({ job }) => likes.data?.jobs[job.id] === opinion) ?? [];
  const cards = (opinion: Opinion) =>
    judged(opinion).map((each) => <JobCard key={each.job.id} suggestion={each} />);
  return (
    <Screen
      title="Saved jobs"
      instruction="Press a job to see its ways in. Press its heart to remove it."
      speech={['Saved jobs', ...judged('saved').map(spokenJob)].join('\n\n')}
      back
    >
      <Loadable source={loadingFrom([list, likes], ranked)} skeleton={[140, 140]}>
        {() => (
          <Stack gap="xl">
            {judged('saved').length > 0 ? (
              <Stack>
                <LastListNotice source={list} />
                {cards('saved')}
                <FiguresNote />
              </Stack>
            ) : (
              <EmptyState
                icon="heart"
                hue="pink"
                title="No saved jobs yet"
                message="Press the heart on a job to keep it here."
                action={{ label: 'See jobs for you', onPress: () => go.backTo('JobsForYou') }}
              />
            )}
            {judged('notForMe').length > 0 && (
              <Section title="Hidden jobs" detail="You see fewer jobs like these.">
                {cards('notForMe')}
              </Section>
            )}
          </Stack>
        )}
      </Loadable>
    </Screen>
  );
}
