import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { courseOf, lessonStages } from '@stepwell/domain/session/start';
import { useState } from 'react';
import { ModuleCheckOffer } from '../../components/adaptation/ModuleCheckOffer';
import { EmptyState } from '../../components/kit/EmptyState';
import { Waiting } from '../../components/kit/Loadable';
import { SessionFrame } from '../../components/session/SessionFrame';
import { SessionPlayer } from '../../components/session/SessionPlayer';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useLearner } from '../../hooks/app/useLearner';
import { useObservable } from '../../hooks/app/useObservable';
import { useNow } from '../../hooks/app/useToday';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { chosenLessonName, nextSessionName, useSavedSession } from '../../hooks/session/useSavedSession';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';
import { TopicScreen } from '../selfStudy/TopicScreen';

const NOT_OPEN = {
  icon: 'lock-closed',
  title: 'This lesson is not open yet',
  message: 'Your pathway shows which lessons come first.',
} as const;
const ALL_DONE = {
  icon: 'checkmark-done',
  title: 'Every lesson is done',
  message: 'Your pathway shows what comes next. You can take any lesson again from there.',
} as const;

function LessonSession({ livePathway, lessonId }: { livePathway: LivePathway; lessonId?: string }) {
  const { pathway, outline, courseMap, segments } = livePathway;
  const go = useGo();
  const { concepts } = useObservable(useLearner().progress);
  const course = courseOf(livePathway);
  const open = courseMap.modules.flatMap(({ status, lessons }) => (status === 'locked' ? [] : lessons));
  const lessons = lessonId ? open.filter(({ id }) => id === lessonId) : (segments[0]?.lessons ?? []);
  const stages = lessonStages(lessons, { course, concepts, plan: useTeachingPlan(), now: useNow() });
  // A lesson taken out of turn is saved apart, so that it never costs the learner their place in the next one.
  const [name] = useState(
    lessons[0]?.id === segments[0]?.id ? nextSessionName(pathway.id) : chosenLessonName(pathway.id),
  );
  const saved = useSavedSession(
    name,
    { kind: 'lesson', pathwayId: pathway.id, courseId: outline.id, characterId: pathway.characterId, stages },
    { outline, pathway },
  );

  const opened = saved.opening.data;
  if (opened?.stages.length)
    return <SessionPlayer opened={opened} saved={saved} course={course} livePathway={livePathway} />;
  return (
    <SessionFrame>
      {opened ? (
        <EmptyState
          {...(lessonId ? NOT_OPEN : ALL_DONE)}
          action={{ label: 'Open my pathway', onPress: () => go.to('Pathway') }}
        />
      ) : (
        <Waiting source={saved.opening} />
      )}
    </SessionFrame>
  );
}

export function SessionScreen({ route: { params } }: PropsOf<'Session'>) {
  const livePathway = useLivePathway(params.pathwayId);
  // A reminder opens this screen, whatever kind of pathway it is for.
  if (livePathway.data?.selfStudy) return <TopicScreen route={{ params }} />;
  if (livePathway.data && !params.lessonId)
    return (
      <ModuleCheckOffer key={params.pathwayId} livePathway={livePathway.data}>
        <LessonSession livePathway={livePathway.data} />
      </ModuleCheckOffer>
    );
  if (livePathway.data)
    return (
      <LessonSession
        key={`${params.pathwayId}/${params.lessonId}`}
        livePathway={livePathway.data}
        lessonId={params.lessonId}
      />
    );
  return (
    <SessionFrame>
      <Waiting source={livePathway} />
    </SessionFrame>
  );
}
