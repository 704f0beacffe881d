import { MAX_DISPUTE_LENGTH } from '@stepwell/domain/assessments/attempt';
import { useState } from 'react';
import { isAssigned } from '../../../hooks/assessments/useAssessment';
import { useFollowUp } from '../../../hooks/assessments/useFollowUp';
import { ConfirmSheet } from '../../kit/ConfirmSheet';
import { DictationField } from '../../voice/DictationField';
import type { ResultProps } from './Outcome';

const WITH_MANAGER = 'Your manager or an assessor will read your answer and decide.';
const ALONE = 'The AI marker will mark it afresh, once. If it still does not pass, you can mark it yourself.';

/** It stays mounted while closed, so that a reason is not lost by closing it. */
export function Dispute({
  context,
  attempt,
  open,
  onClose,
}: ResultProps & { open: boolean; onClose: () => void }) {
  const [note, setNote] = useState('');
  const dispute = useFollowUp(context, attempt);
  if (!open) return null;
  return (
    <ConfirmSheet
      title="Query this mark?"
      message={`${isAssigned(context) ? WITH_MANAGER : ALONE} If you have passed, you keep your pass.`}
      confirmLabel="Query the mark"
      busy={dispute.isPending}
      error={dispute.error}
      onConfirm={() => dispute.mutate({ dispute: { note: note.trim() } }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <DictationField
        label="What did the marker miss? (optional)"
        lines={3}
        maxLength={MAX_DISPUTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </ConfirmSheet>
  );
}
