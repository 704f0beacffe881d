import { Button } from '../../components/kit/Button';
import { Row, Stack } from '../../components/kit/Layout';
import { Screen } from '../../components/kit/Screen';
import { Tag } from '../../components/kit/Tag';
import { Text } from '../../components/kit/Text';
import { ReadingOptions } from '../../components/welcome/ReadingOptions';
import { WelcomeArt } from '../../components/welcome/WelcomeArt';
import { useGo } from '../../navigation/useGo';

const HEADLINE = 'What could you become?';
const PROMISE =
  'Choose a job or a UK qualification. Get a plan that fits your life and your mind. Take it one step at a time.';

export function WelcomeScreen() {
  const go = useGo();
  const footer = (
    <>
      <Button label="Get started" onPress={() => go.to('SignUp')} />
      <Button kind="quiet" label="I have an account" onPress={() => go.to('SignIn')} />
    </>
  );
  return (
    <Screen
      title="Stepwell"
      instruction="Press Get started to make an account."
      speech={`${HEADLINE} ${PROMISE}`}
      autoplay
      footer={footer}
    >
      <WelcomeArt />
      <Stack gap="sm">
        <Text variant="display" level={2}>
          {HEADLINE}
        </Text>
        <Text tone="quiet">{PROMISE}</Text>
      </Stack>
      <Row wrap gap="sm">
        <Tag hue="teal" icon="time" label="5-minute lessons" />
        <Tag hue="pink" icon="happy" label="12 AI tutors" />
        <Tag hue="amber" icon="cloud-offline" label="Offline" />
      </Row>
      <ReadingOptions />
    </Screen>
  );
}
