import { coloursOf, type PalaceCourse } from '@stepwell/domain/palace/courses';
import type { Palace } from '@stepwell/domain/palace/graph';
import { useMemo } from 'react';
import { SERIES, type HueName } from '../../theme/colours';

export type HueOf = (moduleKey: string) => HueName;

/** The usual series has seven colours. A palace often needs more, so it has every hue there is. */
const HUES: HueName[] = [...SERIES, 'neutral', 'danger'];
export const palaceHue = (place: number) => HUES[place % HUES.length] ?? 'accent';

export function useModuleHues({ modules }: Palace, courses: PalaceCourse[]): HueOf {
  return useMemo(() => {
    const colours = coloursOf(modules, courses);
    return (moduleKey) => palaceHue(colours.get(moduleKey) ?? 0);
  }, [modules, courses]);
}
