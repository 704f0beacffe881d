import type { Journey } from '@stepwell/domain/pathways/journey';
import { countIn, type RouteModule } from '@stepwell/domain/pathways/route';
import { seriesHue, type HueName } from '../../theme/colours';

/** A module keeps its colour whatever order the learner puts it in. */
export function hueOfModule({ outline }: Pick<Journey, 'outline'>, moduleId: string): HueName {
  return seriesHue(outline.modules.findIndex(({ id }) => id === moduleId));
}

export const shareOfModule = (module: RouteModule) =>
  1 - countIn([module], 'toLearn') / module.lessons.length;
