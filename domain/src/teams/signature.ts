import { z } from 'zod';
import { dateInWords } from '../core/dateWords';
import { instantSchema } from '../core/fields';
import { ukDateOf } from '../core/ukTime';
import { isMap } from '../core/upgrades';

/** Who signed, under the name that they had that day. The id and name are emptied if their account is deleted. */
export const signatureSchema = z.object({ uid: z.string(), name: z.string(), at: instantSchema });
export type Signature = z.infer<typeof signatureSchema>;

export const signatureInWords = ({ name, at }: Signature) =>
  `${name || 'a former manager or assessor'} on ${dateInWords(ukDateOf(at), 'short')}`;

/** Any stored record, with one person taken out of every signature in it. The dates stay. */
export function withoutSigner(stored: unknown, uid: string): unknown {
  if (Array.isArray(stored)) return stored.map((item) => withoutSigner(item, uid));
  if (!isMap(stored)) return stored;
  if (signatureSchema.safeParse(stored).data?.uid === uid) return { ...stored, uid: '', name: '' };
  return Object.fromEntries(Object.entries(stored).map(([key, value]) => [key, withoutSigner(value, uid)]));
}
