/** Any one of a list that is parted by commas. */
export const anyOf = (phrases: string) => `(?:${phrases.trim().split(/,\s+/).join('|')})`;

/** Up to this many other words. */
export const gap = (words: number) => `(?: \\w+){0,${words}}`;

export const compiled = (patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})\\b`);
