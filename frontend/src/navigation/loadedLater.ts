import { lazy, type FunctionComponent } from 'react';
import { loadIcons } from '../components/kit/iconShapes';

async function load() {
  const [later] = await Promise.all([import('../later'), loadIcons()]);
  return later;
}

export function loadedLater<Props>(
  pick: (later: Awaited<ReturnType<typeof load>>) => FunctionComponent<Props>,
) {
  return lazy(async () => ({ default: pick(await load()) }));
}

/** Fetches the rest while the first screen is being read. If this fails, the screen that needs it asks again. */
export function loadTheRest(): void {
  load().catch(() => {});
}
