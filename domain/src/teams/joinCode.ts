import { z } from 'zod';
import type { Random } from '../core/random';

export const JOIN_CODE_LENGTH = 6;

/** Leaves out every character that looks like another: 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V. */
const ALPHABET = 'ACDEFHJKMNPRTWXY3479';

const WRONG_SHAPE = `A team code has ${JOIN_CODE_LENGTH} letters and numbers, like K7MP4X.`;

/** A code as someone types it: in either case, with any spaces or hyphens. */
export const joinCodeSchema = z
  .string()
  .max(30, WRONG_SHAPE)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`), WRONG_SHAPE);

export function newJoinCode(random: Random): string {
  const character = () => ALPHABET.charAt(Math.floor(random() * ALPHABET.length));
  return Array.from({ length: JOIN_CODE_LENGTH }, character).join('');
}
