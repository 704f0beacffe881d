import type { StandingRow } from '@stepwell/domain/teams/rows';
import { gridView } from '@stepwell/domain/teams/trainingViews';
import { useState } from 'react';
import { EmptyState } from '../../components/kit/EmptyState';
import { Notice } from '../../components/kit/Notice';
import { TrainingGrid } from '../../components/teams/grid/TrainingGrid';
import { ListScreen } from '../../components/teams/ListScreen';
import { MarksSheet } from '../../components/teams/MarksSheet';
import { PeopleList } from '../../components/teams/PeopleList';
import { useOnline } from '../../hooks/app/useLearner';
import { useListing } from '../../hooks/teams/useListing';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';

export function TeamGridScreen({
  route: {
    params: { teamId },
  },
}: PropsOf<'TeamGrid'>) {
  const online = useOnline();
  const listing = useListing();
  const grid = useTeamView(gridView, { view: 'grid', teamId, ...listing.asked });
  const [opened, setOpened] = useState<{ title: string; row: StandingRow } | null>(null);
  return (
    <ListScreen
      title="People by course"
      instruction="This shows where each person is with each course. Press a status to see their marks."
      frame="wide"
      back
    >
      {!online && grid.data && <Notice kind="offline" message="You are offline. This may be out of date." />}
      <PeopleList
        listing={listing}
        source={grid}
        empty={
          <EmptyState
            icon="people"
            title="Nobody has joined"
            message="Share the team code from the People tab."
          />
        }
      >
        {(rows) => <TrainingGrid courses={grid.data?.courses ?? []} rows={rows} onOpen={setOpened} />}
      </PeopleList>
      {opened && <MarksSheet {...opened} onClose={() => setOpened(null)} />}
    </ListScreen>
  );
}
