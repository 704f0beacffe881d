import { recordsView, type TeamOverview } from '@stepwell/domain/teams/views';
import { useListing } from '../../hooks/teams/useListing';
import { useTeamView } from '../../hooks/teams/useTeamView';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { PeopleList } from './PeopleList';
import { RecordList } from './RecordList';

export function RecordsTab({ team: { id: teamId } }: { team: TeamOverview }) {
  const go = useGo();
  const listing = useListing();
  const records = useTeamView(recordsView, { view: 'records', teamId, ...listing.asked });
  return (
    <>
      <ListCard>
        <ListRow
          icon="clipboard"
          title="Inspection view"
          detail="Every pass and observation, with who signed it."
          onPress={() => go.to('TeamInspection', { teamId })}
        />
        <ListRow
          icon="eye"
          hue="teal"
          title="Observations at work"
          detail="For the Care Certificate standards."
          onPress={() => go.to('ChooseObserved', { teamId })}
        />
        <ListRow
          icon="grid"
          hue="blue"
          title="Export all records"
          detail="Completions, as text for a spreadsheet."
          onPress={() => go.to('TeamExport', { teamId })}
        />
      </ListCard>
      <Section
        title="Completion records"
        detail="A record stays after a renewal or after someone leaves. It goes only if they delete their account. These are not regulated certificates."
      >
        <PeopleList
          listing={listing}
          source={records}
          empty={
            <EmptyState
              icon="ribbon"
              hue="good"
              title="No records yet"
              message="A dated record appears here each time someone completes their training."
            />
          }
        >
          {(rows) => <RecordList records={rows} />}
        </PeopleList>
      </Section>
    </>
  );
}
