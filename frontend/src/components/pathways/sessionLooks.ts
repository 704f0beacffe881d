import { countOf, factLine } from '@stepwell/domain/core/wording';
import type { DatedSession } from '@stepwell/domain/pathways/timetable';
import type { HueName } from '../../theme/colours';
import type { IconName } from '../kit/Icon';
import { ASSESSMENT_LOOKS } from './assessmentLooks';

export const SESSION_LOOKS: Record<DatedSession['kind'], { label: string; icon: IconName; hue: HueName }> = {
  lessons: { label: 'Lessons', icon: 'book', hue: 'accent' },
  assessment: { label: 'Assessment', icon: 'ribbon', hue: 'good' },
  practice: { label: 'Practice', icon: 'shuffle', hue: 'teal' },
  mock: { label: 'Mock paper', icon: 'document-text', hue: 'pink' },
};

export function describeSession(session: DatedSession): { title: string; detail: string } {
  switch (session.kind) {
    case 'lessons': {
      const { lessons, estMinutes } = session.segment;
      return {
        title: lessons[0]?.title ?? '',
        detail: factLine(countOf(lessons.length, 'lesson'), countOf(estMinutes, 'minute')),
      };
    }
    case 'practice':
      return { title: 'Mixed practice', detail: countOf(session.concepts.length, 'skill') };
    case 'mock':
      return {
        title: 'Mock paper',
        detail: factLine(session.part.title, countOf(session.minutes, 'minute')),
      };
    case 'assessment':
      return { title: session.assessment.title, detail: ASSESSMENT_LOOKS[session.assessment.type].name };
  }
}
