import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Colours, HueName } from '../../theme/colours';
import type { TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { looksTheSame } from './looksTheSame';

export type Tone = 'text' | 'quiet' | 'onFill' | 'page' | HueName;

export function inkOf(colours: Colours, tone: Tone): string {
  return tone === 'text' || tone === 'quiet' || tone === 'onFill' || tone === 'page'
    ? colours[tone]
    : colours.hues[tone].ink;
}

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  centred,
  level,
  style,
  ...props
}: TextProps) {
  const { colours, type } = useTheme();
  return (
    <NativeText
      // The theme has already applied the device's text size.
      allowFontScaling={false}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles.text, type(variant), { color: inkOf(colours, tone) }, centred && styles.centred, style]}
      {...props}
    />
  );
}, looksTheSame);

const styles = StyleSheet.create({
  // Each weight is a font of its own.
  text: { flexShrink: 1, maxWidth: '100%', fontWeight: '400', textAlign: 'left', writingDirection: 'ltr' },
  centred: { textAlign: 'center' },
});
