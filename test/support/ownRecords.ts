import { accountSchema } from '@stepwell/domain/account/account';
import { attemptSchema, newSubmission } from '@stepwell/domain/assessments/attempt';
import { evidenceEntrySchema } from '@stepwell/domain/assessments/evidenceEntry';
import { NO_CV, savedCvSchema } from '@stepwell/domain/cv/savedCv';
import { pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { declaredSkillsSchema } from '@stepwell/domain/profile/declaredSkills';
import { newProfile, profileSchema } from '@stepwell/domain/profile/profile';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { savedRouteSchema } from '@stepwell/domain/routes/savedRoute';
import { choiceTimesSchema } from '@stepwell/domain/sync/choices';
import { memoryAfterRecall, studyCardSchema } from '@stepwell/domain/selfStudy/cards';
import { topicRatingsSchema } from '@stepwell/domain/selfStudy/ratings';
import { likesSchema } from '@stepwell/domain/suggestions/likes';
import { aLog, aPathwayCourse } from './livePathways';
import { aStudyCard } from './studyCards';

export const anEntry = (id: string) => ({
  v: 1,
  id,
  pathwayId: 'pathway',
  title: 'Fridge check',
  addedAt: 1,
  localDate: '2027-01-11',
  evidence: [],
  skillIds: ['chill'],
  standardIds: [],
});

/**
 * Every record that a learner writes, with a sound example. `created` ones are written whole, and the others
 * are changed. `unchecked` names the lists of maps, which rules cannot look inside.
 */
export function ownRecords(uid: string, pathway = aPathwayCourse({ userId: uid }).pathway) {
  const submission = (id) =>
    newSubmission(
      pathway,
      { id: 'task', type: 'scenario' },
      { id, number: 1, briefVersion: 1, texts: ['My answer'], submittedAt: 1, localDate: '2027-01-11' },
    );
  const records = [
    {
      path: '',
      schema: accountSchema,
      sound: accountSchema.parse({
        v: 1,
        id: uid,
        email: '',
        displayName: 'Sam',
        role: 'learner',
        createdAt: 1,
      }),
    },
    { path: '/profile/main', schema: profileSchema, sound: newProfile(uid, 1) },
    {
      path: '/profile/route',
      schema: savedRouteSchema,
      sound: savedRouteSchema.parse({ v: 1, start: { statedOn: '2027-01-11' } }),
    },
    {
      path: '/profile/likes',
      schema: likesSchema,
      sound: { v: 1, activities: { tools: 'yes' }, jobs: { chef: 'saved' } },
    },
    { path: '/profile/cv', schema: savedCvSchema, sound: NO_CV },
    { path: '/profile/skills', schema: declaredSkillsSchema, sound: { v: 1, held: {} } },
    {
      path: '/choiceTimes/account',
      schema: choiceTimesSchema,
      sound: { v: 1, times: { '/displayName': 1 } },
    },
    { path: '/pathways/other', schema: pathwaySchema, sound: { ...pathway, id: 'other', status: 'draft' } },
    {
      path: '/sessionLogs/other',
      schema: sessionLogSchema,
      sound: aLog('other', '2027-01-11', [], {
        userId: uid,
        pathwayId: pathway.id,
        courseId: pathway.courseId,
      }),
      created: true,
      allowedChange: { retaken: true },
      unchecked: ['answers', 'messages'],
    },
    {
      path: '/evidenceEntries/new',
      schema: evidenceEntrySchema,
      sound: anEntry('new'),
      created: true,
      unchecked: ['evidence'],
    },
    {
      path: '/topicRatings/other',
      schema: topicRatingsSchema,
      sound: { v: 1, ratings: { cells: 'partly' } },
    },
    { path: '/studyCards/new', schema: studyCardSchema, sound: aStudyCard('new'), created: true },
    {
      path: '/studyCards/other',
      schema: studyCardSchema,
      sound: aStudyCard('other', { memory: memoryAfterRecall({ memory: null }, 'knew', 1) }),
    },
    {
      path: '/attempts/new',
      schema: attemptSchema,
      sound: submission('new'),
      created: true,
      unchecked: ['answers', 'evidence'],
    },
    {
      path: '/attempts/marked',
      schema: attemptSchema,
      sound: attemptSchema.parse({ ...submission('marked'), status: 'failed', score: 40 }),
      allowedChange: { dispute: { note: 'I did say that.' } },
    },
  ];
  return records.map((record) => ({ ...record, path: `users/${uid}${record.path}` }));
}
