import type { Loading } from '../../utils/loading';
import { Waiting } from '../kit/Loadable';
import { Screen } from '../shell/Screen';

const STILL_LOADING: Loading<never> = { data: undefined, error: null, refetch: () => {} };

/** In place of a screen whose title and buttons depend on data that is not here yet. */
export function WaitingScreen({
  title = 'Assessment',
  source = STILL_LOADING,
}: {
  title?: string;
  source?: Loading<unknown>;
}) {
  return (
    <Screen title={title} instruction="Wait for this to load, or go back." back>
      <Waiting source={source} skeleton={[140, 88, 180]} />
    </Screen>
  );
}
