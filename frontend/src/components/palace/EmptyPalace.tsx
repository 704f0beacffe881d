import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { View } from 'react-native';
import { useChosenPathway } from '../../hooks/pathways/useChosenPathway';
import { useNextAction } from '../../hooks/pathways/useNextAction';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/metrics';
import { Button } from '../kit/Button';
import { Stack } from '../kit/Layout';
import { Screen } from '../shell/Screen';
import { Text } from '../kit/Text';
import { Sketch, type Figure } from './drawing/Sketch';
import { Sky } from './drawing/Sky';
import { TITLE } from './wording';

const HEADING = 'See your learning grow';
const MESSAGE =
  'Each concept you learn adds a light here. Links grow between them. One short session adds your first.';

const FIGURE: Figure = {
  width: 340,
  height: 360,
  hazy: true,
  // prettier-ignore
  orbs: [
    [170, 178, 27, 0], [86, 104, 15, 0], [168, 54, 9, 4], [258, 98, 16, 4], [298, 186, 8, 2],
    [250, 268, 17, 2], [166, 314, 9, 3], [84, 262, 16, 1], [40, 184, 8, 1],
  ],
  // prettier-ignore
  links: [
    [0, 1, 0.7], [0, 3, 0.5], [0, 5, 0.7], [0, 7, 0.5], [1, 2, 0.1], [2, 3, 0.1], [3, 4, 0.1],
    [4, 5, 0.2], [5, 6, 0.1], [7, 8, 0.2], [1, 8, 0.1], [0, 6, 0.1],
  ],
};

function NextButton({ livePathway }: { livePathway: LivePathway }) {
  return <Button {...useNextAction(livePathway)} />;
}

export function EmptyPalace() {
  const go = useGo();
  const { data, error } = useChosenPathway();
  return (
    <Screen
      title={TITLE}
      instruction="Press the button at the bottom to start. Come back here after your first session."
      speech={`${HEADING}. ${MESSAGE}`}
      footer={
        data?.livePathway ? (
          <NextButton livePathway={data.livePathway} />
        ) : (
          <Button
            label="Find a goal"
            icon="search"
            busy={!data && !error}
            onPress={() => go.to('GoalSearch')}
          />
        )
      }
    >
      <Sky style={{ flexGrow: 1, paddingBottom: space.xxl }}>
        <View style={{ flexGrow: 1, minHeight: 200 }}>
          <Sketch figure={FIGURE} />
        </View>
        <Stack gap="sm" style={{ paddingHorizontal: space.lg }}>
          <Text variant="title" level={2} centred>
            {HEADING}
          </Text>
          <Text tone="quiet" centred>
            {MESSAGE}
          </Text>
        </Stack>
      </Sky>
    </Screen>
  );
}
