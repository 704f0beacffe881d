import { MAX_DISPUTE_LENGTH } from '@stepwell/domain/assessments/attempt';
import { useState } from 'react';
import { isAssigned } from '../../../hooks/assessments/useAssessment';
import { useFollowUp } from '../../../hooks/assessments/useFollowUp';
import { useAiQuestion } from '../../ai/AiQuestion';
import { ConfirmSheet } from '../../kit/ConfirmSheet';
import { DictationField } from '../../voice/DictationField';
import type { ResultProps } from './Outcome';

const WITH_MANAGER = 'Your manager or an assessor will read your answer and decide.';
const ALONE = 'The AI marker will mark it afresh, once. If it still does not pass, you can mark it yourself.';
const WITHOUT_AI = 'The AI is off, so you will mark it yourself.';

/** It stays mounted while closed, so that a reason is not lost by closing it. */
export function Dispute({
  context,
  attempt,
  open,
  onClose,
}: ResultProps & { open: boolean; onClose: () => void }) {
  const [note, setNote] = useState('');
  const dispute = useFollowUp(context, attempt);
  const ai = useAiQuestion();
  if (!open) return null;
  if (ai.sheet) return ai.sheet;
  const send = () => dispute.mutate({ dispute: { note: note.trim() } }, { onSuccess: onClose });
  const alone = ai.consent === false ? WITHOUT_AI : ALONE;
  return (
    <ConfirmSheet
      title="Query this mark?"
      message={`${isAssigned(context) ? WITH_MANAGER : alone} If you have passed, you keep your pass.`}
      confirmLabel="Query the mark"
      busy={dispute.isPending}
      error={dispute.error}
      onConfirm={isAssigned(context) ? send : () => ai.askIfNew(send)}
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
