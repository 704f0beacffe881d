import * as firstIcons from './firstIcons';

const importTheRest = () => import('./icons');

/** If the compiler refuses an Ionicons name, add it to icons.ts. */
export type IconName = keyof typeof firstIcons | keyof Awaited<ReturnType<typeof importTheRest>>;

const arrived: Partial<Record<IconName, { body: string }>> = { ...firstIcons };

export const shapesOf = (name: IconName) => arrived[name]?.body;

export async function loadIcons(): Promise<void> {
  Object.assign(arrived, await importTheRest());
}
