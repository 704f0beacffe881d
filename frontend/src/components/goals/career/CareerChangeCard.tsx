import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePastJobs } from '../../../hooks/goals/usePastJobs';
import { useGo } from '../../../navigation/useGo';
import { useTheme } from '../../../theme/useTheme';
import { Button } from '../../kit/Button';
import { HeroCard } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';

/** Three steps with a flag on the last, and someone already on the second. */
export function HeadStart({ ink }: { ink: string }) {
  return (
    <Svg aria-hidden width={84} height={84} viewBox="0 0 84 84">
      <Rect x={0} y={66} width={26} height={18} rx={6} fill={ink} opacity={0.3} />
      <Rect x={29} y={50} width={26} height={34} rx={6} fill={ink} opacity={0.5} />
      <Rect x={58} y={34} width={26} height={50} rx={6} fill={ink} opacity={0.75} />
      <Circle cx={42} cy={38} r={8} fill={ink} />
      <Path
        d="M66 30V4l15 7-15 7"
        fill={ink}
        stroke={ink}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function CareerChangeCard() {
  const go = useGo();
  const { colours, cramped } = useTheme();
  const named = !!usePastJobs().pastJobs.data?.length;
  return (
    <HeroCard>
      <Row>
        <Stack grow gap="xs">
          <Text variant="heading" tone="onFill" level={2}>
            Changing career?
          </Text>
          <Text variant="small" tone="onFill">
            Your past jobs gave you skills. See which new jobs use them.
          </Text>
        </Stack>
        {!cramped && <HeadStart ink={colours.onFill} />}
      </Row>
      <Button
        kind="onHero"
        label={named ? 'See jobs close to me' : 'Add my past jobs'}
        onPress={() => go.to('CareerChange')}
      />
    </HeroCard>
  );
}
