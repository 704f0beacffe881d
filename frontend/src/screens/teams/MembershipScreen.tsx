import { membershipView } from '@stepwell/domain/teams/views';
import { Fragment, useState } from 'react';
import { Button } from '../../components/kit/Button';
import { ListCard } from '../../components/kit/Card';
import { ListRow } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { Banner } from '../../components/teams/Banner';
import { ConfirmChange } from '../../components/teams/ConfirmChange';
import { OwnObservationsLink } from '../../components/teams/observations/OwnObservationsLink';
import { CarryOverOffer } from '../../components/teams/notices/CarryOverOffer';
import { RecordList } from '../../components/teams/RecordList';
import { SkillsCheckOffer } from '../../components/teams/SkillsCheckOffer';
import { StandingCard } from '../../components/teams/StandingCard';
import { shortDate } from '../../components/teams/teamWords';
import { WHAT_IS_SHARED, WhatIsShared } from '../../components/teams/WhatIsShared';
import { useOpenAssigned } from '../../hooks/teams/useOpenAssigned';
import { useMyTeams, useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const INSTRUCTION =
  'Press a piece of training to open its pathway. To leave the team, use the button at the end.';

export function MembershipScreen({
  route: {
    params: { teamId },
  },
}: PropsOf<'Membership'>) {
  const go = useGo();
  const openAssigned = useOpenAssigned();
  const membership = useTeamView(membershipView, { view: 'membership', teamId }, 'kept');
  const hasRole = useMyTeams().data?.managed.some(({ id }) => id === teamId);
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title="Your team" instruction={INSTRUCTION} speech={`${INSTRUCTION}\n${WHAT_IS_SHARED}`} back>
      <Loadable source={membership}>
        {({ name, managerName, joinedOn, work, records, staff }) => (
          <>
            <Banner
              lead={`You joined on ${shortDate(joinedOn)}`}
              detail={`Managed by ${managerName}`}
              title={name}
            />
            <Section title="Your training" detail="Your manager sees these same figures.">
              {work.length === 0 && (
                <Notice message="Nothing is assigned to you now. New training will appear here and on Home." />
              )}
              {work.map(({ id, title, pathwayId, row }) => (
                <Fragment key={id}>
                  <StandingCard title={title} row={row} onPress={() => openAssigned(pathwayId)} />
                  {pathwayId && <CarryOverOffer pathwayId={pathwayId} />}
                  {pathwayId && <SkillsCheckOffer pathwayId={pathwayId} />}
                </Fragment>
              ))}
            </Section>
            <ListCard>
              <ListRow
                icon="options"
                hue="purple"
                title="Choose your support"
                detail="Shorter sessions, reading aloud and more. Your team cannot see what you choose."
                onPress={() => go.to('HowILearn')}
              />
            </ListCard>
            <OwnObservationsLink teamId={teamId} />
            {records.length > 0 && (
              <Section title="Your completion records">
                <RecordList own records={records} />
              </Section>
            )}
            <Section title="Your privacy">
              <WhatIsShared staff={staff} />
            </Section>
            <Button
              kind="danger"
              icon="exit-outline"
              label="Leave this team"
              onPress={() => setLeaving(true)}
            />
            {leaving && (
              <ConfirmChange
                title={`Leave ${name}?`}
                message={`Your training becomes your own pathway, with all your work. Nobody will review work that is waiting. The team keeps its records. If you join again, your due dates, progress and attempts return.${hasRole ? ' You keep your role until you give it up in Team settings.' : ''}`}
                confirmLabel="Leave the team"
                danger
                change={{ action: 'leave', teamId }}
                doneMessage={`You have left ${name}.`}
                onDone={() => go.backTo('Teams')}
                onClose={() => setLeaving(false)}
              />
            )}
          </>
        )}
      </Loadable>
    </Screen>
  );
}
