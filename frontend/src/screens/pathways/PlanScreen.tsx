import { dayInWords } from '@stepwell/domain/core/dateWords';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { offeredSessionLengths } from '@stepwell/domain/pathways/segments';
import { useState } from 'react';
import { Button } from '../../components/kit/Button';
import { DateTimeField } from '../../components/kit/DateTimeField';
import { Field } from '../../components/kit/Field';
import { LeaveGuard } from '../../components/kit/LeaveGuard';
import { Waiting } from '../../components/kit/Loadable';
import { describeStudyPlan } from '../../components/selfStudy/describeStudyPlan';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { Segmented } from '../../components/kit/Segmented';
import { DayPicker } from '../../components/pathways/plan/DayPicker';
import { DeadlineCheck } from '../../components/pathways/plan/DeadlineCheck';
import { describeFinish, FinishCard } from '../../components/pathways/plan/FinishCard';
import { ModuleOrder } from '../../components/pathways/plan/ModuleOrder';
import { PlanCalendar } from '../../components/pathways/plan/PlanCalendar';
import { describePace } from '../../components/pathways/plan/planWords';
import { TimePicker } from '../../components/pathways/plan/TimePicker';
import { SkillsCheckOffer } from '../../components/teams/SkillsCheckOffer';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useToday } from '../../hooks/app/useToday';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { usePlanForm, useUnstartedPlan } from '../../hooks/pathways/usePlanForm';
import { useStepTaughtBy } from '../../hooks/routes/useMyRoute';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const FRAME = {
  title: 'Your plan',
  instruction:
    'Choose your days, times, session length and pace, or keep the ones shown. Then press the button at the bottom.',
  back: true,
};

const PACES = [
  { value: 'light', label: 'Light' },
  { value: 'steady', label: 'Steady' },
  { value: 'intensive', label: 'Intensive' },
] as const;

function PlanForm({ livePathway }: { livePathway: LivePathway }) {
  const { pathway, courseMap, selfStudy } = livePathway;
  const go = useGo();
  const today = useToday();
  const { shortSessions, bestTime } = useTeachingPlan();
  const [dragging, setDragging] = useState(false);
  const [isNew] = useState(pathway.status === 'draft');
  const { plan, preview, change, save, discard, errors, changed, saving } = usePlanForm(livePathway);
  const isOnRoute = !!useStepTaughtBy(pathway);

  const lengths = offeredSessionLengths(shortSessions);
  const deadline = pathway.assignment?.dueDate ?? plan.examDate;
  const finish = selfStudy ? describeStudyPlan(livePathway, plan) : describeFinish(preview, plan);
  const deadlineCheck = deadline && !selfStudy && (
    <DeadlineCheck deadline={deadline} rhythm={plan} preview={preview} lengths={lengths} onChange={change} />
  );

  return (
    <Screen
      {...FRAME}
      speech={`Your plan for ${pathway.title}. ${finish.lead} ${finish.headline}. ${FRAME.instruction}`}
      scrollEnabled={!dragging}
      footer={
        <>
          <Button
            label={isNew ? 'Start my pathway' : 'Save my plan'}
            busy={saving}
            onPress={() => save(() => go.fromHome(isNew ? 'Home' : 'Pathway'))}
          />
          {isNew && isOnRoute && courseMap.lessonsLeft > 0 && (
            <Button
              kind="quiet"
              icon="play"
              label="Start a lesson now"
              disabled={saving}
              onPress={() => save(() => go.fromHome('Session', { pathwayId: pathway.id }))}
            />
          )}
        </>
      }
    >
      <FinishCard {...finish} pathway={pathway} />
      <Section title="Days">
        <Field label="Days" hideLabel error={errors.weekdays?.message}>
          <DayPicker value={plan.weekdays} onChange={(weekdays) => change({ weekdays })} />
        </Field>
      </Section>
      <Section title="Times" detail={bestTime ? `So far, you do best in the ${bestTime}.` : undefined}>
        <Field label="Times" hideLabel error={errors.timeSlots?.message}>
          <TimePicker value={plan.timeSlots} onChange={(timeSlots) => change({ timeSlots })} />
        </Field>
      </Section>
      <Section
        title="Session length and pace"
        detail={shortSessions ? 'Short sessions are on. You can change this in How I learn.' : undefined}
      >
        <Segmented
          label="Session length"
          options={lengths.map((value) => ({ value, label: `${value} min` }))}
          value={plan.sessionMinutes}
          onChange={(sessionMinutes) => change({ sessionMinutes })}
        />
        <Field label="Pace" hideLabel hint={describePace(plan)}>
          <Segmented label="Pace" options={PACES} value={plan.pace} onChange={(pace) => change({ pace })} />
        </Field>
      </Section>
      {pathway.assignment ? (
        <Section
          title={`Due ${dayInWords(pathway.assignment.dueDate, today)}`}
          detail={`Set by ${pathway.assignment.teamName}.`}
        >
          {deadlineCheck}
        </Section>
      ) : (
        <Section
          title="Exam date"
          detail={`Optional. ${selfStudy ? 'The top of this page then says whether each topic gets a session.' : 'Stepwell checks that your plan finishes in time.'}`}
        >
          <DateTimeField
            mode="date"
            label="Exam date"
            hideLabel
            earliest={today}
            error={errors.examDate?.message}
            value={plan.examDate}
            onChange={(examDate) => change({ examDate })}
          />
          {deadlineCheck}
          {plan.examDate && (
            <Button kind="quiet" label="Remove the date" onPress={() => change({ examDate: null })} />
          )}
          {plan.examDate && <SkillsCheckOffer pathwayId={pathway.id} />}
        </Section>
      )}
      {!selfStudy && preview.timetable.length > 0 && (
        <Section
          title="Your calendar"
          detail="An assessment follows its last lesson, so that day takes longer."
        >
          <PlanCalendar
            timetable={preview.timetable}
            deadline={
              deadline ? { date: deadline, label: pathway.assignment ? 'Due date' : 'Exam' } : undefined
            }
          />
        </Section>
      )}
      {!selfStudy && (
        <ModuleOrder
          modules={courseMap.modules}
          moduleIds={plan.moduleIds}
          onChange={(moduleIds) => change({ moduleIds })}
          onDragging={setDragging}
        />
      )}
      <LeaveGuard
        when={changed && !saving}
        message="Your changes to this plan are not saved."
        onLeave={discard}
      />
    </Screen>
  );
}

export function PlanScreen({ route }: PropsOf<'Plan'>) {
  const livePathway = useLivePathway(route.params.pathwayId);
  const { draft } = useUnstartedPlan(route.params.pathwayId);
  if (livePathway.data && draft !== undefined) return <PlanForm livePathway={livePathway.data} />;
  return (
    <Screen {...FRAME}>
      <Waiting source={livePathway} skeleton={[120, 72, 72, 120]} />
    </Screen>
  );
}
