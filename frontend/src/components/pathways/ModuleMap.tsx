import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { countIn, type MappedModule } from '@stepwell/domain/pathways/courseMap';
import { useState } from 'react';
import { View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { FoldingRow } from '../kit/FoldingRow';
import { IconTile } from '../kit/IconTile';
import { Row, Stack } from '../kit/Layout';
import { RowBody } from '../kit/ListRow';
import { ProgressBar } from '../kit/ProgressBar';
import { hueOfModule, shareOfModule } from './moduleLooks';
import { MARKER_SIZE, ModuleMarker } from './ModuleMarker';
import { ModuleSteps } from './ModuleSteps';

function describeModule(module: MappedModule): string {
  if (module.status === 'locked') return `Opens after ${listOf(module.waitsFor)}`;
  return module.status === 'done'
    ? 'No lessons left'
    : `${countOf(countIn([module], 'toLearn'), 'lesson')} to go`;
}

function Stop({ livePathway, module }: { livePathway: LivePathway; module: MappedModule }) {
  const { colours, cramped } = useTheme();
  const [chosen, setChosen] = useState<boolean | null>(null);
  const unfolded = chosen ?? module.lessons.some(({ id }) => id === livePathway.segments[0]?.id);
  const hue = hueOfModule(livePathway, module.id);
  const detail = describeModule(module);
  return (
    <Row align="stretch">
      {!cramped && (
        <Stack gap="xs" align="center" style={{ paddingBottom: space.xs }}>
          <ModuleMarker status={module.status} hue={hue} />
          <View
            style={{
              flex: 1,
              width: 4,
              borderRadius: 2,
              backgroundColor: module.status === 'done' ? colours.hues[hue].ink : colours.raised,
            }}
          />
        </Stack>
      )}
      <Card style={{ flex: 1, padding: 0, gap: 0, marginBottom: space.lg }}>
        <FoldingRow title={module.title} detail={detail} open={unfolded} onChange={setChosen}>
          <ProgressBar label={`${module.title} progress`} share={shareOfModule(module)} hue={hue} />
        </FoldingRow>
        {unfolded && <ModuleSteps livePathway={livePathway} module={module} />}
      </Card>
    </Row>
  );
}

/** The modules as stops on a line that ends at the goal. */
export function ModuleMap({ livePathway }: { livePathway: LivePathway }) {
  return (
    <View>
      {livePathway.courseMap.modules.map((module) => (
        <Stop key={module.id} livePathway={livePathway} module={module} />
      ))}
      <RowBody
        leading={<IconTile icon="flag" hue="amber" size={MARKER_SIZE} />}
        title="Your goal"
        detail={livePathway.pathway.title}
      />
    </View>
  );
}
