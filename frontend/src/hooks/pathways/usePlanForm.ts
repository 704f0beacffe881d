import { zodResolver } from '@hookform/resolvers/zod';
import { runUpOf } from '@stepwell/domain/exams/runUp';
import { courseMapOf } from '@stepwell/domain/pathways/courseMap';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { planSchema, type Plan } from '@stepwell/domain/pathways/pathway';
import { TIMES_OF_DAY } from '@stepwell/domain/pathways/schedule';
import { promisedEnd } from '@stepwell/domain/pathways/timetable';
import { changedFields } from '@stepwell/domain/sync/choices';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToast } from '../../components/kit/Toast';
import { useTeachingPlan } from '../adaptation/useTeachingPlan';
import { useDraft } from '../app/useDraft';
import { useSettings } from '../app/useSettings';
import { useToday } from '../app/useToday';
import { useStepTaughtBy } from '../routes/useMyRoute';
import { useChoosePathway } from './useChosenPathway';
import { useSavePathway } from './usePathwayActions';
import { useReminderAccess } from './useReminders';

const SAVED = {
  granted: 'Plan saved, and reminders are set.',
  denied: 'Plan saved without reminders, because notifications are off.',
  unsupported: 'Plan saved. Reminders come only in the phone app.',
  unwanted: 'Plan saved.',
};

/** Where a plan would lead. With no days chosen, it has no end. */
function previewOf({ pathway, outline, progress, concepts, today, sessionMinutes }: LivePathway, plan: Plan) {
  const workload = {
    today,
    pathway,
    progress,
    outline,
    concepts,
    courseMap: courseMapOf(outline, { ...pathway, ...plan }, progress),
  };
  const isAsSaved =
    pathway.status !== 'draft' &&
    plan.pace === pathway.pace &&
    plan.sessionMinutes === sessionMinutes &&
    plan.weekdays.join() === pathway.weekdays.join();
  const saved = isAsSaved ? pathway.projectedEnd : undefined;
  const end = plan.weekdays.length > 0 ? promisedEnd(workload, plan, saved) : undefined;
  return { workload, timetable: runUpOf(workload, plan), end };
}
export type PlanPreview = ReturnType<typeof previewOf>;

/** The choices for a pathway that has not started, kept so that closing the app loses none. */
export const useUnstartedPlan = (pathwayId: string) => useDraft(`plan-${pathwayId}`, planSchema);

/** The plan as it is being edited. Saving starts a draft, and asks to show reminders. */
export function usePlanForm(livePathway: LivePathway) {
  const { pathway, sessionMinutes } = livePathway;
  const today = useToday();
  const { bestTime } = useTeachingPlan();
  const [settings] = useSettings();
  const reminders = useReminderAccess();
  const savePathway = useSavePathway();
  const choosePathway = useChoosePathway();
  const toast = useToast();
  const isOnRoute = !!useStepTaughtBy(pathway);
  const isDraft = pathway.status === 'draft';
  const [opened] = useState(pathway);
  const unstarted = useUnstartedPlan(pathway.id);
  const [restored] = useState(isDraft && unstarted.draft);
  const discard = () => void unstarted.save(null);

  const { control, setValue, getValues, handleSubmit, formState } = useForm<Plan>({
    resolver: zodResolver(planSchema),
    defaultValues: {
      ...planSchema.parse(pathway),
      sessionMinutes,
      ...(isDraft && bestTime && { timeSlots: [TIMES_OF_DAY[bestTime]] }),
      ...restored,
    },
  });
  const plan = useWatch({ control, compute: (values: Plan) => values });

  function change(changes: Partial<Plan>) {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field as keyof Plan, value, { shouldDirty: true, shouldValidate: true });
    }
    const { data: valid } = planSchema.safeParse(getValues());
    if (isDraft && valid) void unstarted.save(valid);
  }

  const submit = (onSaved: () => void) =>
    handleSubmit(
      async (valid) => {
        const edited = { ...valid, projectedEnd: previewOf(livePathway, valid).end };
        const saved = await savePathway(
          pathway,
          isDraft
            ? { ...edited, status: 'active', startDate: today, heldConceptIds: pathway.heldConceptIds }
            : changedFields<typeof edited>(opened, edited),
        );
        if (!saved) return;
        discard();
        choosePathway(pathway.id, isDraft && isOnRoute ? 'route' : 'modules');
        onSaved();
        toast.show(SAVED[settings.reminders ? await reminders.ask() : 'unwanted']);
      },
      (errors) => toast.show(Object.values(errors)[0]?.message ?? 'Check your plan, then try again.'),
    );

  return {
    plan,
    preview: previewOf(livePathway, plan),
    change,
    save: (onSaved: () => void) => void submit(onSaved)(),
    discard,
    errors: formState.errors,
    changed: formState.isDirty || !!restored,
    saving: formState.isSubmitting,
  };
}
