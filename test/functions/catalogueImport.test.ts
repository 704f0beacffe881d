import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { promisify } from 'node:util';
import { readGoalDetail } from '@stepwell/backend/catalogue/reader';
import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, it, onTestFinished, vi } from 'vitest';
import { DOWNLOADS } from '../../scripts/catalogue/download';
import { importCatalogue } from '../../scripts/catalogue/importCatalogue';
import { serve } from '../../scripts/test/catalogue/localServer';
import { SAMPLE_FILES, writeFolder } from '../../scripts/test/catalogue/sampleSources';

it('with no folder named, downloads the sources and loads the emulator at the port offset', async () => {
  const { host } = await serve((response) => response.end(SAMPLE_FILES[response.req.url.slice(1)]));
  const local = DOWNLOADS.map((entry) => ({ ...entry, url: `http://${host}/${entry.source}/${entry.file}` }));
  const folder = writeFolder({});
  const log = vi.spyOn(console, 'log').mockReturnValue();
  vi.stubEnv('FIRESTORE_EMULATOR_HOST', undefined);
  onTestFinished(async () => {
    log.mockRestore();
    vi.unstubAllEnvs();
    rmSync(folder, { recursive: true });
    await deleteApp(getApp());
  });

  // Its own project leaves the seeded catalogue as it is.
  await importCatalogue(['--project', `demo-${randomUUID().slice(0, 8)}`], local, folder);

  expect(log.mock.lastCall[0]).toMatch(/^Loaded 8 qualifications[^]*Not in the folder: dfe-funded, esco/);
  const withdrawn = await readGoalDetail(getFirestore(), { goalType: 'qualification', goalRef: '9000002X' });
  expect(withdrawn.openInstead).toMatchObject([{ goalRef: '90000011' }]);
});

it('runs as the documented command, which bundles it', async () => {
  const folder = writeFolder(SAMPLE_FILES);
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const options = ['--from', folder, '--project', `demo-${randomUUID().slice(0, 8)}`];
  const { stdout } = await promisify(execFile)('npm', ['run', 'catalogue:import', '--', ...options]);
  expect(stdout).toMatch(/^Loaded \d+ qualifications/m);
}, 180_000);
