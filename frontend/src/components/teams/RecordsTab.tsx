import { recordsView, type TeamOverview } from '@stepwell/domain/teams/views';
import { useListing } from '../../hooks/teams/useListing';
import { useTeamView } from '../../hooks/teams/useTeamView';
import { useGo } from '../../navigation/useGo';
import { Chip } from '../kit/Chip';
import { EmptyState } from '../kit/EmptyState';
import { Row } from '../kit/Layout';
import { Section } from '../kit/Section';
import { PeopleList } from './PeopleList';
import { RecordList } from './RecordList';

export function RecordsTab({ team: { id: teamId } }: { team: TeamOverview }) {
  const go = useGo();
  const listing = useListing();
  const records = useTeamView(recordsView, { view: 'records', teamId, ...listing.asked });
  return (
    <Section
      title="Completion records"
      detail="A record stays after a renewal or after someone leaves. It goes only if they delete their account. These are not regulated certificates."
    >
      <PeopleList
        listing={listing}
        source={records}
        controls={
          <Row>
            <Chip
              icon="download-outline"
              label="Export all records"
              onPress={() => go.to('TeamExport', { teamId })}
            />
          </Row>
        }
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
  );
}
