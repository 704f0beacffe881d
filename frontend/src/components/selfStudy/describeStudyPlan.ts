import { countOf, durationOf } from '@stepwell/domain/core/wording';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { Plan } from '@stepwell/domain/pathways/pathway';
import { sessionsPerWeek } from '@stepwell/domain/pathways/schedule';
import { calendarOf } from '@stepwell/domain/pathways/timetable';
import { sessionsBefore } from '@stepwell/domain/selfStudy/topics';
import { SELF_STUDY } from './studyWords';

function describeRoom(livePathway: LivePathway, plan: Plan): string {
  if (!plan.examDate) return 'There is no finish date. You decide when you are ready.';
  const topics = conceptsOf(livePathway.outline).length;
  const sessions = sessionsBefore(plan.examDate, livePathway.today, calendarOf(livePathway, plan), topics);
  return sessions < topics
    ? `You have ${countOf(sessions, 'session')} before your exam, and ${countOf(topics, 'topic')}.`
    : 'There is a session for every topic before your exam.';
}

/** Takes the place of a finish date, which Stepwell cannot know. */
export function describeStudyPlan(livePathway: LivePathway, plan: Plan) {
  const minutes = Math.round(sessionsPerWeek(plan) * plan.sessionMinutes);
  return {
    lead: SELF_STUDY,
    headline: minutes > 0 ? `${durationOf(minutes)} a week` : 'Choose a day',
    detail: describeRoom(livePathway, plan),
  };
}
