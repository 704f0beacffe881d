// The emulator runs any query, but Firestore refuses one that has no index.
import { sortSchema } from '@stepwell/domain/teams/views';
import { expect, it } from 'vitest';
import { fieldOverrides, indexes } from '../../firebase/firestore.indexes.json';
import { sourceFiles } from '../../test/support/sourceFiles';

/** Every query, by the file that makes it. `order` is also the field of a range. */
const QUERIES = {
  'backend/src/account/deleteAccount.ts': [{ from: 'deletions', order: 'begunAt' }],
  'backend/src/adaptation/histories.ts': [{ from: 'sessionLogs', order: 'endedAt' }],
  'backend/src/assessments/attempts.ts': [{ from: 'attempts', equal: ['pathwayId', 'assessmentId'] }],
  'backend/src/assessments/deleteEvidence.ts': [{ from: 'attempts', equal: ['assessmentId'] }],
  'backend/src/assessments/judgeWork.ts': [{ from: 'attempts', equal: ['assessmentId', 'status'] }],
  'backend/src/assessments/markQuiz.ts': [
    { from: 'attempts', equal: ['pathwayId', 'assessmentId', 'status'] },
  ],
  'backend/src/assessments/review.ts': [
    { from: 'attempts', group: true, equal: ['decision.reviewerId'] },
    { from: 'attempts', equal: ['pathwayId', 'assessmentId'], order: 'submittedAt', descending: true },
  ],
  'backend/src/catalogue/search/indexStore.ts': [{ from: 'searchPages', equal: ['prefixTokens'] }],
  'backend/src/courses/reports.ts': [{ from: 'mistakeReports', order: 'createdAt' }],
  'backend/src/courses/writing/functions.ts': [{ from: 'writingJobs', order: 'calledAt' }],
  'backend/src/courses/writing/job.ts': [{ from: 'writingJobs', equal: ['payer'] }],
  'backend/src/courses/writing/startTurn.ts': [{ from: 'writingJobs', equal: ['status'], order: 'rank' }],
  'backend/src/pathways/createPathway.ts': [{ from: 'pathways', equal: ['status'] }],
  'backend/src/pathways/hasWork.ts': [
    { from: 'attempts', equal: ['pathwayId'] },
    { from: 'evidenceEntries', equal: ['pathwayId'] },
    { from: 'studyCards', equal: ['pathwayId', 'removed'] },
  ],
  'backend/src/progress/answeredLessons.ts': [
    { from: 'sessionLogs', equal: ['pathwayId'], order: 'endedAt', descending: true },
  ],
  'backend/src/progress/catchUp.ts': [{ from: 'sessionLogs', equal: ['pendingSync'], order: 'endedAt' }],
  'backend/src/progress/countLog.ts': [{ from: 'pathways', equal: ['status'] }],
  'backend/src/progress/sharedLessons.ts': [{ from: 'pathwayProgress', equal: ['lessonsDone'] }],
  'backend/src/progress/syncProgress.ts': [
    { from: 'concepts', order: 'revision' },
    { from: 'pathwayProgress', order: 'revision' },
  ],
  'backend/src/teams/inspection.ts': [[], ['prefixes']].flatMap((equal) => [
    { from: 'completions', equal, order: ['sortName', 'completedOn'] },
    { from: 'observations', equal, order: ['sortName', 'observedOn'] },
  ]),
  'backend/src/teams/lifecycle.ts': [{ from: 'assignments', equal: ['withdrawnOn'] }],
  'backend/src/teams/listStandings.ts': [
    { from: 'standings', equal: ['prefixes'], order: 'sortName' },
    { from: 'standings', equal: ['prefixes', 'stage'], order: ['sortName', 'dueOn'] },
    ...sortSchema.options.flatMap((order) =>
      [false, true].flatMap((descending) => [
        { from: 'standings', order, descending },
        { from: 'standings', equal: ['stage'], order: [...new Set([order, 'dueOn'])], descending },
      ]),
    ),
  ],
  'backend/src/teams/managerViews.ts': [
    { from: 'members', order: 'sortName' },
    { from: 'members', equal: ['prefixes'], order: 'sortName' },
    { from: 'completions', order: 'completedOn' },
    { from: 'completions', equal: ['prefixes'], order: 'completedOn', descending: true },
  ],
  'backend/src/teams/members.ts': [{ from: 'leavers', group: true, equal: ['uid'] }],
  'backend/src/teams/carryOver.ts': [
    { from: 'pathways', equal: ['status'] },
    { from: 'attempts', equal: ['pathwayId', 'assessmentId'] },
  ],
  'backend/src/teams/readPeople.ts': [{ from: 'completions', equal: ['uid'] }],
  'backend/src/teams/trainingViews.ts': [{ from: 'leavers', equal: ['prefixes'], order: 'sortName' }],
  'backend/src/teams/waitingWork.ts': [
    { from: 'reviews', equal: ['uid'] },
    { from: 'reviews', equal: ['assignmentId'] },
  ],
  'backend/src/teams/paging.ts': ['members', 'standings', 'completions'].map((from) => ({
    from,
    equal: ['prefixes'],
  })),
  'backend/src/teams/renewals.ts': [
    { from: 'standings', order: 'renewOn' },
    { from: 'standings', group: true, order: 'renewOn' },
    { from: 'assignments', group: true, equal: ['delivered'] },
  ],
  'backend/src/teams/renewedPasses.ts': [{ from: 'completions', equal: ['uid'] }],
  'backend/src/teams/needHelp.ts': [
    { from: 'assignments', equal: ['withdrawnOn'] },
    { from: 'standings', equal: ['needsHelp'] },
  ],
  'backend/src/teams/reviews.ts': [{ from: 'reviews', order: 'submittedAt' }],
  'backend/src/teams/staff.ts': [{ from: 'teams', equal: ['managerId', 'otherManagerIds', 'assessorIds'] }],
  'backend/src/teams/signers.ts': [{ from: 'signers', group: true, equal: ['signerId'] }],
  'backend/src/teams/store.ts': [
    ...[false, true].map((group) => ({ from: 'observations', group, equal: ['uid'] })),
    { from: 'completions', group: true, equal: ['uid'] },
    { from: 'members', group: true, equal: ['uid'] },
    { from: 'assignments', order: 'createdAt', descending: true },
  ],
  'frontend/src/components/selfStudy/RecentStudy.tsx': [
    { from: 'sessionLogs', equal: ['pathwayId'], order: 'endedAt', descending: true },
  ],
  'frontend/src/hooks/selfStudy/useNotebook.ts': [{ from: 'studyCards', equal: ['pathwayId', 'removed'] }],
  'frontend/src/hooks/assessments/useAttempts.ts': [
    { from: 'attempts', equal: ['pathwayId'], order: 'submittedAt', descending: true },
    { from: 'attempts', equal: ['pathwayId', 'assessmentId'], order: 'submittedAt', descending: true },
  ],
  'frontend/src/hooks/exams/useWithExamsAhead.ts': [{ from: 'pathways', equal: ['id'] }],
  'frontend/src/hooks/exams/useWritingPaper.ts': [{ from: 'attempts', equal: ['id'] }],
  'frontend/src/hooks/pathways/usePathways.ts': [
    { from: 'pathways', equal: ['id'] },
    { from: 'pathways', equal: ['status'] },
    { from: 'pathways', equal: ['status'], order: 'createdAt', descending: true },
  ],
  'frontend/src/hooks/record/useRecord.ts': [{ from: 'attempts', equal: ['type', 'status', 'pathwayId'] }],
};

const fieldsOf = ({ equal = [], order = [] }) => equal.concat(order);
const LISTS = ['prefixes'];
const inComposite = (field) =>
  LISTS.includes(field.fieldPath) ? { fieldPath: field.fieldPath, arrayConfig: 'CONTAINS' } : field;

function isServed(query) {
  const queryScope = query.group ? 'COLLECTION_GROUP' : 'COLLECTION';
  const fields = fieldsOf(query).map((fieldPath) => ({
    fieldPath,
    order: !query.equal?.includes(fieldPath) && query.descending ? 'DESCENDING' : 'ASCENDING',
  }));
  if (query.equal && query.order) {
    const wanted = JSON.stringify({
      collectionGroup: query.from,
      queryScope,
      fields: fields.map(inComposite),
    });
    return indexes.some((index) => JSON.stringify(index) === wanted);
  }
  // Each field is indexed by itself within its collection, unless an override replaces that.
  return fields.every(({ fieldPath, order }) => {
    const override = fieldOverrides.find(
      (each) => each.collectionGroup === query.from && [fieldPath, '*'].includes(each.fieldPath),
    );
    return override
      ? override.indexes.some((index) => (index.order ?? order) === order && index.queryScope === queryScope)
      : !query.group;
  });
}

it('has an index for every query', () => {
  expect(
    Object.values(QUERIES)
      .flat()
      .filter((query) => !isServed(query)),
  ).toEqual([]);
  expect(isServed({ from: 'teams', equal: ['managerId'], order: 'name' })).toBe(false);
});

it('lists every field that the source filters or orders by', () => {
  const unlisted = sourceFiles('backend/src', 'frontend/src').flatMap(([file, text]) =>
    [
      ...text.matchAll(
        /(?:\.(?:where|orderBy)\(\s*'|newestBy: '|\bwhere: \{\s*(?:\.{3}[\w.]+,\s*)?)([\w.]+)/g,
      ),
    ]
      .filter(([, field]) => !QUERIES[file]?.flatMap(fieldsOf).includes(field))
      .map(([, field]) => `${file}: ${field}`),
  );
  expect(unlisted).toEqual([]);
});
