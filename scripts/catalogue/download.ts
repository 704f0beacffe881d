import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Failure } from '@stepwell/domain/core/failure';
import { REGISTER_FILE } from './sources/ofqual';
import { readSource, type SourceName } from './sources/readSources';
import { STANDARDS_FILE } from './sources/standardsFeed';

export interface Download {
  source: SourceName;
  file: string;
  url: string;
}

export const DOWNLOADS: Download[] = [
  {
    source: 'ofqual',
    file: REGISTER_FILE,
    url: 'https://downloads.find-a-qualification.services.ofqual.gov.uk/extracts/Qualifications.csv',
  },
  {
    source: 'skills-england',
    file: STANDARDS_FILE,
    url: 'https://skillsengland.education.gov.uk/api/apprenticeshipstandards',
  },
];

const TIME_ALLOWED_MS = 10 * 60_000;
/** The lookbehind leaves a JSON escape before an address, such as `\n` or `\u003e`, whole. */
const EMAIL_ADDRESS = /(?<=^|[^\w.+\\-]|\\[nrt\\]|\\u[\da-fA-F]{4})[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g;

async function fetchText(url: string): Promise<string> {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIME_ALLOWED_MS) });
  if (!response.ok) throw new Error(`the server answered ${response.status}`);
  return response.text();
}

/** Replaces the folder's copy of a source, but only with a whole one that can be read. People's addresses are dropped. */
export async function download({ source, file, url }: Download, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  const staging = await mkdtemp(join(folder, '.download-'));
  try {
    await writeFile(join(staging, file), (await fetchText(url)).replace(EMAIL_ADDRESS, ''));
    await readSource(source, staging);
    await mkdir(join(folder, source), { recursive: true });
    await rename(join(staging, file), join(folder, source, file));
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new Failure(
      'unavailable',
      `The download of ${url} failed or was cut off (${cause}). Any earlier copy is kept. Try again.`,
    );
  } finally {
    await rm(staging, { recursive: true });
  }
}
