import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettings } from '../hooks/app/useSettings';
import { useAppSelector } from '../state/store';
import { PALETTES } from './colours';
import { loadFont } from './loadFont';
import { layout } from './metrics';
import { PageStyle } from './PageStyle';
import { paperThemeOf } from './paperTheme';
import { MAX_TEXT_SCALE, TEXT_VARIANTS, textStyle, type Font, type TextVariant } from './typography';
import { ThemeContext, type Theme } from './useTheme';

function useDeviceReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** Loads only the font in use, and keeps the old one on screen until the new one has arrived. */
function useLoadedFont(wanted: Font) {
  const [loaded, setLoaded] = useState<Font | null>(null);
  useEffect(() => {
    let current = true;
    // If a font cannot be fetched, the system's own is better than no app.
    const show = () => current && setLoaded(wanted);
    loadFont(wanted).then(show, show);
    return () => void (current = false);
  }, [wanted]);
  return loaded;
}

/** From a style sheet, which a browser draws much faster than inline styles. */
function typeAt(scale: number, readable: boolean): Theme['type'] {
  const entries = TEXT_VARIANTS.map((variant) => [variant, textStyle(variant, scale, readable)]);
  const sheet: Record<TextVariant, ReturnType<Theme['type']>> = StyleSheet.create(
    Object.fromEntries(entries),
  );
  return (variant) => sheet[variant];
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const [settings] = useSettings();
  const adjustments = useAppSelector(({ session }) => session.adjustments);
  const font = useLoadedFont(adjustments.readableText ? 'readable' : 'standard');
  const deviceReducedMotion = useDeviceReducedMotion();
  const { width, fontScale } = useWindowDimensions();

  const palette = adjustments.creamPage ? 'cream' : settings.theme;
  const textScale = Math.min(MAX_TEXT_SCALE, settings.textScale * fontScale);
  const reducedMotion = settings.reducedMotion ?? deviceReducedMotion;
  const cramped = width / textScale < 300;
  const wide = width >= layout.sidebarFrom;

  const theme = useMemo<Theme>(
    () => ({
      ...adjustments,
      dark: palette === 'dark',
      colours: PALETTES[palette],
      type: typeAt(textScale, font === 'readable'),
      textScale,
      reducedMotion,
      cramped,
      wide,
    }),
    [adjustments, palette, textScale, font, reducedMotion, cramped, wide],
  );
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  const paperSettings = useMemo(() => ({ rippleEffectEnabled: !reducedMotion }), [reducedMotion]);
  const { page } = theme.colours;
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <PageStyle />
        <View style={{ flex: 1, backgroundColor: page }}>{font && children}</View>
      </PaperProvider>
    </ThemeContext>
  );
}
