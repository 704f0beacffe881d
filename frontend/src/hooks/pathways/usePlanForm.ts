import { zodResolver } from '@hookform/resolvers/zod';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { planSchema, type Plan } from '@stepwell/domain/pathways/pathway';
import { projectedEnd, TIMES_OF_DAY } from '@stepwell/domain/pathways/schedule';
import { useForm, useWatch } from 'react-hook-form';
import { useToast } from '../../components/kit/Toast';
import { useTeachingPlan } from '../adaptation/useTeachingPlan';
import { useSettings } from '../app/useSettings';
import { useToday } from '../app/useToday';
import { useChoosePathway } from './useChosenPathway';
import { useSavePathway } from './usePathwayActions';
import { useReminderAccess } from './useReminders';

const SAVED = {
  granted: 'Plan saved, and reminders are set.',
  denied: 'Plan saved without reminders, because notifications are off.',
  unsupported: 'Plan saved. Reminders come only in the phone app.',
  unwanted: 'Plan saved.',
};

/** The plan as it is being edited. Saving starts a draft, and asks to show reminders. */
export function usePlanForm({ pathway, sessionMinutes, courseMap }: LivePathway, onSaved: () => void) {
  const today = useToday();
  const { bestTime } = useTeachingPlan();
  const [settings] = useSettings();
  const reminders = useReminderAccess();
  const savePathway = useSavePathway();
  const choosePathway = useChoosePathway();
  const toast = useToast();
  const isDraft = pathway.status === 'draft';

  const { control, setValue, handleSubmit, formState } = useForm<Plan>({
    resolver: zodResolver(planSchema),
    defaultValues: {
      ...planSchema.parse(pathway),
      sessionMinutes,
      ...(isDraft && bestTime && { timeSlots: [TIMES_OF_DAY[bestTime]] }),
    },
  });
  const plan = useWatch({ control, compute: (values: Plan) => values });

  function change(changes: Partial<Plan>) {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field as keyof Plan, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  const save = handleSubmit(
    async (valid) => {
      const saved = await savePathway(pathway, {
        ...valid,
        projectedEnd: projectedEnd(today, courseMap.minutesLeft, valid),
        ...(isDraft && { status: 'active', startDate: today, heldConceptIds: pathway.heldConceptIds }),
      });
      if (!saved) return;
      choosePathway(pathway.id);
      onSaved();
      toast.show(SAVED[settings.reminders ? await reminders.ask() : 'unwanted']);
    },
    (errors) => toast.show(Object.values(errors)[0]?.message ?? 'Check your plan, then try again.'),
  );

  return {
    plan,
    change,
    save: () => void save(),
    errors: formState.errors,
    changed: formState.isDirty,
    saving: formState.isSubmitting,
  };
}
