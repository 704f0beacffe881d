import { Adaptations } from '../../components/adaptation/Adaptations';
import { CHOICE_WORDS } from '../../components/adaptation/choiceWords';
import { MixUps } from '../../components/adaptation/MixUps';
import { MorePuzzles } from '../../components/adaptation/MorePuzzles';
import { ProfileAnswers } from '../../components/adaptation/ProfileAnswers';
import { ResetProfile } from '../../components/adaptation/ResetProfile';
import { Strengths } from '../../components/adaptation/Strengths';
import { WhatHelps } from '../../components/adaptation/WhatHelps';
import { DISCOVER_CARDS } from '../../components/discover/discoverCards';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/shell/Screen';
import { Text } from '../../components/kit/Text';
import { useTeaching } from '../../hooks/adaptation/useTeachingPlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { useGo } from '../../navigation/useGo';

const OPENING = 'What Stepwell changes for you, and why. You decide what stays on.';

export function HowILearnScreen() {
  const { discoverFinished, discoverCard } = useProfile();
  const leftPartWay = discoverCard > 0 && discoverCard < DISCOVER_CARDS.length;
  const { choices } = useTeaching();
  const go = useGo();
  const spoken = choices
    .filter(({ source }) => source !== 'none')
    .map(({ key, reason }) => `${CHOICE_WORDS[key].title}. ${reason}`);
  return (
    <Screen
      title="How I learn"
      instruction="Press a switch to turn a change on or off. Scroll down for your strengths and your answers."
      speech={[OPENING, ...spoken].join('\n\n')}
    >
      <Text tone="quiet">{OPENING}</Text>
      {(!discoverFinished || leftPartWay) && (
        <Notice
          message="You have not finished Discover. Your answers so far are saved."
          action={{ label: 'Finish Discover', onPress: () => go.fromHome('Discover') }}
        />
      )}
      <Adaptations />
      <WhatHelps />
      <MixUps />
      <Strengths>
        <MorePuzzles />
      </Strengths>
      <ProfileAnswers />
      <ResetProfile />
    </Screen>
  );
}
