import type { CourseOutline } from '@stepwell/domain/courses/outline';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { courseMapOf } from '@stepwell/domain/pathways/courseMap';
import { lessonsDoneElsewhere } from '@stepwell/domain/pathways/sharedLessons';
import type { LogContext } from '@stepwell/domain/progress/sessionEvent';
import { progressOn, type Progress } from '@stepwell/domain/progress/state';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useCourseParts } from '../courses/useCourseParts';
import { useOutline } from '../courses/useOutline';
import { useOpenPathways } from '../pathways/usePathways';
import { useProgress } from '../progress/useProgress';

function stillToLearn(outline: CourseOutline, pathway: Pathway | null, progress: Progress) {
  if (!pathway) return (conceptId: string) => !progress.concepts[conceptId]?.shownOn;
  const doneElsewhere = lessonsDoneElsewhere(outline, pathway, progress.pathways);
  const lessons = courseMapOf(
    outline,
    pathway,
    progressOn(progress, pathway.id),
    doneElsewhere,
  ).modules.flatMap((module) => module.lessons);
  return (conceptId: string) =>
    lessons.some((lesson) => lesson.conceptId === conceptId && lesson.state === 'toLearn');
}

/** Only skills that are still to learn are asked about: the whole course's, or one module's. */
export function usePlacementContext(
  courseId: string,
  pathwayId?: string,
  moduleId?: string,
): Loading<LogContext> {
  const outline = useOutline(courseId);
  const parts = useCourseParts(courseId, [{ kind: 'placement', id: courseId }]);
  const pathways = useOpenPathways();
  const progress = useProgress();
  const sources = [outline, parts, pathways, progress];
  if (!outline.data || !parts.data || !pathways.data || !progress.data)
    return loadingFrom<LogContext>(sources, undefined);

  const pathway = pathways.data.find((open) => open.id === pathwayId && open.courseId === courseId) ?? null;
  const isToLearn = stillToLearn(outline.data, pathway, progress.data);
  const module = outline.data.modules.find(({ id }) => id === moduleId);
  const questions = parts.data
    .flatMap((part) => part.questions)
    .filter(
      ({ conceptId }) =>
        isToLearn(conceptId) && (module?.concepts.some(({ id }) => id === conceptId) ?? true),
    );
  return loadingFrom(sources, {
    outline: outline.data,
    pathway,
    questions,
    checks: progress.data.summary.checks,
  });
}
