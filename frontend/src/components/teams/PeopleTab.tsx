import { countOf } from '@stepwell/domain/core/wording';
import type { Person } from '@stepwell/domain/teams/person';
import { membersView, type TeamOverview } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { useListing } from '../../hooks/teams/useListing';
import { useTeamView } from '../../hooks/teams/useTeamView';
import { ListCard } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { IconButton } from '../kit/IconButton';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { ConfirmChange } from './ConfirmChange';
import { Initials } from './Initials';
import { InviteCard } from './InviteCard';
import { Leavers } from './Leavers';
import { PeopleList } from './PeopleList';
import { describePerson, shortDate } from './teamWords';

export function PeopleTab({ team }: { team: TeamOverview }) {
  const listing = useListing();
  const members = useTeamView(membersView, { view: 'members', teamId: team.id, ...listing.asked });
  const [removing, setRemoving] = useState<Person | null>(null);
  return (
    <>
      <InviteCard name={team.name} joinCode={team.joinCode} />
      <Section title={countOf(team.memberCount, 'member')}>
        <PeopleList
          listing={listing}
          source={members}
          empty={
            <EmptyState
              icon="people"
              title="Nobody has joined"
              message="People appear here when they enter the team code."
            />
          }
        >
          {(rows) => (
            <ListCard>
              {rows.map((member) => (
                <ListRow
                  key={member.uid}
                  leading={<Initials name={member.name} />}
                  title={member.name}
                  detail={`${describePerson(member)}\nJoined ${shortDate(member.joinedOn)}`}
                  trailing={
                    !team.closedOn && (
                      <IconButton
                        label={`Remove ${member.name}`}
                        icon="person-remove-outline"
                        tone="quiet"
                        onPress={() => setRemoving(member)}
                      />
                    )
                  }
                />
              ))}
            </ListCard>
          )}
        </PeopleList>
      </Section>
      {!team.closedOn && <Leavers teamId={team.id} />}
      {removing && (
        <ConfirmChange
          title={`Remove ${removing.name}?`}
          message="They keep their own work, and you keep the records of what they completed. They lose any role, and cannot join again until a manager lets them back in."
          confirmLabel="Remove from team"
          danger
          change={{ action: 'removeMember', teamId: team.id, memberId: removing.uid }}
          doneMessage={`${removing.name} is no longer in the team.`}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
