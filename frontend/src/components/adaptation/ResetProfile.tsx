import { useState } from 'react';
import { useProfileReset } from '../../hooks/adaptation/useProfileReset';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { useToast } from '../kit/Toast';

const KEPT = 'Your pathways, mastery, revision dates and streak stay.';

export function ResetProfile() {
  const { forgetInferences, clearProfile } = useProfileReset();
  const go = useGo();
  const toast = useToast();
  const [asking, setAsking] = useState<'forget' | 'clear' | null>(null);
  const close = () => setAsking(null);

  async function forget() {
    close();
    if (await forgetInferences()) toast.show('Stepwell has forgotten what it noticed.');
  }

  async function clear() {
    close();
    if (await clearProfile()) go.fromHome('Discover');
  }

  return (
    <Section title="Reset">
      <ListCard>
        <ListRow
          title="Forget what Stepwell noticed"
          detail="Clears your patterns and strengths"
          onPress={() => setAsking('forget')}
        />
        <ListRow
          title="Reset my profile"
          detail="Clears this whole page, and opens Discover"
          onPress={() => setAsking('clear')}
        />
      </ListCard>
      {asking === 'forget' && (
        <ConfirmSheet
          danger
          title="Forget what Stepwell noticed?"
          message={`Your patterns, strengths and puzzle answers are cleared. ${KEPT}`}
          confirmLabel="Forget it"
          onConfirm={forget}
          onClose={close}
        />
      )}
      {asking === 'clear' && (
        <ConfirmSheet
          danger
          title="Reset your profile?"
          message={`Your answers, switches, patterns and strengths are cleared. ${KEPT} So does the look of the app.`}
          confirmLabel="Reset and start again"
          onConfirm={clear}
          onClose={close}
        />
      )}
    </Section>
  );
}
