import { countOf } from '@stepwell/domain/core/wording';
import { inReadingOrder, jobsForYou, NO_FILTERS } from '@stepwell/domain/suggestions/jobsForYou';
import { nextActivity } from '@stepwell/domain/suggestions/likes';
import { useMemo, useState } from 'react';
import { Button } from '../../components/kit/Button';
import { ListCard } from '../../components/kit/Card';
import { EmptyState } from '../../components/kit/EmptyState';
import { IconButton } from '../../components/kit/IconButton';
import { Stack } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { CountedFrom, FiguresNote, LastListNotice } from '../../components/suggestions/FiguresNote';
import { InterestsHero, interestsInWords } from '../../components/suggestions/InterestsHero';
import { JobCard, spokenJob } from '../../components/suggestions/JobCard';
import { JobFilterChips } from '../../components/suggestions/JobFilterChips';
import { NotSureCard } from '../../components/suggestions/NotSureCard';
import { useJobList } from '../../hooks/suggestions/useJobList';
import { useLikes } from '../../hooks/suggestions/useLikes';
import { useGo } from '../../navigation/useGo';
import { loadingFrom } from '../../utils/loading';

const PAGE = 8;
const FROM_THE_TOP = { filters: NO_FILTERS, length: PAGE, read: [] as string[] };

export function JobsForYouScreen() {
  const go = useGo();
  const jobList = useJobList();
  const said = useLikes();
  const [list, likes] = [jobList.data, said.data];
  const [view, setView] = useState(FROM_THE_TOP);
  const { filters } = view;
  const ranked = useMemo(
    () => list && likes && jobsForYou(list.jobs, likes, filters),
    [list, likes, filters],
  );
  const jobs = ranked && likes ? inReadingOrder(ranked, likes, view.read) : [];
  const shown = jobs.slice(0, view.length);
  const idsUpTo = (count: number) => shown.slice(0, count).map(({ job }) => job.id);
  const answered = !!likes && Object.keys(likes.activities).length > 0;
  const savedCount = Object.values(likes?.jobs ?? {}).filter((opinion) => opinion === 'saved').length;
  const heading = answered ? Object.values(interestsInWords(likes)).join(' ') : 'Jobs for you';

  function openCards() {
    setView({ ...FROM_THE_TOP, filters });
    go.to('Activities');
  }

  return (
    <Screen
      title="Jobs for you"
      instruction="Press a job to see its ways in. Press its heart to save it, or press Not for me. The jobs under it then change."
      speech={[heading, ...shown.map(spokenJob)].join('\n\n')}
      back
      action={<IconButton label="Saved jobs" icon="bookmarks-outline" onPress={() => go.to('SavedJobs')} />}
    >
      <Loadable
        source={loadingFrom([jobList, said], list && likes && { list, likes })}
        skeleton={[156, 48, 140, 140, 140]}
      >
        {(data) => (
          <Stack>
            {answered ? <InterestsHero likes={data.likes} /> : <NotSureCard onPress={openCards} />}
            <Stack gap="none">
              <JobFilterChips
                filters={filters}
                onChange={(next) => setView({ ...FROM_THE_TOP, filters: next })}
              />
              <CountedFrom list={data.list} />
              <Stack>
                <LastListNotice source={jobList} />
                {shown.map((suggestion, place) => (
                  <JobCard
                    key={suggestion.job.id}
                    suggestion={suggestion}
                    onJudge={() => setView({ ...view, read: idsUpTo(place + 1) })}
                  />
                ))}
              </Stack>
            </Stack>
            {jobs.length === 0 && (
              <EmptyState
                icon="funnel"
                title="No job fits all of these"
                message="Remove a filter to see more jobs."
                action={{ label: 'Remove filters', onPress: () => setView(FROM_THE_TOP) }}
              />
            )}
            {jobs.length > shown.length && (
              <Button
                kind="secondary"
                label="Show more jobs"
                onPress={() => setView({ ...view, length: view.length + PAGE })}
              />
            )}
            <ListCard>
              <ListRow
                icon="heart"
                hue="pink"
                title="Saved and hidden jobs"
                detail={`${countOf(savedCount, 'job')} saved`}
                onPress={() => go.to('SavedJobs')}
              />
              {answered && (
                <ListRow
                  icon="images"
                  hue="purple"
                  title={nextActivity(data.likes) < 0 ? 'Answer the cards again' : 'Finish the cards'}
                  onPress={openCards}
                />
              )}
            </ListCard>
            <FiguresNote />
          </Stack>
        )}
      </Loadable>
    </Screen>
  );
}
