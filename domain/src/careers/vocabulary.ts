import { z } from 'zod';
import type { Sector } from '../catalogue/sectors';

/** The keys of a table, as a schema. */
export const keyOf = <Key extends string>(table: Record<Key, unknown>) =>
  z.enum(Object.keys(table) as [Key, ...Key[]]);

/** Kinds of work. They are finer than Ofqual's sectors, which put police officers with nurses. */
export const FIELDS = {
  health: { name: 'Health', sector: 1 },
  care: { name: 'Care and community', sector: 1 },
  protection: { name: 'Emergency and security', sector: 1 },
  science: { name: 'Science and research', sector: 2 },
  land: { name: 'Land and animals', sector: 3 },
  engineering: { name: 'Engineering', sector: 4 },
  manufacturing: { name: 'Manufacturing and crafts', sector: 4 },
  transport: { name: 'Transport and storage', sector: 4 },
  construction: { name: 'Construction', sector: 5 },
  digital: { name: 'Computing and digital', sector: 6 },
  retail: { name: 'Shops and customers', sector: 7 },
  hospitality: { name: 'Food and hospitality', sector: 7 },
  beauty: { name: 'Hair and beauty', sector: 7 },
  facilities: { name: 'Cleaning and buildings', sector: 7 },
  leisure: { name: 'Sport and travel', sector: 8 },
  creative: { name: 'Arts and media', sector: 9 },
  education: { name: 'Teaching and childcare', sector: 13 },
  business: { name: 'Business and office', sector: 15 },
  marketing: { name: 'Sales and marketing', sector: 15 },
  finance: { name: 'Finance', sector: 15 },
  law: { name: 'Law and government', sector: 15 },
} satisfies Record<string, { name: string; sector: Sector }>;

export const CONDITIONS = {
  quiet: 'Usually quiet',
  noisy: 'Often noisy',
  routine: 'Set routine',
  varied: 'Days differ',
  alone: 'Often working alone',
  team: 'In a team',
  public: 'With the public',
  outdoors: 'Outdoors',
  desk: 'At a desk',
  home: 'Can work from home',
  active: 'Standing or moving',
  lifting: 'Heavy lifting',
  heights: 'At heights',
  messy: 'Dirt or strong smells',
  fast: 'Fast pace',
  emotional: 'Can be upsetting',
  shifts: 'Shifts or weekends',
  nights: 'Night work',
  travel: 'Travel between places',
  away: 'Nights away from home',
  uniform: 'Uniform or safety clothing',
  partTime: 'Part time is common',
  selfEmployed: 'Often self-employed',
};

export const OPPOSITE_CONDITIONS = [
  ['quiet', 'noisy'],
  ['routine', 'varied'],
] as const;

/** Holland's realistic, investigative, artistic, social, enterprising and conventional, in that order. */
export const INTERESTS = ['making', 'solving', 'creating', 'helping', 'leading', 'sorting'] as const;

// prettier-ignore
export const JOB_ICONS = [
  'airplane', 'analytics', 'bandage', 'barbell', 'basket', 'bed', 'beer', 'bicycle', 'boat', 'body', 'book',
  'briefcase', 'brush', 'bug', 'build', 'bus', 'business', 'cafe', 'calculator', 'calendar', 'call', 'camera',
  'car', 'cart', 'cash', 'chatbubbles', 'clipboard', 'code-slash', 'cog', 'color-palette', 'construct', 'cube',
  'cut', 'desktop', 'document-text', 'ear', 'earth', 'eye', 'film', 'fish', 'flame', 'flash', 'flask', 'flower',
  'football', 'game-controller', 'hammer', 'happy', 'hardware-chip', 'headset', 'heart', 'home', 'key',
  'language', 'leaf', 'library', 'lock-closed', 'mail', 'map', 'medkit', 'megaphone', 'mic', 'musical-notes',
  'newspaper', 'nutrition', 'paw', 'pencil', 'people', 'pulse', 'restaurant', 'scale', 'school', 'search',
  'server', 'shield-checkmark', 'shirt', 'snow', 'sparkles', 'storefront', 'sunny', 'train', 'trash',
  'trending-up', 'videocam', 'water', 'wifi',
] as const;
