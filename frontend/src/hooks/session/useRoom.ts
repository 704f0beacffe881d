import { useEffect, useState } from 'react';
import { Dimensions, Keyboard } from 'react-native';
import { useTheme } from '../../theme/useTheme';

const SHORTEST_FOR_PINNING = 700;

/** Whether anything can stay at the top. The height is read once, because a browser's keyboard changes it. */
export function useRoomToPin(): boolean {
  const [height] = useState(() => Dimensions.get('window').height);
  return !useTheme().cramped && height >= SHORTEST_FOR_PINNING;
}

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
