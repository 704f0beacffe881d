export type Environment = Record<string, string | undefined>;

/** Null when it is not set. */
export function wholeNumberSetting(name: string, value: string | undefined, least = 0): number | null {
  if (!value?.trim()) return null;
  if (!/^\d+$/.test(value.trim()) || Number(value) < least)
    throw new Error(`${name} must be a whole number, ${least} or more.`);
  return Number(value);
}
