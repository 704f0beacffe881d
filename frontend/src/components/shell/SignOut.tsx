import { countOf } from '@stepwell/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { useSignOut, useUnsentWork } from '../../hooks/app/useSignOut';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Notice } from '../kit/Notice';

/** Asks before signing out, and warns if work would be lost. */
export function SignOut({ children }: { children: (ask: () => void) => ReactNode }) {
  const [asking, setAsking] = useState(false);
  const unsent = useUnsentWork().length;
  const signOut = useSignOut();
  return (
    <>
      {children(() => setAsking(true))}
      {asking && (
        <ConfirmSheet
          title="Sign out?"
          message="This removes your downloads and unfinished drafts from this device."
          confirmLabel={unsent > 0 ? 'Sign out and lose it' : 'Yes, sign out'}
          cancelLabel="Stay signed in"
          danger={unsent > 0}
          busy={signOut.isPending}
          error={signOut.error}
          onConfirm={() => signOut.mutate()}
          onClose={() => setAsking(false)}
        >
          {unsent > 0 && (
            <Notice
              kind="warning"
              title={`${countOf(unsent, 'piece')} of work not sent yet`}
              message="If you sign out now, that work is lost. Connect to the internet first to keep it."
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
