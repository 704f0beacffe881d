import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { countIn, type MappedModule } from '@stepwell/domain/pathways/courseMap';
import { seriesHue, type HueName } from '../../theme/colours';

/** A module keeps its colour whatever order the learner puts it in. */
export function hueOfModule({ outline }: Pick<LivePathway, 'outline'>, moduleId: string): HueName {
  return seriesHue(outline.modules.findIndex(({ id }) => id === moduleId));
}

export const shareOfModule = (module: MappedModule) =>
  1 - countIn([module], 'toLearn') / module.lessons.length;
