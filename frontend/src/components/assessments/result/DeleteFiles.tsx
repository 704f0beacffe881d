import { hasAcceptedFiles, needsItsFiles, type Attempt } from '@stepwell/domain/assessments/attempt';
import { filesIn } from '@stepwell/domain/assessments/evidence';
import { sizeInWords } from '@stepwell/domain/core/bytes';
import { sumBy } from '@stepwell/domain/core/numbers';
import { useState } from 'react';
import { useDeleteFiles } from '../../../hooks/assessments/useOwnFiles';
import { Button } from '../../kit/Button';
import { ConfirmSheet } from '../../kit/ConfirmSheet';

/** Makes room in the account, once nobody is waiting to see this attempt's files. */
export function DeleteFiles({ attempt, assigned }: { attempt: Attempt; assigned: boolean }) {
  const deletion = useDeleteFiles(attempt);
  const [asking, setAsking] = useState(false);
  const bytes = sumBy(filesIn(attempt.evidence), ({ sizeBytes }) => sizeBytes);
  if (bytes === 0 || !hasAcceptedFiles(attempt) || needsItsFiles(attempt, assigned)) return null;
  return (
    <>
      <Button
        kind="quiet"
        icon="trash"
        label="Delete the files in this work"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Delete these files?"
          message={`This frees ${sizeInWords(bytes)}. The files go from every attempt at this task, and from your record. You cannot get them back. Your result and your notes stay.`}
          confirmLabel="Delete"
          danger
          busy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
