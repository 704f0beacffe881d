import { MAX_DISPUTE_LENGTH } from '@stepwell/domain/assessments/attempt';
import { useState } from 'react';
import { useDispute } from '../../../hooks/assessments/useDispute';
import { Button } from '../../kit/Button';
import { ConfirmSheet } from '../../kit/ConfirmSheet';
import { DictationField } from '../../voice/DictationField';
import type { ResultProps } from './Outcome';

const WITH_MANAGER = 'Your manager will read your answer and decide. If you have passed, you keep your pass.';
const ALONE =
  'The mark will be shown as “needs review”. Nobody else reads your own work, so to get a new mark, improve your answer and submit it again. If you have passed, you keep your pass.';

export function Dispute({ context, attempt }: ResultProps) {
  const [open, setOpen] = useState(false);
  const [note, setNote] = useState('');
  const dispute = useDispute(attempt);
  const assigned = context.livePathway.pathway.assignment !== null;
  return (
    <>
      <Button kind="quiet" label="I think this mark is wrong" onPress={() => setOpen(true)} />
      {open && (
        <ConfirmSheet
          title="Query this mark?"
          message={assigned ? WITH_MANAGER : ALONE}
          confirmLabel="Query the mark"
          busy={dispute.isPending}
          error={dispute.error}
          onConfirm={() => dispute.mutate(note.trim())}
          onClose={() => setOpen(false)}
        >
          {assigned && (
            <DictationField
              label="What did the marker miss? (optional)"
              lines={3}
              maxLength={MAX_DISPUTE_LENGTH}
              value={note}
              onChangeText={setNote}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
