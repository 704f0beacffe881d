import {
  fileProblem,
  MAX_FILE_NAME_LENGTH,
  mimeOf,
  PAPER,
  type EvidenceFile,
} from '@stepwell/domain/assessments/evidence';
import { Failure } from '@stepwell/domain/core/failure';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { factsOf } from './fileFacts';
import type { PickedFile } from './pickFiles';

/** In pixels. A page can be read at `longest`, but a scrolling screenshot needs its width, up to what a phone can draw. */
const SIDE = { longest: 2000, shortest: 1080, drawable: 16_000 };
const JPEG_QUALITY = 0.8;
const JPEG = { format: SaveFormat.JPEG, mime: 'image/jpeg', extension: '.jpg' } as const;
const PNG = { format: SaveFormat.PNG, mime: 'image/png', extension: '.png' } as const;
const FROM_CAMERAS = ['image/jpeg', 'image/heif'];

/** Decoding turns the photo upright, and saving writes its pixels alone, with no location or other tags. */
async function redraw(uri: string, mayBeClear: boolean) {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const { width, height } = upright;
  // A JPEG turns clear parts black. Only a browser can fill them first, so a phone keeps them in a PNG.
  const fills = mayBeClear && Platform.OS === 'web';
  if (fills) context.extent({ width, height, backgroundColor: PAPER });
  const { format, ...type } = mayBeClear && !fills ? PNG : JPEG;

  const [long, short] = [Math.max(width, height), Math.min(width, height)];
  const side = Math.min(SIDE.drawable, Math.max(SIDE.longest, Math.round((long * SIDE.shortest) / short)));
  if (long > side) context.resize(width > height ? { width: side } : { height: side });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  for (const bitmap of [image, upright, context]) bitmap.release();
  return { uri: saved.uri, ...type };
}

function named(name: string, extension: string): string {
  return `${name.replace(/\.\w{1,5}$/, '').slice(0, MAX_FILE_NAME_LENGTH - extension.length)}${extension}`;
}

async function checkedFacts({ name, uri }: PickedFile, filesBefore: number) {
  const facts = await factsOf(uri);
  const problem = fileProblem(name, facts, filesBefore);
  if (problem) throw new Failure('invalid', problem);
  return facts;
}

/** Checks a picked file by its content and makes it ready to send, or fails with the reason. */
export async function prepareFile(
  { name, uri }: PickedFile,
  filesBefore: number,
): Promise<PickedFile & Pick<EvidenceFile, 'mime' | 'sizeBytes'>> {
  const facts = await checkedFacts({ name, uri }, filesBefore);
  const mime = mimeOf(facts.start);
  if (mime === 'application/pdf') return { uri, name: named(name, '.pdf'), mime, sizeBytes: facts.sizeBytes };

  const photo = await redraw(uri, !FROM_CAMERAS.includes(mime ?? '')).catch((cause) => {
    throw new Failure('invalid', `This device cannot open ${name}. Save it as a JPEG, then try again.`, {
      cause,
    });
  });
  const { sizeBytes } = await checkedFacts({ name, uri: photo.uri }, filesBefore);
  return { uri: photo.uri, name: named(name, photo.extension), mime: photo.mime, sizeBytes };
}
