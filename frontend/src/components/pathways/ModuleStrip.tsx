import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { hueOfModule, shareOfModule } from './moduleLooks';
import { ModuleMarker } from './ModuleMarker';

/** Stands for the modules that do not fit, so that the finish looks no nearer than it is. */
function MoreStops({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <Text variant="label" tone="quiet">
      +{count}
    </Text>
  );
}

/** The pathway as one line of pictures: the stops round the learner's place, then the finish. */
export function ModuleStrip({ livePathway }: { livePathway: LivePathway }) {
  const { colours, cramped } = useTheme();
  const stops = cramped ? 3 : 4;
  const { modules } = livePathway.courseMap;
  const done = modules.filter(({ status }) => status === 'done').length;
  const place = done === modules.length ? done : modules.findIndex(({ status }) => status !== 'done');
  const first = Math.max(0, Math.min(place - 1, modules.length - stops));
  return (
    <Row accessible role="img" aria-label={`${done} of ${modules.length} modules done`} gap="xs">
      {modules.slice(first, first + stops).map((module) => {
        const hue = hueOfModule(livePathway, module.id);
        return (
          <Fragment key={module.id}>
            <ModuleMarker status={module.status} hue={hue} />
            <View
              style={{
                flex: 1,
                height: 4,
                borderRadius: 2,
                overflow: 'hidden',
                backgroundColor: colours.raised,
              }}
            >
              <View
                style={{
                  height: 4,
                  width: `${100 * shareOfModule(module)}%`,
                  backgroundColor: colours.hues[hue].ink,
                }}
              />
            </View>
          </Fragment>
        );
      })}
      <MoreStops count={modules.length - first - stops} />
      <Icon name="flag" size={24} tone="amber" />
    </Row>
  );
}
