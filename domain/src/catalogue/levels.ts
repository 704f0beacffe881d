import { z } from 'zod';

/** `1/2` is a qualification such as a GCSE, whose level depends on the grade. */
export const LEVELS = ['entry', '1', '1/2', '2', '3', '4', '5', '6', '7', '8'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const LEVEL_IN_PLAIN_WORDS: Record<Level, string> = {
  entry: 'a first step, with nothing needed to start',
  '1': 'like GCSE grades 1 to 3',
  '1/2': 'GCSE level',
  '2': 'like GCSE grades 4 to 9',
  '3': 'like A levels',
  '4': 'like the first year of a degree',
  '5': 'like a foundation degree',
  '6': 'like a degree',
  '7': 'like a master’s degree',
  '8': 'like a doctorate',
};

export function levelName(level: Level): string {
  return level === 'entry' ? 'Entry level' : `Level ${level}`;
}

export function levelNumber(level: Level): number {
  if (level === 'entry') return 0;
  return level === '1/2' ? 2 : Number(level);
}
