/** A phone knows each weight as a family of its own. */
export const FAMILIES = {
  standard: { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
  readable: { regular: 'Lexend_400Regular', strong: 'Lexend_600SemiBold', bold: 'Lexend_600SemiBold' },
};
export type Font = keyof typeof FAMILIES;

export const TEXT_SCALES = [1, 1.25, 1.5, 2] as const;
export const MAX_TEXT_SCALE = 2;

const BODY_SIZE = 16;

const VARIANTS = {
  display: { size: 28, line: 36, weight: 'bold' },
  title: { size: 24, line: 32, weight: 'bold' },
  heading: { size: 20, line: 28, weight: 'bold' },
  subheading: { size: 18, line: 26, weight: 'strong' },
  strong: { size: 16, line: 24, weight: 'strong' },
  body: { size: 16, line: 24, weight: 'regular' },
  lesson: { size: 17, line: 27, weight: 'regular' },
  label: { size: 14, line: 20, weight: 'strong' },
  small: { size: 14, line: 20, weight: 'regular' },
  caption: { size: 12, line: 16, weight: 'strong' },
} as const;
export type TextVariant = keyof typeof VARIANTS;
export const TEXT_VARIANTS = Object.keys(VARIANTS) as TextVariant[];

export function textStyle(variant: TextVariant, scale: number, readable: boolean) {
  const { size, line, weight } = VARIANTS[variant];
  // Headings grow by as much as body text does and no more, so that a long word still fits a small phone.
  const fontSize = Math.round(size + Math.min(size, BODY_SIZE) * (scale - 1) * (size > 20 ? 0.6 : 1));
  const tightened = size >= 20 ? -0.3 : 0;
  return {
    fontFamily: FAMILIES[readable ? 'readable' : 'standard'][weight],
    fontSize,
    lineHeight: Math.round(fontSize * (line / size) * (readable ? 1.08 : 1)),
    letterSpacing: readable ? 0.3 : tightened,
  };
}
