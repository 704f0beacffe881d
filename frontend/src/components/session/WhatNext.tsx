import { dayInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import type { Journey } from '@stepwell/domain/pathways/journey';
import type { RouteModule } from '@stepwell/domain/pathways/route';
import type { SessionSummary } from '@stepwell/domain/session/summary';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useToday } from '../../hooks/app/useToday';
import { useNextAction } from '../../hooks/pathways/useNextAction';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { RowBody } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { ASSESSMENT_LOOKS } from '../pathway/assessmentLooks';
import { RouteStrip } from '../pathway/RouteStrip';

function LessonsDone({ journey }: { journey: Journey }) {
  const action = useNextAction(journey);
  const words =
    journey.status === 'completed'
      ? { title: 'Pathway complete', detail: journey.pathway.title }
      : { title: 'Every lesson is done', detail: 'Pass the assessments to complete your pathway.' };
  return (
    <Card>
      <RowBody icon="trophy" hue="good" {...words} />
      <Button kind="secondary" {...action} />
    </Card>
  );
}

function ModuleDone({ journey: { pathway, progress }, module }: { journey: Journey; module: RouteModule }) {
  const go = useGo();
  const assessment = module.assessments.find(({ id }) => !progress.assessments[id]?.passedOn);
  return (
    <Card>
      <RowBody icon="ribbon" hue="good" title="Module finished" detail={module.title} />
      {assessment && (
        <Button
          kind="secondary"
          icon={ASSESSMENT_LOOKS[assessment.type].icon}
          label={`Open the ${ASSESSMENT_LOOKS[assessment.type].name.toLowerCase()}`}
          onPress={() => go.instead('Assessment', { pathwayId: pathway.id, assessmentId: assessment.id })}
        />
      )}
    </Card>
  );
}

/** What this sitting has opened up: the end of the lessons, the end of a module, or one more lesson. */
export function WhatNext({ journey, summary }: { journey: Journey; summary: SessionSummary }) {
  const go = useGo();
  const { smallRewards } = useTeachingPlan();
  const next = journey.segments[0]?.lessons[0];
  const finished = journey.route.modules.find(
    ({ status, lessons }) => status === 'done' && lessons.some(({ id }) => summary.newLessonIds.includes(id)),
  );
  if (!next) return finished && <LessonsDone journey={journey} />;
  return (
    <>
      {finished && <ModuleDone journey={journey} module={finished} />}
      {smallRewards && (
        <Card>
          <RowBody icon="flash" hue="pink" title="One more?" detail={next.title} />
          <Button
            kind="secondary"
            icon="play"
            label="Do one more lesson"
            onPress={() => go.instead('Session', { pathwayId: journey.pathway.id, lessonId: next.id })}
          />
        </Card>
      )}
    </>
  );
}

export function FinishDate({ journey }: { journey: Journey }) {
  const today = useToday();
  const next = journey.segments[0]?.lessons[0];
  if (!next) return null;
  return (
    <Section title="Your pathway">
      <Card>
        <RouteStrip journey={journey} />
        <RowBody
          title={`On course to finish by ${dayInWords(journey.finishDate, today)}`}
          detail={`${countOf(journey.route.lessonsLeft, 'lesson')} to go. Next: ${next.title}`}
        />
      </Card>
    </Section>
  );
}
