import { entryDraftSchema } from '@stepwell/domain/assessments/evidenceEntry';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { WaitingScreen } from '../../components/assessments/WaitingScreen';
import { Text } from '../../components/kit/Text';
import { NoPathway } from '../../components/pathways/NoPathway';
import { PathwaySwitcher } from '../../components/pathways/PathwaySwitcher';
import { EntryForm } from '../../components/record/EntryForm';
import { Screen } from '../../components/shell/Screen';
import { useDraft } from '../../hooks/app/useDraft';
import { useChosenPathway } from '../../hooks/pathways/useChosenPathway';
import { useEvidenceEntries } from '../../hooks/record/useEvidenceEntries';

const TITLE = 'Add evidence';

function ForGoal(chosen: { livePathway: LivePathway; livePathways: LivePathway[] }) {
  const { id, title } = chosen.livePathway.pathway;
  const stored = useDraft(`evidenceEntry-${id}`, entryDraftSchema);
  const entries = useEvidenceEntries();
  if (stored.draft === undefined || !entries) return <WaitingScreen title={TITLE} />;
  return (
    <EntryForm
      livePathway={chosen.livePathway}
      stored={stored}
      savedIds={entries.map((entry) => entry.id)}
      heading={
        <>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          <PathwaySwitcher {...chosen} />
        </>
      }
    />
  );
}

export function AddEvidenceScreen() {
  const chosen = useChosenPathway();
  if (!chosen.data) return <WaitingScreen title={TITLE} source={chosen} />;
  const { livePathway, livePathways } = chosen.data;
  if (livePathway)
    return <ForGoal key={livePathway.pathway.id} livePathway={livePathway} livePathways={livePathways} />;
  return (
    <Screen title={TITLE} instruction="Choose a goal first." back>
      <NoPathway
        icon="attach"
        title="Evidence belongs to a goal"
        message="Choose a goal. Then you can tie your evidence to its skills."
      />
    </Screen>
  );
}
