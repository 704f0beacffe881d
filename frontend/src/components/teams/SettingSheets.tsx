import type { Person } from '@stepwell/domain/teams/person';
import type { TeamOverview } from '@stepwell/domain/teams/views';
import { useState } from 'react';
import { useLearner } from '../../hooks/app/useLearner';
import { useJoinTeam } from '../../hooks/teams/useChangeTeam';
import { useGo } from '../../navigation/useGo';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Sheet } from '../kit/Sheet';
import { ConfirmChange } from './ConfirmChange';
import { MemberPicker } from './MemberPicker';
import { TeamNameSheet } from './TeamNameSheet';

interface SettingProps {
  team: TeamOverview;
  onClose: () => void;
}

function Rename({ team, onClose }: SettingProps) {
  return <TeamNameSheet action="rename" teamId={team.id} name={team.name} onClose={onClose} />;
}

function ReplaceCode({ team, onClose }: SettingProps) {
  return (
    <ConfirmChange
      title="Replace the code?"
      message="The old code stops working at once. People who have already joined stay in the team."
      confirmLabel="Replace it"
      change={{ action: 'replaceCode', teamId: team.id }}
      doneMessage="The team has a new code."
      onClose={onClose}
    />
  );
}

function TakePart({ team, onClose }: SettingProps) {
  const join = useJoinTeam();
  return (
    <ConfirmSheet
      title="Take the training too?"
      message="You get all the training that is for everyone, and you appear on the dashboard. You cannot sign off your own portfolios or practicals."
      confirmLabel="Join as a member"
      busy={join.isPending}
      error={join.error}
      onConfirm={() => join.mutate({ code: team.joinCode ?? '', confirm: true }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function HandOver({ team, onClose }: SettingProps) {
  const go = useGo();
  const [heir, setHeir] = useState<Person | null>(null);
  if (!heir) {
    return (
      <Sheet title="Choose the new manager" onClose={onClose}>
        <MemberPicker teamId={team.id} role="radio" chosenIds={[]} onPick={setHeir} />
      </Sheet>
    );
  }
  return (
    <ConfirmChange
      title={`Hand over to ${heir.name}?`}
      message={`${heir.email} will see everyone’s marks and records, and you will not. Only a manager can give you the role back.`}
      confirmLabel="Hand it over"
      danger
      change={{ action: 'handOver', teamId: team.id, memberId: heir.uid }}
      doneMessage={`${heir.name} now manages ${team.name}.`}
      onDone={() => go.fromHome('Teams')}
      onClose={onClose}
    />
  );
}

function StepDown({ team, onClose }: SettingProps) {
  const go = useGo();
  const { uid } = useLearner();
  return (
    <ConfirmChange
      title="Give up your role?"
      message="You will stop seeing other people’s work and records. What you signed stays, with your name. Only a manager can give you the role back."
      confirmLabel="Give it up"
      danger
      change={{ action: 'setRole', teamId: team.id, memberId: uid, role: null }}
      doneMessage={`You have no role in ${team.name} now.`}
      onDone={() => go.fromHome('Teams')}
      onClose={onClose}
    />
  );
}

function Close({ team, onClose }: SettingProps) {
  const go = useGo();
  return (
    <ConfirmChange
      title="Close this team?"
      message="The code stops working and all training ends. People keep their work, and you keep the records. You cannot open the team again."
      confirmLabel="Close it"
      danger
      change={{ action: 'close', teamId: team.id }}
      doneMessage="The team is closed."
      onDone={() => go.backTo('Team', { teamId: team.id })}
      onClose={onClose}
    />
  );
}

function Erase({ team, onClose }: SettingProps) {
  const go = useGo();
  return (
    <ConfirmChange
      title="Delete this team?"
      message="All its completion records will be deleted, and you cannot get them back. Export them first if you may need to show them."
      confirmLabel="Delete it"
      danger
      change={{ action: 'erase', teamId: team.id }}
      doneMessage="The team is deleted."
      onDone={() => go.fromHome('Teams')}
      onClose={onClose}
    />
  );
}

export const SETTING_SHEETS = { Rename, ReplaceCode, TakePart, HandOver, StepDown, Close, Erase };
