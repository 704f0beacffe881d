import { SIGNATURE_BYTES, type FileFacts } from '@stepwell/domain/assessments/evidence';
import { File, FileMode } from 'expo-file-system';

/** Reads only the first bytes, so a huge file is refused without being loaded. */
export async function factsOf(uri: string): Promise<FileFacts> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { sizeBytes: file.size, start: handle.readBytes(Math.min(file.size, SIGNATURE_BYTES)) };
  } finally {
    handle.close();
  }
}
