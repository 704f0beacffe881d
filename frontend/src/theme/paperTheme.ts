import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './useTheme';

/** Built on the default theme, because importing Paper's dark one brings the whole library into the bundle. */
export function paperThemeOf({ dark, colours, type, reducedMotion }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: type('body').fontFamily, fontWeight: '400' } }),
    colors: {
      ...DefaultTheme.colors,
      onSurfaceDisabled: colours.edge,
      surfaceDisabled: colours.raised,
      primary: colours.hues.accent.ink,
      background: colours.page,
      surface: colours.card,
      surfaceVariant: colours.raised,
      onSurface: colours.text,
      onSurfaceVariant: colours.quiet,
      outline: colours.edge,
      outlineVariant: colours.divider,
      error: colours.hues.danger.ink,
      inverseSurface: colours.text,
      inverseOnSurface: colours.page,
    },
  };
}
