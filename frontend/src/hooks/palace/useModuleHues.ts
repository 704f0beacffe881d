import type { CourseOutline } from '@stepwell/domain/courses/outline';
import type { Palace } from '@stepwell/domain/palace/graph';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { hueOfModule } from '../../components/pathways/moduleLooks';
import { seriesHue, type HueName } from '../../theme/colours';
import { useLearner } from '../app/useLearner';
import { outlineQuery } from '../courses/useOutline';

export type HueOf = (moduleKey: string) => HueName;

const loaded = (queries: UseQueryResult<CourseOutline>[]) => queries.flatMap(({ data }) => data ?? []);

/** The Pathway screen's colour for each module. Without its course's outline, the order met decides. */
export function useModuleHues({ modules }: Palace): HueOf {
  const { server } = useLearner();
  const onPathways = modules.filter(({ concepts }) => concepts.some(({ pathwayId }) => pathwayId));
  const outlines = useQueries({
    queries: [...new Set(onPathways.map(({ courseId }) => courseId))].map((id) => outlineQuery(server, id)),
    combine: loaded,
  });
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
