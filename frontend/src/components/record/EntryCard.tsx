import type { Covered } from '@stepwell/domain/assessments/coverage';
import type { EvidenceEntry } from '@stepwell/domain/assessments/evidenceEntry';
import { describeEntry } from '@stepwell/domain/assessments/record';
import { useState } from 'react';
import { useOwnFiles } from '../../hooks/assessments/useOwnFiles';
import { useRemoveEntry } from '../../hooks/record/useEvidenceEntries';
import { EvidenceList } from '../assessments/evidence/EvidenceList';
import { Card } from '../kit/Card';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { IconButton } from '../kit/IconButton';
import { RowBody } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Tag } from '../kit/Tag';

export function EntryCard({ entry, skills }: { entry: EvidenceEntry; skills: Covered[] }) {
  const files = useOwnFiles();
  const removal = useRemoveEntry(entry);
  const [asking, setAsking] = useState(false);
  return (
    <Card>
      <RowBody
        title={entry.title}
        detail={describeEntry(entry, skills)}
        trailing={
          <IconButton
            label={`Remove ${entry.title}`}
            icon="trash-outline"
            tone="quiet"
            onPress={() => setAsking(true)}
          />
        }
      >
        <Tag icon="attach" hue="amber" label="Added by you" />
      </RowBody>
      {!!entry.problem && <Notice kind="warning" message={entry.problem} />}
      <EvidenceList evidence={entry.evidence} files={files} />
      {asking && (
        <ConfirmSheet
          title="Remove this evidence?"
          message="Its files and notes will be deleted. You cannot get them back."
          confirmLabel="Remove"
          danger
          busy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
