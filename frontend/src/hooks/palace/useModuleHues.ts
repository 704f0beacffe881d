import type { Palace } from '@stepwell/domain/palace/graph';
import { useMemo } from 'react';
import { hueOfModule } from '../../components/pathways/moduleLooks';
import { seriesHue, type HueName } from '../../theme/colours';
import { useOutlinesOf } from './useCorrectedConcepts';

export type HueOf = (moduleKey: string) => HueName;

/** The Pathway screen's colour for each module. Without its course's outline, the order met decides. */
export function useModuleHues({ modules, concepts }: Palace): HueOf {
  const outlines = useOutlinesOf(concepts);
  return useMemo(() => {
    const hues = new Map(
      modules.map(({ id, courseId, moduleId }, index) => {
        const outline = outlines.find((course) => course.id === courseId);
        return [id, outline ? hueOfModule({ outline }, moduleId) : seriesHue(index)];
      }),
    );
    return (moduleKey) => hues.get(moduleKey) ?? 'accent';
  }, [modules, outlines]);
}
