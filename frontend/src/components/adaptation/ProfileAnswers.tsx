import { unnamedSupport } from '@stepwell/domain/adaptation/grounds';
import { listOf } from '@stepwell/domain/core/wording';
import { useProfile } from '../../hooks/profile/useProfile';
import { useGo } from '../../navigation/useGo';
import { NEED_WORDS, PREFERENCE_WORDS } from '../discover/profileWords';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';

export function ProfileAnswers() {
  const profile = useProfile();
  const { preferences, supportNeeds, careerGoal } = profile;
  const withNoNeed = unnamedSupport(profile).length > 0 ? 'Switches only' : 'None';
  const go = useGo();
  return (
    <Section title="What you told Stepwell">
      <ListCard>
        <ListRow
          title="How I like to learn"
          detail={listOf(preferences.map((preference) => PREFERENCE_WORDS[preference].title)) || 'Not chosen'}
          onPress={() => go.to('EditProfile', { part: 'preferences' })}
        />
        <ListRow
          title="Support"
          detail={listOf(supportNeeds.map((need) => NEED_WORDS[need].title)) || withNoNeed}
          onPress={() => go.to('EditProfile', { part: 'support' })}
        />
        <ListRow
          title="Career goal"
          detail={careerGoal || 'Not chosen'}
          onPress={() => go.to('EditProfile', { part: 'career' })}
        />
      </ListCard>
    </Section>
  );
}
