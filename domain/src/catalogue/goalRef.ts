import { hashText } from '../core/random';

export const TIERS = ['foundation', 'higher'] as const;
export type Tier = (typeof TIERS)[number];

/** A GCSE's tier changes what is taught, so it is part of the goal. */
export function qualificationRef(id: string, tier: Tier | null): string {
  return tier ? `${id}-${tier}` : id;
}

export function parseQualificationRef(goalRef: string): { id: string; tier: Tier | null } {
  const tier = TIERS.find((name) => goalRef.endsWith(`-${name}`));
  return tier ? { id: goalRef.slice(0, -tier.length - 1), tier } : { id: goalRef, tier: null };
}

/** The goalRef of an occupation under one of its other titles. Under its main title, it is the id alone. */
export function jobTitleRef(occupationId: string, title: string): string {
  return `${occupationId}_${hashText(title.toLowerCase()).toString(36)}`;
}

export function occupationIdOf(goalRef: string): string {
  return goalRef.replace(/_.*/, '');
}
