import { hashText } from '@stepwell/domain/core/random';
import { courseIdentity } from '@stepwell/domain/courses/identity';
import type { AssessmentOutline } from '@stepwell/domain/courses/outline';
import type { PartKey, PartOf } from '@stepwell/domain/courses/part';
import { quizQuestionsIn } from '@stepwell/domain/courses/pools';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { questionSchema } from '@stepwell/domain/questions/question';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readAll } from '../core/documents';
import { packed, unpacked } from '../core/packed';
import { fingerprint } from '../core/fingerprint';
import { findManifest } from '../courses/published';
import { outlineRef } from '../courses/store';

/** Templates give this many sets of numbers. Classmates seldom share one, yet few banks need to be kept. */
const EDITIONS = 16;

export const issuedBankSchema = z.object({
  assessmentId: z.string(),
  sealed: z.boolean(),
  /** It leaves the server one paper at a time, and never whole. */
  byPaper: z.boolean().optional(),
  questions: z.array(questionSchema),
});
type IssuedBank = z.infer<typeof issuedBankSchema>;

const bankRef = (db: Firestore, courseId: string, version: string) =>
  outlineRef(db, courseId).collection('quizBanks').doc(version);

export function bankKeys(
  { conceptIds }: Pick<AssessmentOutline, 'conceptIds'>,
  sealed: boolean,
): PartKey<'bank' | 'sealed'>[] {
  return conceptIds.map((id) => ({ kind: sealed ? 'sealed' : 'bank', id }));
}

/** Templates are worked here, so that a sealed one stays on the server. */
export function questionsToIssue(parts: PartOf<'bank' | 'sealed'>[], { userId, sector }: Pathway) {
  const key = String(hashText(userId) % EDITIONS);
  return parts.flatMap((part) => quizQuestionsIn(part, { key, sector: sector ?? null }));
}

/**
 * Keeps one shared copy of each bank that is handed out, and returns its version. However late an attempt
 * arrives, and whatever was corrected meanwhile, the server can then repeat the phone's draw.
 */
export async function issueBank(db: Firestore, courseId: string, bank: IssuedBank): Promise<string> {
  const ref = bankRef(db, courseIdentity(courseId), fingerprint(bank, 24));
  const [stored] = await db.getAll(ref, { fieldMask: ['v'] });
  if (!stored?.exists) await ref.set(await packed(bank));
  return ref.id;
}

/** 1.0.0 kept banks under each version, and the pathway may have moved to a newer one since. */
async function findUnderVersions(db: Firestore, courseId: string, version: string) {
  const courseIds = (await findManifest(db, courseId))?.versionIds ?? [courseId];
  const stored = await readAll(
    db,
    courseIds.map((id) => bankRef(db, id, version)),
  );
  return stored.find(({ exists }) => exists);
}

export async function readIssuedBank(
  db: Firestore,
  courseId: string,
  version: string,
): Promise<IssuedBank | null> {
  const shared = await bankRef(db, courseIdentity(courseId), version).get();
  const stored = shared.exists ? shared : await findUnderVersions(db, courseId, version);
  return stored ? issuedBankSchema.parse(unpacked(stored)) : null;
}
