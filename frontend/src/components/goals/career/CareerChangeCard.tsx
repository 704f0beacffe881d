import { usePastJobs } from '../../../hooks/goals/usePastJobs';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { HeroCard } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Thumbnail } from '../../pictures/Picture';

export function CareerChangeCard() {
  const go = useGo();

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
        <Thumbnail name="bridge" size={84} />
      </Row>
      <Button
        kind="onHero"
        label={named ? 'See jobs close to me' : 'Add my past jobs'}
        onPress={() => go.to('CareerChange')}
      />
    </HeroCard>
  );
}
