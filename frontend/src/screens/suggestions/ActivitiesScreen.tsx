import { clamp } from '@stepwell/domain/core/numbers';
import { ACTIVITIES, ACTIVITY_IDS } from '@stepwell/domain/suggestions/activities';
import { nextActivity, type ActivityAnswer, type Likes } from '@stepwell/domain/suggestions/likes';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Appear } from '../../components/kit/Appear';
import { Button } from '../../components/kit/Button';
import { HeroCard } from '../../components/kit/Card';
import { Waiting } from '../../components/kit/Loadable';
import { StepBar } from '../../components/kit/StepBar';
import { Text } from '../../components/kit/Text';
import { useFocusOnArrival } from '../../components/kit/useFocusOnArrival';
import { Screen } from '../../components/shell/Screen';
import { ActivityAnswers } from '../../components/suggestions/ActivityAnswers';
import { ActivityPicture } from '../../components/suggestions/pictures/ActivityPicture';
import { useLikes, useSaveLikes } from '../../hooks/suggestions/useLikes';
import { useGo } from '../../navigation/useGo';
import { useTheme } from '../../theme/useTheme';

const FRAME = {
  title: 'What you enjoy',
  instruction: 'Look at the picture. Then press No, Not sure or Yes.',
};
const ASK = 'Would you like to';
/** Two cards for each interest. */
const ENOUGH_TO_SUGGEST = 12;
/** The height that the header, the words and the answers take. */
const ROUND_THE_PICTURE = 380;

function Cards({ likes }: { likes: Likes }) {
  const go = useGo();
  const { answer } = useSaveLikes();
  const { textScale } = useTheme();
  const { height } = useWindowDimensions();
  const [place, setPlace] = useState(Math.max(0, nextActivity(likes)));
  const id = ACTIVITY_IDS[place] ?? 'tools';
  const question = `${ACTIVITIES[id].words}?`;
  const start = useFocusOnArrival(question);
  const finish = () => go.backTo('JobsForYou');

  async function say(said: ActivityAnswer) {
    if (!(await answer(id, said))) return;
    if (place + 1 < ACTIVITY_IDS.length) setPlace(place + 1);
    else finish();
  }

  return (
    <Screen
      {...FRAME}
      speech={`${ASK} ${question}`}
      autoplay
      back={place === 0 || (() => setPlace(place - 1))}
      footer={<ActivityAnswers given={likes.activities[id]} onAnswer={(said) => void say(said)} />}
    >
      <StepBar count={`${place + 1} of ${ACTIVITY_IDS.length}`} share={(place + 1) / ACTIVITY_IDS.length} />
      <Appear key={id}>
        <HeroCard>
          <ActivityPicture
            activity={id}
            height={clamp((height - ROUND_THE_PICTURE) * 0.62, 140, 300) / textScale}
          />
          <View ref={start} tabIndex={-1} collapsable={false} style={{ minHeight: 88 }}>
            <Text tone="onFill" centred>
              {ASK}
            </Text>
            <Text variant={textScale > 1.3 ? 'strong' : 'title'} tone="onFill" level={2} centred>
              {question}
            </Text>
          </View>
        </HeroCard>
      </Appear>
      <Text variant="small" tone="quiet" centred>
        You do not need to be good at it yet. There are no wrong answers.
      </Text>
      {Object.keys(likes.activities).length >= ENOUGH_TO_SUGGEST && (
        <Button kind="quiet" label="See my jobs now" onPress={finish} />
      )}
    </Screen>
  );
}

/** Each answer is saved at once, so the cards resume where they were left. */
export function ActivitiesScreen() {
  const likes = useLikes();
  if (likes.data) return <Cards likes={likes.data} />;
  return (
    <Screen {...FRAME} back>
      <Waiting source={likes} skeleton={[20, 400]} />
    </Screen>
  );
}
