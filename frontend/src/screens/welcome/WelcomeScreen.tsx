import { Button } from '../../components/kit/Button';
import { Row, Stack } from '../../components/kit/Layout';
import { RowBody, spokenRow, type RowWords } from '../../components/kit/ListRow';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { TextLink } from '../../components/kit/TextLink';
import { ReadingOptions } from '../../components/welcome/ReadingOptions';
import { WelcomeArt } from '../../components/welcome/WelcomeArt';
import { useGo } from '../../navigation/useGo';

const HEADLINE = 'What could you become?';
const PROMISE = 'Find out, then get there one step at a time.';

const OFFERS: RowWords[] = [
  { icon: 'compass', hue: 'blue', title: 'Choose a goal', detail: 'A job, or a UK qualification.' },
  { icon: 'happy', hue: 'pink', title: 'Learn your way', detail: 'Short lessons, with twelve AI tutors.' },
  { icon: 'ribbon', hue: 'good', title: 'Prove it', detail: 'Build a record of what you can do.' },
];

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
      speech={[HEADLINE, PROMISE, ...OFFERS.map(spokenRow)].join('\n')}
      autoplay
      footer={footer}
    >
      <ReadingOptions />
      <WelcomeArt />
      <Stack gap="sm">
        <Text variant="display" level={2}>
          {HEADLINE}
        </Text>
        <Text tone="quiet">{PROMISE}</Text>
      </Stack>
      {OFFERS.map((offer) => (
        <RowBody key={offer.title} {...offer} />
      ))}
      <Row wrap gap="xl">
        <TextLink icon="shield-checkmark" label="Privacy" onPress={() => go.to('Privacy')} />
        <TextLink icon="help-buoy" label="Help" onPress={() => go.to('Help')} />
      </Row>
    </Screen>
  );
}
