import { AimedJobs } from '../../components/goals/career/AimedJobs';
import { CareerMoves, spokenMoves } from '../../components/goals/career/CareerMoves';
import { CareerSteps } from '../../components/goals/career/CareerSteps';
import { PastJobs } from '../../components/goals/career/PastJobs';
import { WhatYouBring } from '../../components/goals/career/WhatYouBring';
import { IconButton } from '../../components/kit/IconButton';
import { Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { CountedFrom, FiguresNote } from '../../components/suggestions/FiguresNote';
import { NotSureCard } from '../../components/suggestions/NotSureCard';
import { useHoldings } from '../../hooks/goals/useHoldings';
import { usePastJobs } from '../../hooks/goals/usePastJobs';
import { useCareerMoves } from '../../hooks/suggestions/useCareerMoves';
import { useGo } from '../../navigation/useGo';
import { loadingFrom } from '../../utils/loading';

export function CareerChangeScreen() {
  const go = useGo();
  const { pastJobs } = usePastJobs();
  const held = useHoldings();
  const next = useCareerMoves(pastJobs.data ?? [], held.data);
  const brought = next.data?.brought;
  const career = loadingFrom(
    [pastJobs, held],
    pastJobs.data && held.data && { jobs: pastJobs.data, holdings: held.data },
  );
  return (
    <Screen
      title="Change career"
      instruction="Add a job that you have done, and tick its skills. Then press a new job to see its ways in."
      speech={(next.data && spokenMoves(next.data.moves)) || undefined}
      back
      action={<IconButton label="Saved jobs" icon="bookmarks-outline" onPress={() => go.to('SavedJobs')} />}
    >
      <Loadable source={career}>
        {({ jobs, holdings }) => (
          <Stack gap="xl">
            {!!brought?.skills.length && <WhatYouBring {...brought} />}
            <PastJobs jobs={jobs} holdings={holdings} />
            {jobs.length === 0 && <CareerSteps />}
            {next.wanted && <AimedJobs />}
            {next.wanted && (
              <Loadable source={next} skeleton={[140, 140, 140]}>
                {({ list, moves }) => (
                  <>
                    {jobs.length > 0 && brought?.skills.length === 0 && (
                      <Notice message="Open a past job and tick what you can do. You will then see more jobs." />
                    )}
                    {Object.values(moves).flat().length > 0 && (
                      <Stack gap="lg">
                        <CountedFrom list={list} />
                        <CareerMoves moves={moves} />
                        <FiguresNote />
                      </Stack>
                    )}
                  </>
                )}
              </Loadable>
            )}
            <NotSureCard />
          </Stack>
        )}
      </Loadable>
    </Screen>
  );
}
