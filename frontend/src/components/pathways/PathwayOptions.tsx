import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useState } from 'react';
import { usePutAway, useRemovePathway, useSavePathway } from '../../hooks/pathways/usePathwayActions';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { useToast } from '../kit/Toast';
import { describeDays } from './plan/planWords';
import { useChoosePathway } from '../../hooks/pathways/useChosenPathway';

export function PathwayOptions({
  livePathway: { pathway, outline, status, progress, sessionMinutes, selfStudy },
}: {
  livePathway: LivePathway;
}) {
  const go = useGo();
  const toast = useToast();
  const savePathway = useSavePathway();
  const choose = useChoosePathway();
  const { putAway } = usePutAway();
  const remove = useRemovePathway();
  const [removing, setRemoving] = useState(false);
  const { id: pathwayId, goalType, goalRef } = pathway;

  async function pause() {
    choose(pathwayId);
    if (await savePathway(pathway, { status: 'paused' }))
      toast.show('Paused. Your progress is kept, and reminders stop.');
  }

  async function putThisAway() {
    if (!(await putAway(pathway))) return;
    choose(null);
    toast.show('Put away. You can bring it back from this tab.');
  }

  return (
    <Section title="Your plan">
      <ListCard>
        {(status !== 'completed' || outline.exam) && (
          <ListRow
            icon="calendar"
            title="Edit plan"
            detail={`${describeDays(pathway)} · ${sessionMinutes} minutes`}
            onPress={() => go.to('Plan', { pathwayId })}
          />
        )}
        {!selfStudy && (
          <ListRow
            icon="happy"
            hue="pink"
            title="Choose a tutor"
            detail="Each one teaches in a different way."
            onPress={() => go.to('Tutors', { pathwayId })}
          />
        )}
        <ListRow
          icon="flag"
          hue="amber"
          title="About this goal"
          detail="Its skills, and where it leads."
          onPress={() => go.to('GoalDetail', { goalType, goalRef })}
        />
        {status === 'active' && (
          <ListRow
            icon="pause"
            hue="teal"
            title="Pause pathway"
            detail="Take a break. Nothing is lost."
            onPress={() => void pause()}
          />
        )}
        {!pathway.putAway && (
          <ListRow
            icon="archive"
            hue="neutral"
            title="Put pathway away"
            detail="It leaves Home. You can bring it back."
            onPress={() => void putThisAway()}
          />
        )}
        {progress.revision === 0 && !pathway.assignment && (
          <ListRow
            icon="trash"
            hue="danger"
            title="Remove pathway"
            detail={selfStudy ? 'You have not logged any study.' : 'You have not started its lessons.'}
            onPress={() => setRemoving(true)}
          />
        )}
      </ListCard>
      {removing && (
        <ConfirmSheet
          title="Remove this pathway?"
          message={`You can choose ${pathway.title} again at any time.`}
          confirmLabel="Remove it"
          danger
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutate(pathwayId)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Section>
  );
}
