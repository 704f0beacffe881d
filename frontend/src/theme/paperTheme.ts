import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './useTheme';

export function paperThemeOf({ dark, colours, type, reducedMotion }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: type('body').fontFamily, fontWeight: '400' } }),
    colors: {
      ...base.colors,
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
