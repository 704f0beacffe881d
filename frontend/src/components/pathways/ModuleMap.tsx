import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { countIn, type MappedModule } from '@stepwell/domain/pathways/courseMap';
import { useState } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { FoldingRow } from '../kit/FoldingRow';
import { RowBody } from '../kit/ListRow';
import { PieceBar } from '../kit/ProgressBar';
import { PictureCard } from '../pictures/PictureCard';
import { hueOfModule, shareOfModule } from './moduleLooks';
import { MARKER_SIZE, ModuleMarker } from './ModuleMarker';
import { ModuleSteps } from './ModuleSteps';

const LINE = 5;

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
  const { ink, tint } = colours.hues[hue];
  const lessons = module.lessons.length;
  return (
    <>
      <Card style={{ padding: 0, gap: 0 }}>
        <View
          style={{
            borderRadius: radius.lg - 1,
            backgroundColor: module.status === 'locked' ? undefined : tint,
          }}
        >
          <FoldingRow
            leading={!cramped && <ModuleMarker status={module.status} hue={hue} />}
            title={module.title}
            detail={detail}
            open={unfolded}
            onChange={setChosen}
          >
            <PieceBar
              label={`${module.title} progress`}
              share={shareOfModule(module)}
              done={lessons - countIn([module], 'toLearn')}
              of={lessons}
              hue={hue}
            />
          </FoldingRow>
        </View>
        {unfolded && <ModuleSteps livePathway={livePathway} module={module} />}
      </Card>
      <View
        style={{
          width: LINE,
          height: space.lg,
          marginLeft: space.lg + (MARKER_SIZE - LINE) / 2,
          backgroundColor: module.status === 'done' ? ink : colours.raised,
        }}
      />
    </>
  );
}

/** The modules as stops on a line that ends at the goal. */
export function ModuleMap({ livePathway }: { livePathway: LivePathway }) {
  return (
    <View>
      {livePathway.courseMap.modules.map((module) => (
        <Stop key={module.id} livePathway={livePathway} module={module} />
      ))}
      <PictureCard name="summit" height={104}>
        <RowBody title="Your goal" detail={livePathway.pathway.title} />
      </PictureCard>
    </View>
  );
}
