import { SIGNATURE_BYTES, type FileFacts } from '@stepwell/domain/assessments/evidence';

export async function factsOf(uri: string): Promise<FileFacts> {
  const file = await (await fetch(uri)).blob();
  return { sizeBytes: file.size, start: new Uint8Array(await file.slice(0, SIGNATURE_BYTES).arrayBuffer()) };
}
