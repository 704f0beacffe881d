import { observationsView } from '@stepwell/domain/teams/recordViews';
import { Button } from '../../components/kit/Button';
import { LeaveGuard } from '../../components/kit/LeaveGuard';
import { RowBody } from '../../components/kit/ListRow';
import { Loadable } from '../../components/kit/Loadable';
import { ErrorNotice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Initials } from '../../components/teams/Initials';
import { ObservationFields } from '../../components/teams/observations/ObservationFields';
import { useObservationDraft, useObservationForm } from '../../hooks/teams/useObservationForm';
import { useTeamView } from '../../hooks/teams/useTeamView';
import type { Params, PropsOf } from '../../navigation/params';

export function RecordObservationScreen({ route: { params } }: PropsOf<'RecordObservation'>) {
  const about = { teamId: params.teamId, memberId: params.memberId };
  return useObservationDraft(about).draft === undefined ? null : <ObservationForm {...about} />;
}

function ObservationForm(about: Params['RecordObservation']) {
  const source = useTeamView(observationsView, { view: 'observations', ...about });
  const form = useObservationForm(about);
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button icon="create" label="Sign and save" busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen
      title="New observation"
      instruction="Choose the standard and the date. Write what you saw, and choose your decision. Then press Sign and save."
      back
      footer={source.data && footer}
    >
      <Loadable source={source}>
        {({ person: { name, email } }) => (
          <>
            <RowBody leading={<Initials name={name} />} title={name} detail={email} />
            <ObservationFields control={form.control} />
          </>
        )}
      </Loadable>
      <LeaveGuard when={form.unsaved} message="This observation is not saved yet." />
    </Screen>
  );
}
