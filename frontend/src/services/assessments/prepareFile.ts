import {
  fileProblem,
  MAX_FILE_NAME_LENGTH,
  mimeOf,
  type EvidenceFile,
} from '@stepwell/domain/assessments/evidence';
import { Failure } from '@stepwell/domain/core/failure';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { factsOf } from './fileFacts';
import type { PickedFile } from './pickFiles';

/** In pixels: enough to read a photographed page. */
const LONGEST_SIDE = 2000;
const JPEG_QUALITY = 0.8;

/** Decoding turns the photo upright, and saving writes its pixels alone, with no location or other tags. */
async function redraw(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  if (Math.max(upright.width, upright.height) > LONGEST_SIDE) {
    context.resize(upright.width > upright.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const bitmap of [image, upright, context]) bitmap.release();
  return saved.uri;
}

function named(name: string, extension: string): string {
  return `${name.replace(/\.\w{1,5}$/, '').slice(0, MAX_FILE_NAME_LENGTH - extension.length)}${extension}`;
}

/** Checks a picked file by its content and makes it ready to send, or fails with the reason. */
export async function prepareFile(
  { name, uri }: PickedFile,
  filesBefore: number,
): Promise<PickedFile & Pick<EvidenceFile, 'mime' | 'sizeBytes'>> {
  const facts = await factsOf(uri);
  const problem = fileProblem(name, facts, filesBefore);
  if (problem) throw new Failure('invalid', problem);
  const mime = mimeOf(facts.start);
  if (mime === 'application/pdf') return { uri, name: named(name, '.pdf'), mime, sizeBytes: facts.sizeBytes };

  const photo = await redraw(uri).catch((cause) => {
    throw new Failure('invalid', `This device cannot open ${name}. Save it as a JPEG, then try again.`, {
      cause,
    });
  });
  return {
    uri: photo,
    name: named(name, '.jpg'),
    mime: 'image/jpeg',
    sizeBytes: (await factsOf(photo)).sizeBytes,
  };
}
