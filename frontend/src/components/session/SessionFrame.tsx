import type { ReactNode } from 'react';
import { Screen } from '../shell/Screen';

/** Stands in for a session that is still opening, or that cannot open. */
export function SessionFrame({ children }: { children: ReactNode }) {
  return (
    <Screen
      back
      title="Session"
      instruction="The session opens by itself. If there is a message, read it and press its button."
    >
      {children}
    </Screen>
  );
}
