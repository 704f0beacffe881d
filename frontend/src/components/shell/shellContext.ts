import { createContext, type ReactNode } from 'react';

/** What the signed-in frame adds to every screen's header. Before sign-in it is empty. */
export const ShellContext = createContext<{ openMenu?: () => void; status?: ReactNode; aboveTabs?: boolean }>(
  {},
);
