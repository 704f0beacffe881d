import type { ObservationRow } from '@stepwell/domain/teams/observation';
import { observationsView } from '@stepwell/domain/teams/recordViews';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Loadable } from '../../components/kit/Loadable';
import { Section } from '../../components/kit/Section';
import { Screen } from '../../components/shell/Screen';
import { Banner } from '../../components/teams/Banner';
import { ConfirmChange } from '../../components/teams/ConfirmChange';
import { ObservationCard } from '../../components/teams/observations/ObservationCard';
import { StandardsCard } from '../../components/teams/observations/StandardsCard';
import { describePerson } from '../../components/teams/teamWords';
import { useLearner } from '../../hooks/app/useLearner';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

export function ObservationsScreen({ route: { params } }: PropsOf<'Observations'>) {
  const about = { teamId: params.teamId, memberId: params.memberId };
  const go = useGo();
  const { uid } = useLearner();
  const source = useTeamView(observationsView, { view: 'observations', ...about });
  const [strikingId, strike] = useState<string | null>(null);
  const signsAs = source.data?.signsAs;
  const mayStrike = ({ signed, struckOut }: ObservationRow) =>
    signsAs && !struckOut && (signsAs === 'manager' || signed.uid === uid);
  return (
    <Screen
      title="Observations"
      instruction={`This lists what was seen at work, newest first.${signsAs ? ' To add to it, press Record an observation.' : ''}`}
      back
      footer={
        signsAs && (
          <Button
            icon="add"
            label="Record an observation"
            onPress={() => go.to('RecordObservation', about)}
          />
        )
      }
    >
      <Loadable source={source} skeleton={[120, 80, 180]}>
        {({ person, rows }) => (
          <>
            <Banner lead="Care Certificate standards" title={person.name} detail={describePerson(person)} />
            <StandardsCard observations={rows} />
            {rows.length === 0 ? (
              <EmptyState
                icon="eye"
                hue="teal"
                title="No observations yet"
                message={
                  signsAs
                    ? 'Watch them at work. Then record what you saw.'
                    : 'Someone else records these: an assessor or a manager who has watched the work.'
                }
              />
            ) : (
              <Section
                title="What was seen"
                detail="The latest observation of each standard is the one that counts."
              >
                {rows.map((row) => (
                  <ObservationCard
                    key={row.id}
                    observation={row}
                    onStrikeOut={mayStrike(row) ? () => strike(row.id) : undefined}
                  />
                ))}
              </Section>
            )}
          </>
        )}
      </Loadable>
      {strikingId && (
        <ConfirmChange
          title="Strike this out?"
          message="Do this if it was recorded by mistake. It stops counting and its note is removed. The record shows that you struck it out. You cannot undo this."
          confirmLabel="Strike it out"
          danger
          change={{ action: 'strikeOut', ...about, observationId: strikingId }}
          doneMessage="The observation is struck out."
          onClose={() => strike(null)}
        />
      )}
    </Screen>
  );
}
