import type { Font } from '../core/wrapping';
import type { Palace } from './graph';
import { labelsOf } from './labels';
import { sceneOf, type Sight } from './scene';

const LARGE_PALACE = 80;
const FEWEST_NAMES = 5;
const LEAST_OPENING_SCALE = 0.5;

/**
 * The zoom from which concepts are drawn in place of modules or courses. A small palace is always open, so long as
 * there is room for names when it is all in sight.
 */
export function openingScale(
  palace: Palace,
  fit: Pick<Sight, 'positions' | 'camera' | 'view'>,
  font: Font,
): number {
  const count = palace.concepts.length;
  if (count <= LARGE_PALACE) {
    const open = sceneOf(palace, { ...fit, opensAt: 0, courses: [], isDue: () => false });
    if (labelsOf(open, fit.view, font).length >= Math.min(FEWEST_NAMES, Math.floor(count / 3))) return 0;
  }
  return Math.max(LEAST_OPENING_SCALE, fit.camera.scale * 1.3);
}
