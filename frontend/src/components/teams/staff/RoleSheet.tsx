import type { Person } from '@stepwell/domain/teams/person';
import type { StaffRole } from '@stepwell/domain/teams/roles';
import { useState } from 'react';
import { useLearner } from '../../../hooks/app/useLearner';
import { useGo } from '../../../navigation/useGo';
import { Choice } from '../../kit/Choice';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { ConfirmChange } from '../ConfirmChange';
import { ROLE_LOOKS } from './roleLooks';

const NO_ROLE = {
  title: 'No role',
  detail: 'They see nobody else’s work. What they signed stays in the records.',
};
const NOW = { manager: 'is now a manager', assessor: 'is now an assessor' };

interface RoleSheetProps {
  teamId: string;
  person: Person;
  current: StaffRole | null;
  onClose: () => void;
}

export function RoleSheet({ teamId, person, current, onClose }: RoleSheetProps) {
  const go = useGo();
  const isOwn = useLearner().uid === person.uid;
  const [role, setRole] = useState<StaffRole | null>(current ?? 'assessor');
  const choices = ['assessor', 'manager', ...(current ? [null] : [])] as const;
  return (
    <ConfirmChange
      title={isOwn ? 'Your role' : `A role for ${person.name}`}
      message={
        isOwn
          ? 'If you stop being a manager, only a manager can give the role back.'
          : `Check that this is the right person:\n${person.email}`
      }
      confirmLabel="Save role"
      change={{ action: 'setRole', teamId, memberId: person.uid, role }}
      doneMessage={`${person.name} ${role ? NOW[role] : 'has no role now'}.`}
      onDone={() => isOwn && role !== 'manager' && go.fromHome('Teams')}
      onClose={onClose}
    >
      <Stack gap="sm" role="radiogroup" aria-label="Role">
        {choices.map((choice) => {
          const { title, detail } = choice ? ROLE_LOOKS[choice] : NO_ROLE;
          return (
            <Choice
              key={title}
              role="radio"
              title={title}
              detail={detail}
              selected={choice === role}
              onPress={() => setRole(choice)}
            />
          );
        })}
      </Stack>
      {!current && (
        <Text variant="small" tone="quiet">
          They still get training as a member. If they need none, they can press Leave this team, and keep the
          role.
        </Text>
      )}
    </ConfirmChange>
  );
}
