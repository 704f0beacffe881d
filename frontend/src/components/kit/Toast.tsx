import { createContext, useContext, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { layout, radius } from '../../theme/metrics';
import { messageOf } from './Notice';
import { Text } from './Text';

/** Long enough for a slow reader. */
const SHOWN_MS = 6000;
/** Clear of a screen's main button and the tabs. */
const ABOVE_FOOTER = 84;

interface Toast {
  show: (message: string) => void;
  failure: (error: unknown) => void;
}

interface Stage {
  drawing: ReactNode;
  front: string | undefined;
  setDialogs: (change: (open: string[]) => string[]) => void;
}

const ToastContext = createContext<Toast | null>(null);
const StageContext = createContext<Stage | null>(null);

export function useToast(): Toast {
  const toast = useContext(ToastContext);
  if (!toast) throw new Error('useToast needs a ToastProvider above it.');
  return toast;
}

function Message({ message, onDismiss }: { message: string; onDismiss: () => void }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return (
    <Snackbar
      visible
      role="alert"
      duration={SHOWN_MS}
      onDismiss={onDismiss}
      wrapperStyle={{
        bottom: ABOVE_FOOTER,
        maxWidth: layout.column,
        alignSelf: 'center',
        pointerEvents: 'none',
      }}
      style={{ borderRadius: radius.md, pointerEvents: 'none' }}
    >
      <Text variant="small" tone="page">
        {message}
      </Text>
    </Snackbar>
  );
}

/** A dialog covers the whole app, so the front one draws the message. */
export function DialogToast() {
  const id = useId();
  const { drawing, front, setDialogs } = useContext(StageContext) ?? {};
  useEffect(() => {
    setDialogs?.((open) => [...open, id]);
    return () => setDialogs?.((open) => open.filter((other) => other !== id));
  }, [id, setDialogs]);
  return front === id && drawing;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string | null>(null);
  const [dialogs, setDialogs] = useState<string[]>([]);
  const toast = useMemo<Toast>(
    () => ({ show: setMessage, failure: (error) => setMessage(messageOf(error)) }),
    [],
  );
  const front = dialogs.at(-1);
  const drawing = message !== null && (
    <Message key={message} message={message} onDismiss={() => setMessage(null)} />
  );
  return (
    <ToastContext value={toast}>
      <StageContext value={{ drawing, front, setDialogs }}>{children}</StageContext>
      {!front && drawing}
    </ToastContext>
  );
}
