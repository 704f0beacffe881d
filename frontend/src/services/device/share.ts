import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { withSystemPage } from '../../utils/systemPage';
import type { NamedFile } from './namedFile';
import { SHARED_FOLDER } from './temporaryFiles';

/** In points. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Other apps show a shared file under its own name, so it needs a readable one. */
const inCache = (name: string) => new File(Paths.cache, SHARED_FOLDER, name.replace(/[^\w.-]+/g, '-'));

/** Opens the share sheet, from which a file can be saved or sent. */
export async function shareFile({
  name,
  mime,
  content,
}: NamedFile & { content: string | Uint8Array<ArrayBuffer> }): Promise<void> {
  const file = inCache(name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await withSystemPage(() => shareAsync(file.uri, { mimeType: mime, dialogTitle: name }));
}

async function bytesAt(address: string) {
  const response = await fetch(address);
  if (!response.ok) throw new Error(`The file could not be read (${response.status}).`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The same for a file on this device or on the server. */
export async function shareFileAt(address: string, file: NamedFile): Promise<void> {
  await shareFile({ ...file, content: await bytesAt(address) });
}

/** An address for a picture that a page to be printed can load. On iOS that page cannot read files. */
export async function printablePicture(address: string, { name, mime }: NamedFile): Promise<string> {
  const file = inCache(name);
  file.create({ overwrite: true, intermediates: true });
  file.write(await bytesAt(address));
  const base64 = await file.base64();
  file.delete();
  return `data:${mime};base64,${base64}`;
}

export async function shareAsPdf(html: string, name: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  await shareFile({ name, mime: 'application/pdf', content: await new File(uri).bytes() });
}
