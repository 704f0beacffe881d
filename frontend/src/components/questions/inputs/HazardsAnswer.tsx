import type { PlacedThing } from '@stepwell/domain/diagrams/scene/slots';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import { withPick } from '@stepwell/domain/questions/types/finding';
import { View } from 'react-native';
import { haptics } from '../../../services/device/haptics';
import { PALETTES } from '../../../theme/colours';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { SceneView } from '../../diagrams/scene/SceneView';
import { Icon } from '../../kit/Icon';
import { Stack } from '../../kit/Layout';
import { Touchable } from '../../kit/Touchable';
import type { AnswerProps } from '../answerProps';
import { Readout } from '../boards/Board';
import { hueOf, labelWith, VerdictIcon, verdictOn } from '../verdicts';

export function HazardsAnswer({ question, response, onChange, marking }: AnswerProps<ShownOf<'hazards'>>) {
  const { colours } = useTheme();

  function target({ thing, words, where }: PlacedThing) {
    const [chosen, verdict] = [response.includes(thing), verdictOn(thing, response, marking)];
    const isRinged = chosen || !!verdict;
    return (
      <Touchable
        role="checkbox"
        label={labelWith(verdict, words, where)}
        aria-checked={chosen}
        disabled={!!marking}
        onPress={() => {
          haptics.select();
          onChange(withPick(response, thing, question.count));
        }}
        style={{
          flex: 1,
          borderRadius: radius.lg,
          borderWidth: 3,
          // The picture is light in every theme.
          borderColor: isRinged ? PALETTES.light.hues[hueOf(verdict)].ink : 'transparent',
          borderStyle: verdict === 'missed' ? 'dashed' : 'solid',
        }}
      >
        {isRinged && (
          <View
            style={{
              position: 'absolute',
              top: 2,
              right: 2,
              borderRadius: radius.round,
              backgroundColor: colours.card,
            }}
          >
            {verdict ? (
              <VerdictIcon verdict={verdict} />
            ) : (
              <Icon name="alert-circle" size={24} tone="accent" />
            )}
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <Stack gap="sm" role="group" aria-label="The picture">
      <SceneView scene={question} over={target} />
      {!marking && <Readout text={`${response.length} of ${question.count} chosen`} />}
    </Stack>
  );
}
