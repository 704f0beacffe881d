import { createContext, useContext } from 'react';
import type { Colours } from './colours';
import type { textStyle, TextVariant } from './typography';

/** The adjustments that reach every screen. */
export interface ScreenAdjustments {
  readableText: boolean;
  creamPage: boolean;
  audioFirst: boolean;
  explicitInstructions: boolean;
  oneThingOnScreen: boolean;
}

export interface Theme extends ScreenAdjustments {
  dark: boolean;
  colours: Colours;
  /** The learner's font and size for one kind of text. */
  type: (variant: TextVariant) => ReturnType<typeof textStyle>;
  /** The app's text size setting, times the device's own. */
  textScale: number;
  reducedMotion: boolean;
  /** Text is large for the screen's width, so things that sit side by side should stack. */
  cramped: boolean;
  /** There is room for the sidebar. */
  wide: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it.');
  return theme;
}
