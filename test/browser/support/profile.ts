import type { Page } from '@playwright/test';
import { ownRef } from '@stepwell/backend/core/documents';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { makeSyncProgress } from '@stepwell/backend/progress/syncProgress';
import { PROFILE_PATH, type Profile } from '@stepwell/domain/profile/profile';
import { sessionLogPath } from '@stepwell/domain/progress/sessionLog';
import { startPathway } from '../../../dev/seed/pathways';
import { nextSegmentLog } from '../../../dev/seed/study';
import { daysFromToday, expect, ports } from './fixtures';

const SITTINGS = 16;

/** Waits for the outbox to bring the server's copy of the profile to these values. */
export function expectStoredProfile(
  { uid }: Pick<Caller, 'uid'>,
  fields: Partial<Record<keyof Profile, unknown>>,
) {
  return expect
    .poll(async () => (await ownRef(ports.db, uid, PROFILE_PATH).get()).data())
    .toEqual(expect.objectContaining(fields));
}

/** Presses the checkbox, radio or switch whose label starts with these words. */
export function pick(page: Page, role: 'checkbox' | 'radio' | 'switch', words: string) {
  return page.getByRole(role, { name: new RegExp(`^${words}`) }).click();
}

/** Sittings, counted by the real reducer, in which answers are right only after a worked example. */
export async function studyBestWithExamples(caller: Caller) {
  const log = await nextSegmentLog(
    ports,
    await startPathway(ports, caller, 'food-safety'),
    daysFromToday(-1),
  );
  const answers = log.answers.map((answer, place) => {
    const response = place === 0 ? [] : answer.response;
    return { ...answer, response, afterExample: response.length > 0 };
  });
  const ids = Array.from({ length: SITTINGS }, (_, place) => `${log.id}-${place}`);
  await Promise.all(
    ids.map((id) => ownRef(ports.db, caller.uid, sessionLogPath(id)).create({ ...log, id, answers })),
  );
  await makeSyncProgress(ports).run(caller, { sinceRevision: 0 });
}
