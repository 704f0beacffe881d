import { readdirSync, readFileSync, rmSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { download, DOWNLOADS } from '../../catalogue/download';
import { connectTo } from '../../catalogue/target';
import { serve } from './localServer';
import { SAMPLE_FILES, writeFolder } from './sampleSources';
import { STANDARDS } from './sampleWork';

const REGISTER_PATH = 'ofqual/Qualifications.csv';
const register = SAMPLE_FILES[REGISTER_PATH] ?? '';

async function downloadFrom(source: string, respond: (response: ServerResponse) => void) {
  const { host } = await serve(respond);
  const folder = writeFolder({ [REGISTER_PATH]: 'the earlier copy' });
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const wanted = DOWNLOADS.filter((entry) => entry.source === source);
  return {
    done: Promise.all(wanted.map((entry) => download({ ...entry, url: `http://${host}` }, folder))),
    read: (path: string) => readFileSync(join(folder, path), 'utf8'),
    list: () => readdirSync(folder),
  };
}

describe('a download', () => {
  it('replaces the earlier copy', async () => {
    const { done, read } = await downloadFrom('ofqual', (response) => response.end(register));
    await done;
    expect(read(REGISTER_PATH)).toBe(register);
  });

  it('drops people’s e-mail addresses and leaves valid JSON', async () => {
    const feed = STANDARDS.map((standard) => ({
      ...standard,
      contact: 'Ask Jo:\njo.bloggs@example.test or al@example.test',
    }));
    const { done, read } = await downloadFrom('skills-england', (response) =>
      response.end(JSON.stringify(feed)),
    );
    await done;
    expect(JSON.parse(read('skills-england/apprenticeshipstandards.json'))[0].contact).toBe('Ask Jo:\n or ');
  });

  it.each<[string, (response: ServerResponse) => void]>([
    [
      'is cut off between two rows',
      (response) => {
        response.writeHead(200, { 'content-length': register.length });
        response.write(register.slice(0, register.lastIndexOf('\n') + 1), () => response.destroy());
      },
    ],
    [
      'is cut off with no stated length',
      (response) => response.write(register.slice(0, -40), () => response.destroy()),
    ],
    ['is refused', (response) => response.writeHead(503).end()],
    ['is a web page', (response) => response.end('<html>Down for maintenance</html>')],
  ])('keeps the earlier copy when it %s', async (_case, respond) => {
    const { done, read, list } = await downloadFrom('ofqual', respond);
    await expect(done).rejects.toThrow(/failed or was cut off .* earlier copy is kept/);
    expect(read(REGISTER_PATH)).toBe('the earlier copy');
    expect(list()).toEqual(['ofqual']);
  });
});

it('says in one line that the emulator is not running', async () => {
  const { host } = await serve((response) => response.destroy());
  vi.stubEnv('FIRESTORE_EMULATOR_HOST', host);
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(connectTo('demo-stopped')).rejects.toThrow(
    `The Firestore emulator is not running at ${host}. Start it with "npm run dev".`,
  );
});
