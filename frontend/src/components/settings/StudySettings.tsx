import { sizeInWords } from '@stepwell/domain/core/bytes';
import { Linking } from 'react-native';
import { useSettings } from '../../hooks/app/useSettings';
import { useDownloadedBytes } from '../../hooks/downloads/useDownloadedBytes';
import { useReminderAccess } from '../../hooks/pathways/useReminders';
import { useNextReminder } from '../../hooks/settings/useNextReminder';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { SwitchRow } from '../kit/SwitchRow';

const REMINDERS = { icon: 'notifications', hue: 'amber', title: 'Reminders' } as const;

export function StudySettings() {
  const go = useGo();
  const [{ reminders }, change] = useSettings();
  const { access, ask } = useReminderAccess();
  const next = useNextReminder();
  const bytes = useDownloadedBytes();

  function switchReminders(on: boolean) {
    change({ reminders: on });
    if (on) void ask();
  }
  // A phone asks only once or twice. After that, the answer is in its own settings.
  async function allow() {
    if ((await ask()) === 'denied') await Linking.openSettings();
  }

  return (
    <Section title="Study">
      <ListCard>
        {access === 'unsupported' ? (
          <ListRow {...REMINDERS} detail="These come only in the phone app." />
        ) : (
          <SwitchRow
            {...REMINDERS}
            detail={
              reminders && access === 'granted' && next ? `Next: ${next}.` : 'At the times in your plan.'
            }
            value={reminders}
            onChange={switchReminders}
          />
        )}
        <ListRow
          icon="cloud-download"
          hue="blue"
          title="Downloads"
          detail={bytes > 0 ? `${sizeInWords(bytes)} ready with no internet.` : 'Learn with no internet.'}
          onPress={() => go.to('Downloads')}
        />
        <ListRow
          icon="bulb"
          hue="purple"
          title="More adjustments"
          detail="Change how lessons are taught."
          onPress={() => go.to('HowILearn')}
        />
      </ListCard>
      {reminders && access === 'denied' && (
        <Notice
          kind="warning"
          icon="notifications-off"
          message="Notifications are off for Stepwell, so no reminders will come."
          action={{ label: 'Allow notifications', onPress: () => void allow() }}
        />
      )}
    </Section>
  );
}
