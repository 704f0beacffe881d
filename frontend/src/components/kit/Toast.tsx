import { createContext, useContext, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Appear } from './Appear';
import { messageOf } from './Notice';
import { Text } from './Text';

/** Long enough for a slow reader. */
const SHOWN_MS = 6000;
/** Clear of a screen's main button and the tabs. */
const ABOVE_FOOTER = 84;

interface Toast {
  show: (message: string) => void;
  failure: (error: unknown) => void;
  /** Any other message goes when its account does. */
  showAfterSignOut: (message: string) => void;
}

interface Stage {
  message: { words: string } | null;
  /** The open dialogs, the front one last. One that opened after the message leaves it behind. */
  dialogs: { id: string; hasMessage: boolean }[];
}

const ToastContext = createContext<Toast | null>(null);
const StageContext = createContext<[Stage, (change: (stage: Stage) => Stage) => void] | null>(null);

export function useToast(): Toast {
  const toast = useContext(ToastContext);
  if (!toast) throw new Error('useToast needs a ToastProvider above it.');
  return toast;
}

const hostOf = ({ dialogs }: Stage) => dialogs.filter(({ hasMessage }) => hasMessage).at(-1)?.id;

function Message({ words, style }: { words: string; style: ViewStyle }) {
  const { colours } = useTheme();
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words]);
  return (
    <View style={[{ alignItems: 'center', padding: space.sm, pointerEvents: 'none' }, style]}>
      <Appear
        key={words}
        role="alert"
        aria-live="polite"
        style={{
          width: '100%',
          maxWidth: layout.column,
          paddingHorizontal: space.lg,
          paddingVertical: space.md,
          borderRadius: radius.md,
          backgroundColor: colours.text,
        }}
      >
        <Text variant="small" tone="page">
          {words}
        </Text>
      </Appear>
    </View>
  );
}

/** A dialog covers the whole app, so it draws its own messages. They take room above it, and cover nothing. */
export function DialogToast() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const [stage, setStage] = useContext(StageContext) ?? [];
  useEffect(() => {
    setStage?.((now) => ({ ...now, dialogs: [...now.dialogs, { id, hasMessage: false }] }));
    return () => setStage?.((now) => ({ ...now, dialogs: now.dialogs.filter((other) => other.id !== id) }));
  }, [id, setStage]);
  if (!stage?.message || hostOf(stage) !== id) return null;
  return <Message {...stage.message} style={{ marginTop: top }} />;
}

/** The app has one, and each signed-in account has its own inside that. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const outer = useContext(ToastContext);
  const { bottom } = useSafeAreaInsets();
  const [stage, setStage] = useState<Stage>({ message: null, dialogs: [] });
  const { message } = stage;
  const toast = useMemo<Toast>(() => {
    const show = (words: string) =>
      setStage(({ dialogs }) => ({
        message: { words },
        dialogs: dialogs.map(({ id }) => ({ id, hasMessage: true })),
      }));
    return { show, failure: (error) => show(messageOf(error)), showAfterSignOut: outer?.show ?? show };
  }, [outer]);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setStage((now) => ({ ...now, message: null })), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={toast}>
      <StageContext value={[stage, setStage]}>{children}</StageContext>
      {message && !hostOf(stage) && (
        <Message
          {...message}
          style={{ position: 'absolute', left: 0, right: 0, bottom: bottom + ABOVE_FOOTER }}
        />
      )}
    </ToastContext>
  );
}
