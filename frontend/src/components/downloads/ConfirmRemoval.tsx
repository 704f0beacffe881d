import { sizeInWords } from '@stepwell/domain/core/bytes';
import { useState, type ReactNode } from 'react';
import type { Removal } from '../../hooks/downloads/useRemoval';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Notice } from '../kit/Notice';

interface ConfirmRemovalProps {
  title: string;
  removal: Removal;
  children: (ask: () => void) => ReactNode;
}

/** Draws nothing when there is nothing to remove. */
export function ConfirmRemoval({ title, removal, children }: ConfirmRemovalProps) {
  const [asking, setAsking] = useState(false);
  if (removal.bytes === 0) return null;
  return (
    <>
      {children(() => setAsking(true))}
      {asking && (
        <ConfirmSheet
          title={title}
          message={`This frees ${sizeInWords(removal.bytes)}. Your progress and your unsent work are kept. You will need the internet to open these lessons again.`}
          confirmLabel="Remove"
          onConfirm={() => {
            setAsking(false);
            void removal.remove();
          }}
          onClose={() => setAsking(false)}
        >
          {removal.keepsSome && <Notice message="What you need next stays on this device." />}
        </ConfirmSheet>
      )}
    </>
  );
}
