import { upcomingReminders } from '@stepwell/domain/pathways/reminders';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useGo } from '../../navigation/useGo';
import type { ReminderAccess } from '../../services/services';
import { useServices } from '../app/useServices';
import { useSettings } from '../app/useSettings';
import { useLivePathways } from './usePathways';

const ACCESS_KEY = ['reminderAccess'];

/** Whether this device lets Stepwell show reminders. It is checked again when the app returns from Settings. */
export function useReminderAccess() {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const check = (ask: boolean) => reminders.access({ ask }).catch((): ReminderAccess => 'unsupported');
  const { data: access } = useQuery({
    queryKey: ACCESS_KEY,
    queryFn: () => check(false),
    networkMode: 'always',
    staleTime: 0,
  });

  async function ask(): Promise<ReminderAccess> {
    const answer = await check(true);
    queryClient.setQueryData(ACCESS_KEY, answer);
    return answer;
  }
  return { access, ask };
}

/** Keeps the pending reminders in step with the plans, and opens today's session when one is tapped. */
export function useKeepReminders(): void {
  const { reminders } = useServices();
  const [{ reminders: wanted }] = useSettings();
  const { access } = useReminderAccess();
  const livePathways = useLivePathways().data;
  const go = useGo();

  useEffect(() => {
    if (livePathways && access === 'granted')
      void reminders.replaceAll(wanted ? upcomingReminders(livePathways, new Date()) : []);
  }, [reminders, livePathways, access, wanted]);

  useEffect(() => reminders.watchTaps((pathwayId) => go.fromHome('Session', { pathwayId })), [reminders, go]);
}
