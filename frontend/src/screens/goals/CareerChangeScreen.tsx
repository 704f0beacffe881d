import { AimedJobs } from '../../components/goals/career/AimedJobs';
import { CareerSteps } from '../../components/goals/career/CareerSteps';
import { CloseJobs } from '../../components/goals/career/CloseJobs';
import { PastJobs } from '../../components/goals/career/PastJobs';
import { Stack } from '../../components/kit/Layout';
import { Loadable } from '../../components/kit/Loadable';
import { Screen } from '../../components/shell/Screen';
import { loadingFrom } from '../../utils/loading';
import { useHoldings } from '../../hooks/goals/useHoldings';
import { usePastJobs } from '../../hooks/goals/usePastJobs';

export function CareerChangeScreen() {
  const { pastJobs } = usePastJobs();
  const held = useHoldings();
  const career = loadingFrom(
    [pastJobs, held],
    pastJobs.data && held.data && { jobs: pastJobs.data, holdings: held.data },
  );
  return (
    <Screen
      title="Change career"
      instruction="Add a job that you have done, and tick its skills. Then press a job in the list of jobs close to you."
      back
    >
      <Loadable source={career}>
        {({ jobs, holdings }) => (
          <Stack gap="xl">
            <PastJobs jobs={jobs} holdings={holdings} />
            {(jobs.length === 0 || holdings.size === 0) && <CareerSteps />}
            {holdings.size > 0 && <AimedJobs />}
            {holdings.size > 0 && <CloseJobs holdings={holdings} pastJobs={jobs} />}
          </Stack>
        )}
      </Loadable>
    </Screen>
  );
}
