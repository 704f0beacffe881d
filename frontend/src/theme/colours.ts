const dark = {
  page: '#09090B',
  card: '#18181B',
  /** A surface on a card, and the track of a bar. */
  raised: '#27272A',
  divider: '#27272A',
  /** The edge of an input or a choice. */
  edge: '#71717A',
  text: '#F4F4F5',
  quiet: '#A1A1AA',
  fill: '#4F46E5',
  onFill: '#FFFFFF',
  gradient: ['#4F46E5', '#6D28D9'] as readonly [string, string],
  scrim: 'rgba(0, 0, 0, 0.66)',
  /** `ink` is for text and icons. It passes AA on its own `tint`, on a card and on the page. */
  hues: {
    accent: { ink: '#818CF8', tint: '#1E1B4B' },
    good: { ink: '#4ADE80', tint: '#052E16' },
    danger: { ink: '#F87171', tint: '#450A0A' },
    amber: { ink: '#FBBF24', tint: '#35240A' },
    blue: { ink: '#60A5FA', tint: '#172554' },
    teal: { ink: '#2DD4BF', tint: '#042F2E' },
    pink: { ink: '#F472B6', tint: '#43102B' },
    purple: { ink: '#C084FC', tint: '#32104F' },
    neutral: { ink: '#D4D4D8', tint: '#27272A' },
  },
};

export type Colours = typeof dark;
export type HueName = keyof Colours['hues'];

const light: Colours = {
  page: '#FFFFFF',
  card: '#F9FAFB',
  raised: '#E5E7EB',
  divider: '#E5E7EB',
  edge: '#6B7280',
  text: '#111827',
  quiet: '#565E6C',
  fill: '#0066FF',
  onFill: '#FFFFFF',
  gradient: ['#0061F2', '#4F46E5'],
  scrim: 'rgba(17, 24, 39, 0.45)',
  hues: {
    accent: { ink: '#0052CC', tint: '#E3F2FF' },
    good: { ink: '#047857', tint: '#E7F7EF' },
    danger: { ink: '#B91C1C', tint: '#FFE8E8' },
    amber: { ink: '#9A4506', tint: '#FFEFD6' },
    blue: { ink: '#0369A1', tint: '#E0F2FE' },
    teal: { ink: '#0F6E66', tint: '#DDF7F3' },
    pink: { ink: '#BE185D', tint: '#FCE7F3' },
    purple: { ink: '#6D28D9', tint: '#EDE9FE' },
    neutral: { ink: '#374151', tint: '#EEF0F3' },
  },
};

/** A warm page with less glare, which some readers find easier. */
const cream: Colours = {
  ...light,
  page: '#FBF5E4',
  card: '#FFFBF0',
  raised: '#EDE4CB',
  divider: '#E6DCC0',
  text: '#2B2416',
  quiet: '#5F5643',
  hues: { ...light.hues, neutral: { ink: '#463E2C', tint: '#F1E9D3' } },
};

/** A day with a session is the same bright gold in every theme. */
export const ACTIVE_DAY = { fill: dark.hues.amber.ink, ink: dark.page };

export const PALETTES = { dark, light, cream };

export const SERIES: HueName[] = ['accent', 'teal', 'pink', 'amber', 'purple', 'good', 'blue'];

/** Tells apart the members of a series, such as a course's modules, the same way on every screen. */
export function seriesHue(index: number): HueName {
  return SERIES[index % SERIES.length] ?? 'accent';
}
