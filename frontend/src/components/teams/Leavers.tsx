import { leaversView, type LeaverRow } from '@stepwell/domain/teams/trainingViews';
import { useState } from 'react';
import { useListing } from '../../hooks/teams/useListing';
import { useTeamView } from '../../hooks/teams/useTeamView';
import { ListCard } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { FoldingRow } from '../kit/FoldingRow';
import { Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { ConfirmChange } from './ConfirmChange';
import { Initials } from './Initials';
import { PeopleList } from './PeopleList';
import { describePerson, shortDate } from './teamWords';

function LeaverList({ teamId }: { teamId: string }) {
  const listing = useListing();
  const leavers = useTeamView(leaversView, { view: 'leavers', teamId, ...listing.asked });
  const [letIn, setLetIn] = useState<LeaverRow | null>(null);
  return (
    <>
      <PeopleList
        listing={listing}
        source={leavers}
        empty={<Notice message="Nobody is listed as having left." />}
      >
        {(rows) => (
          <ListCard>
            {rows.map((leaver) => (
              <ListRow
                key={leaver.uid}
                leading={<Initials name={leaver.name} />}
                title={leaver.name}
                detail={`${describePerson(leaver)}\n${leaver.removed ? 'Removed' : 'Left'} ${shortDate(leaver.leftOn)}${leaver.removed ? '' : ' · can join again'}`}
              >
                {leaver.removed && (
                  <Row>
                    <Chip icon="lock-open-outline" label="Let back in" onPress={() => setLetIn(leaver)} />
                  </Row>
                )}
              </ListRow>
            ))}
          </ListCard>
        )}
      </PeopleList>
      {letIn && (
        <ConfirmChange
          title={`Let ${letIn.name} back in?`}
          message="The team code will work for them again. When they join, their due dates, progress and attempts return."
          confirmLabel="Let them back in"
          change={{ action: 'letBackIn', teamId, memberId: letIn.uid }}
          doneMessage={`${letIn.name} can now join with the team code.`}
          onClose={() => setLetIn(null)}
        />
      )}
    </>
  );
}

export function Leavers({ teamId }: { teamId: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListCard>
        <FoldingRow
          icon="exit"
          hue="neutral"
          title="People who have left"
          detail="Let someone back in after they were removed."
          open={open}
          onChange={setOpen}
        />
      </ListCard>
      {open && <LeaverList teamId={teamId} />}
    </>
  );
}
