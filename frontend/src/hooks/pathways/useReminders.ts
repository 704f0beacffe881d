import { upcomingReminders } from '@stepwell/domain/pathways/reminders';
import { stepReminders } from '@stepwell/domain/routes/reminders';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useGo } from '../../navigation/useGo';
import type { ReminderAccess } from '../../services/services';
import { useServices } from '../app/useServices';
import { useSettings } from '../app/useSettings';
import { useMyRoute } from '../routes/useMyRoute';
import { useSavedRoute } from '../routes/useSavedRoute';
import { useChoosePathway } from './useChosenPathway';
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

/** Gives the reminders that are due after a moment, or nothing until the plans have loaded. */
export function useRemindersAfter() {
  const livePathways = useLivePathways().data;
  const route = useMyRoute().data?.route;
  const marks = useSavedRoute().data?.marks;
  return useCallback(
    (now: Date) =>
      livePathways &&
      upcomingReminders(livePathways, now, route && marks && stepReminders(route, marks, now)),
    [livePathways, route, marks],
  );
}

/** Keeps the pending reminders in step with the plans and the route, and opens what a tapped one is about. */
export function useKeepReminders(): void {
  const { reminders } = useServices();
  const [{ reminders: wanted }] = useSettings();
  const { access } = useReminderAccess();
  const remindersAfter = useRemindersAfter();
  const choose = useChoosePathway();
  const go = useGo();

  useEffect(() => {
    const upcoming = access === 'granted' && remindersAfter(new Date());
    if (upcoming) void reminders.replaceAll(wanted ? upcoming : []);
  }, [reminders, remindersAfter, access, wanted]);

  useEffect(
    () =>
      reminders.watchTaps((pathwayId) => {
        if (pathwayId) return go.fromHome('Session', { pathwayId });
        choose(null, 'route');
        go.fromHome('Pathway');
      }),
    [reminders, go, choose],
  );
}
