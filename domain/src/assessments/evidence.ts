import { z } from 'zod';
import { MEGABYTE, sizeInWords } from '../core/bytes';
import { DAY_MS } from '../core/dates';
import { countSchema, idSchema } from '../core/fields';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
const MAX_ACCOUNT_MEGABYTES = 500;
export const MAX_ACCOUNT_BYTES = MAX_ACCOUNT_MEGABYTES * MEGABYTE;
const UPLOAD_DAYS = 7;
export const MAX_FILES = 10;
export const MAX_NOTES = 10;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_FILE_NAME_LENGTH = 120;
/** Enough of a file's start to tell its type. */
export const SIGNATURE_BYTES = 1024;
/** What shows through the clear parts of a picture, in either theme. */
export const PAPER = 'white';

/** `stepId` is the step of a practical that it belongs to. */
const evidenceBase = z.object({ id: idSchema, stepId: idSchema.nullable() });

const evidenceFileSchema = evidenceBase.extend({
  kind: z.literal('file'),
  name: z.string().min(1).max(MAX_FILE_NAME_LENGTH),
  /** Every picture is redrawn before it is kept. */
  mime: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  sizeBytes: countSchema,
});
export type EvidenceFile = z.infer<typeof evidenceFileSchema>;

export const evidenceSchema = z.discriminatedUnion('kind', [
  evidenceFileSchema,
  evidenceBase.extend({ kind: z.literal('note'), text: z.string().trim().min(1).max(MAX_NOTE_LENGTH) }),
]);
export type Evidence = z.infer<typeof evidenceSchema>;

export const filesIn = (evidence: readonly Evidence[]) => evidence.filter((item) => item.kind === 'file');

export type Note = Omit<Extract<Evidence, { kind: 'note' }>, 'kind'>;

/** Adds a note, rewrites it where it stands or, if it is blank, removes it. */
export function withNote(evidence: readonly Evidence[], note: Note): Evidence[] {
  const text = note.text.trim();
  const written: Evidence[] = text ? [{ ...note, kind: 'note', text }] : [];
  return evidence.some(({ id }) => id === note.id)
    ? evidence.flatMap((item) => (item.id === note.id ? written : item))
    : [...evidence, ...written];
}

/** A note takes the place of each deleted file, so that the record still says what was handed in. */
export function withoutFiles(evidence: readonly Evidence[], fileIds: readonly string[]): Evidence[] {
  return evidence.map((item) =>
    item.kind === 'file' && fileIds.includes(item.id)
      ? { kind: 'note', id: item.id, stepId: item.stepId, text: `Deleted file: ${item.name}` }
      : item,
  );
}

export const filesFolder = (uid: string) => `users/${uid}`;
/** Where the owner sends a file. */
export const uploadPath = (uid: string, fileId: string) => `${filesFolder(uid)}/uploads/${fileId}`;
/** Where the server moves it on submission. No client can write here. */
export const evidencePath = (uid: string, fileId: string) => `${filesFolder(uid)}/evidence/${fileId}`;

const SIGNATURES = {
  // Some programs write a byte order mark or blank lines first.
  'application/pdf': /^(?:\xef\xbb\xbf|\xff\xfe|\xfe\xff|\s)*%PDF-/,
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/gif': /^GIF8[79]a/,
  'image/webp': /^RIFF[^]{4}WEBP/,
  'image/heif': /^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avif)/,
};

/** A file's type by its first bytes, whatever its name says. Null for anything but a photo or a PDF. */
export function mimeOf(start: Uint8Array): string | null {
  const text = String.fromCharCode(...start.subarray(0, SIGNATURE_BYTES));
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(text))?.[0] ?? null;
}

export interface FileFacts {
  sizeBytes: number;
  start: Uint8Array;
}

/** Why a file cannot join `filesBefore` others, or null if it can. The phone and the server both ask. */
export function fileProblem(
  name: string,
  { sizeBytes, start }: FileFacts,
  filesBefore: number,
): string | null {
  if (filesBefore >= MAX_FILES)
    return `You can add up to ${MAX_FILES} files. Remove one to make room for ${name}.`;
  if (sizeBytes === 0) return `${name} is empty. Choose another file.`;
  if (sizeBytes > MAX_FILE_BYTES) {
    return `${name} is ${sizeInWords(sizeBytes)}. Each file can be up to ${MAX_FILE_MEGABYTES} MB. Choose a smaller file.`;
  }
  return mimeOf(start) ? null : `${name} is not a photo or a PDF. Choose a file of one of those types.`;
}

export interface StoredFile {
  path: string;
  sizeBytes: number;
  savedAt: number;
}

/** Why an account has no room for these files, or null if it has. One that is already kept takes no more room. */
export function roomProblem(
  uid: string,
  files: readonly EvidenceFile[],
  kept: readonly StoredFile[],
): string | null {
  const added = files.filter(({ id }) => !kept.some(({ path }) => path === evidencePath(uid, id)));
  const bytes = [...kept, ...added].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return added.length > 0 && bytes > MAX_ACCOUNT_BYTES
    ? `Your account can keep ${MAX_ACCOUNT_MEGABYTES} MB of evidence, and these files do not fit. To make room, open an older result and delete its files, or remove evidence from My record.`
    : null;
}

/** Uploads that are too old to be waited for, and each account's oldest where it has sent more than it could keep. */
export function abandonedUploads(uploads: readonly StoredFile[], now: number): StoredFile[] {
  const bytesIn = new Map<string, number>();
  return [...uploads]
    .sort((a, b) => b.savedAt - a.savedAt)
    .filter(({ path, sizeBytes, savedAt }) => {
      const folder = path.slice(0, path.lastIndexOf('/'));
      const bytes = (bytesIn.get(folder) ?? 0) + sizeBytes;
      bytesIn.set(folder, bytes);
      return bytes > MAX_ACCOUNT_BYTES || now - savedAt > UPLOAD_DAYS * DAY_MS;
    });
}
