import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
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

const ToastContext = createContext<Toast | null>(null);

export function useToast(): Toast {
  const toast = useContext(ToastContext);
  if (!toast) throw new Error('useToast needs a ToastProvider above it.');
  return toast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string | null>(null);
  const toast = useMemo<Toast>(
    () => ({ show: setMessage, failure: (error) => setMessage(messageOf(error)) }),
    [],
  );
  return (
    <ToastContext value={toast}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          role="alert"
          duration={SHOWN_MS}
          onDismiss={() => setMessage(null)}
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
      )}
    </ToastContext>
  );
}
