import type { Person } from '@stepwell/domain/teams/person';
import { membersView } from '@stepwell/domain/teams/views';
import { useListing } from '../../hooks/teams/useListing';
import { useTeamView } from '../../hooks/teams/useTeamView';
import { Choice } from '../kit/Choice';
import { Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { PeopleList } from './PeopleList';

interface MemberPickerProps {
  teamId: string;
  role: 'checkbox' | 'radio';
  chosenIds: readonly string[];
  onPick: (person: Person) => void;
}

export function MemberPicker({ teamId, role, chosenIds, onPick }: MemberPickerProps) {
  const listing = useListing();
  const members = useTeamView(membersView, { view: 'members', teamId, ...listing.asked });
  return (
    <PeopleList
      listing={listing}
      source={members}
      empty={<Notice message="Nobody has joined yet. Share the team code first." />}
    >
      {(rows) => (
        <Stack gap="sm" role={role === 'radio' ? 'radiogroup' : 'group'} aria-label="People">
          {rows.map((person) => (
            <Choice
              key={person.uid}
              role={role}
              title={person.name}
              detail={person.email}
              selected={chosenIds.includes(person.uid)}
              onPress={() => onPick(person)}
            />
          ))}
        </Stack>
      )}
    </PeopleList>
  );
}
