import { membersView, type TeamOverview } from '@stepwell/domain/teams/views';
import { useListing } from '../../../hooks/teams/useListing';
import { useTeamView } from '../../../hooks/teams/useTeamView';
import { useGo } from '../../../navigation/useGo';
import { ListCard } from '../../kit/Card';
import { EmptyState } from '../../kit/EmptyState';
import { ListRow } from '../../kit/ListRow';
import { Section } from '../../kit/Section';
import { Initials } from '../Initials';
import { PeopleList } from '../PeopleList';
import { describePerson } from '../teamWords';

export function ObserveTab({ team: { id: teamId } }: { team: Pick<TeamOverview, 'id'> }) {
  const go = useGo();
  const listing = useListing();
  const members = useTeamView(membersView, { view: 'members', teamId, ...listing.asked });
  return (
    <Section
      title="Who did you observe?"
      detail="Record what you saw at work, against a Care Certificate standard."
    >
      <PeopleList
        listing={listing}
        source={members}
        empty={
          <EmptyState
            icon="eye"
            title="Nobody to observe yet"
            message="People appear here when they enter the team code."
          />
        }
      >
        {(rows) => (
          <ListCard>
            {rows.map((member) => (
              <ListRow
                key={member.uid}
                title={member.name}
                detail={describePerson(member)}
                leading={<Initials name={member.name} />}
                onPress={() => go.to('Observations', { teamId, memberId: member.uid })}
              />
            ))}
          </ListCard>
        )}
      </PeopleList>
    </Section>
  );
}
