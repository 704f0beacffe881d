import { dayInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import { deadlineAtRisk, type LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { MappedModule } from '@stepwell/domain/pathways/courseMap';
import type { SessionSummary } from '@stepwell/domain/session/summary';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useToday } from '../../hooks/app/useToday';
import { useNextAction } from '../../hooks/pathways/useNextAction';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { RowBody } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { ASSESSMENT_LOOKS } from '../pathways/assessmentLooks';
import { LateNotice } from '../pathways/LateNotice';
import { ModuleStrip } from '../pathways/ModuleStrip';

function LessonsDone({ livePathway }: { livePathway: LivePathway }) {
  const action = useNextAction(livePathway);
  const words =
    livePathway.status === 'completed'
      ? { title: 'Pathway complete', detail: livePathway.pathway.title }
      : { title: 'Every lesson is done', detail: 'Pass the assessments to complete your pathway.' };
  return (
    <Card>
      <RowBody icon="trophy" hue="good" {...words} />
      <Button kind="secondary" {...action} />
    </Card>
  );
}

function ModuleDone({
  livePathway: { pathway, progress },
  module,
}: {
  livePathway: LivePathway;
  module: MappedModule;
}) {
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

function NextModule({
  livePathway: { pathway },
  module,
}: {
  livePathway: LivePathway;
  module: MappedModule;
}) {
  const go = useGo();
  const check = () =>
    go.to('Placement', { courseId: pathway.courseId, pathwayId: pathway.id, moduleId: module.id });
  return (
    <Card>
      <RowBody
        icon="speedometer"
        hue="blue"
        title="Do you know some of the next module?"
        detail={module.title}
      />
      <Button kind="secondary" label="Check what I know" onPress={check} />
    </Card>
  );
}

/** What this session has opened up: the end of the lessons, the end of a module, or one more lesson. */
export function WhatNext({ livePathway, summary }: { livePathway: LivePathway; summary: SessionSummary }) {
  const go = useGo();
  const { smallRewards } = useTeachingPlan();
  const next = livePathway.segments[0]?.lessons[0];
  const finished = livePathway.courseMap.modules.find(
    ({ status, lessons }) => status === 'done' && lessons.some(({ id }) => summary.newLessonIds.includes(id)),
  );
  const coming = livePathway.courseMap.modules.find(({ lessons }) =>
    lessons.some(({ id }) => id === next?.id),
  );
  if (!next) return finished && <LessonsDone livePathway={livePathway} />;
  return (
    <>
      {finished && <ModuleDone livePathway={livePathway} module={finished} />}
      {finished && coming && livePathway.outline.builtIn && (
        <NextModule livePathway={livePathway} module={coming} />
      )}
      {smallRewards && (
        <Card>
          <RowBody icon="flash" hue="pink" title="One more?" detail={next.title} />
          <Button
            kind="secondary"
            icon="play"
            label="Do one more lesson"
            onPress={() => go.instead('Session', { pathwayId: livePathway.pathway.id, lessonId: next.id })}
          />
        </Card>
      )}
    </>
  );
}

export function FinishDate({ livePathway }: { livePathway: LivePathway }) {
  const today = useToday();
  const next = livePathway.segments[0]?.lessons[0];
  if (!next) return null;
  return (
    <Section title="Your pathway">
      <Card>
        <ModuleStrip livePathway={livePathway} />
        <RowBody
          title={`${deadlineAtRisk(livePathway) ? 'Your plan ends on' : 'On course to finish by'} ${dayInWords(livePathway.finishDate, today)}`}
          detail={`${countOf(livePathway.courseMap.lessonsLeft, 'lesson')} to go. Next: ${next.title}`}
        />
      </Card>
      <LateNotice livePathway={livePathway} />
    </Section>
  );
}
