import type { Person } from '@stepwell/domain/teams/person';
import { staffView } from '@stepwell/domain/teams/recordViews';
import { staffRoleSchema } from '@stepwell/domain/teams/roles';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { ListCard } from '../../components/kit/Card';
import { ListRow } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Section } from '../../components/kit/Section';
import { Sheet } from '../../components/kit/Sheet';
import { Screen } from '../../components/shell/Screen';
import { Initials } from '../../components/teams/Initials';
import { MemberPicker } from '../../components/teams/MemberPicker';
import { ROLE_LOOKS } from '../../components/teams/staff/roleLooks';
import { RoleSheet } from '../../components/teams/staff/RoleSheet';
import { useLearner } from '../../hooks/app/useLearner';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';

export function TeamStaffScreen({ route: { params } }: PropsOf<'TeamStaff'>) {
  const { teamId } = params;
  const { uid } = useLearner();
  const source = useTeamView(staffView, { view: 'staff', teamId });
  const [chosen, choose] = useState<Person | 'someone' | null>(null);
  const close = () => choose(null);
  return (
    <Screen
      title="Roles"
      instruction="Press a person to change their role. To add a manager or an assessor, press Give someone a role."
      back
      footer={
        source.data && (
          <Button icon="person-add" label="Give someone a role" onPress={() => choose('someone')} />
        )
      }
    >
      <Loadable source={source}>
        {({ rows }) => (
          <>
            {staffRoleSchema.options.map((role) => {
              const holders = rows.filter((row) => row.role === role);
              const { title, detail, icon } = ROLE_LOOKS[role];
              return (
                <Section key={role} title={`${title}s`} detail={detail}>
                  <ListCard>
                    {holders.map((person) => (
                      <ListRow
                        key={person.uid}
                        leading={<Initials name={person.name} />}
                        title={person.uid === uid ? `${person.name} (you)` : person.name}
                        detail={person.email}
                        onPress={() => choose(person)}
                      />
                    ))}
                    {holders.length === 0 && (
                      <ListRow
                        icon={icon}
                        hue="neutral"
                        title="Nobody yet"
                        detail="They join with the team code. Then you give them the role."
                      />
                    )}
                  </ListCard>
                  {role === 'manager' && holders.length === 1 && (
                    <Notice message="Add a second manager. Then the team and its records stay if you delete your account." />
                  )}
                </Section>
              );
            })}
            {chosen === 'someone' && (
              <Sheet title="Choose a member" onClose={close}>
                <MemberPicker teamId={teamId} role="radio" chosenIds={[]} onPick={choose} />
              </Sheet>
            )}
            {chosen && chosen !== 'someone' && (
              <RoleSheet
                teamId={teamId}
                person={chosen}
                current={rows.find((row) => row.uid === chosen.uid)?.role ?? null}
                onClose={close}
              />
            )}
          </>
        )}
      </Loadable>
    </Screen>
  );
}
