import type { ModuleOutline } from '../courses/outline';

type Module = Pick<ModuleOutline, 'id' | 'title' | 'requires'>;

/** The new order after a move, or why it is refused. */
export function moveModule(
  modules: readonly Module[],
  from: number,
  to: number,
): { moduleIds: string[] } | { refusal: string } {
  const order = [...modules];
  order.splice(to, 0, ...order.splice(from, 1));
  for (const [place, module] of order.entries()) {
    const needed = order.slice(place + 1).find(({ id }) => module.requires.includes(id));
    if (needed) return { refusal: `“${module.title}” builds on “${needed.title}”, so it has to come later.` };
  }
  return { moduleIds: order.map(({ id }) => id) };
}
