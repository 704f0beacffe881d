import { useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, type View } from 'react-native';
import { Reveal } from './Scroller';

/** Keeps a text field in sight as the keyboard opens and the text grows. */
export function useClearOfKeyboard() {
  const reveal = useContext(Reveal);
  const ref = useRef<View>(null);
  const focused = useRef(false);
  const show = useCallback(() => {
    if (focused.current && ref.current && Keyboard.isVisible()) reveal?.(ref.current);
  }, [reveal]);

  useEffect(() => {
    // Android says so before the screen has made room, so this waits for the next layout.
    const opening = Keyboard.addListener('keyboardDidShow', () => setTimeout(show, 100));
    return () => opening.remove();
  }, [show]);

  return {
    /** For the view round the field. */
    frame: { ref, collapsable: false, onLayout: show },
    setFocused(now: boolean) {
      focused.current = now;
      show();
    },
  };
}
