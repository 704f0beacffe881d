import type { Attempt } from '@stepwell/domain/assessments/attempt';
import {
  evidencePath,
  fileProblem,
  filesIn,
  mimeOf,
  roomProblem,
  SIGNATURE_BYTES,
  uploadPath,
  type EvidenceFile,
} from '@stepwell/domain/assessments/evidence';
import type { FileStore } from './fileStore';

async function problemAt(files: FileStore, path: string, file: EvidenceFile, place: number) {
  const sizeBytes = await files.sizeOf(path);
  if (sizeBytes === null) return `${file.name} did not arrive. Remove it and add it again.`;
  const start = sizeBytes === 0 ? new Uint8Array() : await files.read(path, SIGNATURE_BYTES);
  const asDescribed = mimeOf(start) === file.mime && sizeBytes === file.sizeBytes;
  const mismatch = asDescribed ? null : `${file.name} changed on its way here. Remove it and add it again.`;
  return fileProblem(file.name, { sizeBytes, start }, place) ?? mismatch;
}

async function acceptFile(files: FileStore, uid: string, file: EvidenceFile, place: number) {
  const upload = uploadPath(uid, file.id);
  const kept = evidencePath(uid, file.id);
  const isNew = (await files.sizeOf(kept)) === null && (await files.sizeOf(upload)) !== null;
  // The copy is what gets checked, because the owner could still replace the upload.
  if (isNew) await files.copy(upload, kept, file.mime);
  const problem = await problemAt(files, kept, file, place);
  if (problem && isNew) await files.remove(kept);
  await files.remove(upload);
  return problem;
}

/** Moves an attempt's files to where no client can change them, and returns what is wrong with any. Safe to repeat. */
export async function acceptEvidence(
  files: FileStore,
  { userId, evidence }: Pick<Attempt, 'userId' | 'evidence'>,
): Promise<string[]> {
  const sent = filesIn(evidence);
  const noRoom =
    sent.length > 0 && roomProblem(userId, sent, await files.matching(evidencePath(userId, '*')));
  if (noRoom) {
    await Promise.all(sent.map(({ id }) => files.remove(uploadPath(userId, id))));
    return [noRoom];
  }
  const problems = await Promise.all(sent.map((file, place) => acceptFile(files, userId, file, place)));
  return problems.filter((problem) => problem !== null);
}
