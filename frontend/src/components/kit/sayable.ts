import { createContext, useContext, useEffect } from 'react';

export interface SayableButton {
  label: string;
  press: () => void;
}

/** Collects the buttons that are drawn inside it, so that each can be pressed by its name. Null leaves them out. */
export const SayableButtons = createContext<Set<SayableButton> | null>(null);

export function useSayable(label: string | null, press: () => void) {
  const buttons = useContext(SayableButtons);
  useEffect(() => {
    if (!buttons || !label) return;
    const button = { label, press };
    buttons.add(button);
    return () => void buttons.delete(button);
  }, [buttons, label, press]);
}
