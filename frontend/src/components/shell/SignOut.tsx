import { countOf, listOf } from '@stepwell/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { useSignOut, useUnfinishedWork, useUnsentWork } from '../../hooks/app/useSignOut';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Notice } from '../kit/Notice';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const unsent = useUnsentWork().length;
  const { data: unfinished = [], isPending } = useUnfinishedWork();
  const signOut = useSignOut();
  // Nobody can confirm before the warnings are known.
  if (isPending) return null;

  const losesWork = unsent + unfinished.length > 0;
  return (
    <ConfirmSheet
      title="Sign out?"
      message="This removes your downloads from this device. Work that has been sent stays in your account."
      confirmLabel={losesWork ? 'Sign out and lose it' : 'Yes, sign out'}
      cancelLabel="Stay signed in"
      danger={losesWork}
      busy={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {unsent > 0 && (
        <Notice
          kind="warning"
          title={`${countOf(unsent, 'piece')} of work not sent yet`}
          message="If you sign out now, that work is lost. Connect to the internet first to keep it."
        />
      )}
      {unfinished.length > 0 && (
        <Notice
          kind="warning"
          title={`${listOf(unfinished)} not finished`}
          message="What you have done so far is only on this device. Finish it first to keep it."
        />
      )}
    </ConfirmSheet>
  );
}

/** Asks before signing out, and warns if work would be lost. */
export function SignOut({ children }: { children: (ask: () => void) => ReactNode }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {children(() => setAsking(true))}
      {asking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
