import type { CourseOutline } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { courseForRevision, revisionStages } from '@stepwell/domain/session/start';
import { DEFAULT_TUTOR } from '@stepwell/domain/tutors/tutorId';
import { EmptyState } from '../../components/kit/EmptyState';
import { Waiting } from '../../components/kit/Loadable';
import { ReviseTopics } from '../../components/selfStudy/ReviseTopics';
import { SessionFrame } from '../../components/session/SessionFrame';
import { SessionPlayer } from '../../components/session/SessionPlayer';
import { useTeachingPlan } from '../../hooks/adaptation/useTeachingPlan';
import { useOutline } from '../../hooks/courses/useOutline';
import { useLivePathway } from '../../hooks/pathways/usePathways';
import { useProgress } from '../../hooks/progress/useProgress';
import { useSavedSession } from '../../hooks/session/useSavedSession';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

interface RevisionProps {
  conceptIds: string[];
  outline: CourseOutline;
  /** Missing when the concept came from a skills check, or its pathway was removed. */
  livePathway?: LivePathway;
}

function Revision({ conceptIds, outline, livePathway }: RevisionProps) {
  const pathway = livePathway?.pathway ?? null;
  const course = courseForRevision(outline, livePathway?.progress.lessonsDone ?? []);
  const saved = useSavedSession(
    `revision-${outline.id}`,
    {
      kind: 'revision',
      pathwayId: pathway?.id ?? null,
      courseId: outline.id,
      characterId: pathway?.characterId ?? DEFAULT_TUTOR,
      stages: revisionStages(conceptIds, course, useTeachingPlan()),
    },
    { outline, pathway },
  );
  const opened = saved.opening.data;
  if (opened)
    return <SessionPlayer opened={opened} saved={saved} course={course} livePathway={livePathway} />;
  return (
    <SessionFrame>
      <Waiting source={saved.opening} />
    </SessionFrame>
  );
}

function ExamPractice({ pathwayId, conceptIds }: { pathwayId: string; conceptIds: string[] }) {
  const source = useLivePathway(pathwayId);
  if (source.data)
    return <Revision conceptIds={conceptIds} outline={source.data.outline} livePathway={source.data} />;
  return (
    <SessionFrame>
      <Waiting source={source} />
    </SessionFrame>
  );
}

export function ReviseScreen({ route }: PropsOf<'Revise'>) {
  const { pathwayId, conceptIds } = route.params;
  if (!pathwayId) return <ReviseWhereMet route={route} />;
  return <ExamPractice key={conceptIds} pathwayId={pathwayId} conceptIds={conceptIds.split(',')} />;
}

/** A session belongs to one course, which is that of the first concept named. */
function ReviseWhereMet({ route: { params } }: PropsOf<'Revise'>) {
  const go = useGo();
  const progress = useProgress();
  const known = Object.values(progress.data?.concepts ?? {});
  const met = params.conceptIds.split(',').flatMap((wanted) => known.filter(({ id }) => id === wanted));
  const [first] = met;
  const outline = useOutline(first?.courseId ?? null);
  const livePathway = useLivePathway(first?.pathwayId ?? null);

  if (livePathway.data?.selfStudy)
    return <ReviseTopics pathwayId={livePathway.data.pathway.id} topicIds={met.map(({ id }) => id)} />;
  if (outline.data && (livePathway.data || livePathway.error || !first?.pathwayId)) {
    return (
      <Revision
        key={params.conceptIds}
        conceptIds={met.map(({ id }) => id)}
        outline={outline.data}
        livePathway={livePathway.data}
      />
    );
  }
  return (
    <SessionFrame>
      {progress.data && !first ? (
        <EmptyState
          icon="git-network"
          title="Nothing to revise here"
          message="You can revise a concept after you have met it. Your Mind Palace shows the ones that you have."
          action={{ label: 'Open my Mind Palace', onPress: () => go.to('MindPalace') }}
        />
      ) : (
        <Waiting source={first ? outline : progress} />
      )}
    </SessionFrame>
  );
}
