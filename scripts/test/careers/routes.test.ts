import { gradesFor } from '@stepwell/domain/routes/marks';
import { entryInWords, lengthInWords, needsOf, payInWords } from '@stepwell/domain/routes/words';
import { expect, test } from 'vitest';
import { careers, guideTo, plan, today, withMark } from './learners';

const nothing = { age: '19-20', english: 'none', maths: 'none', highest: 'none' };
const grade3 = { age: '17', english: 'gcsePass', maths: 'gcseLow', highest: 'level1' };
const aLevels = { age: '24+', english: 'gcsePass', maths: 'gcsePass', highest: 'level3' };
const graduate = { ...aLevels, highest: 'degree' };

const way = (wayId, ...learner) => plan(...learner).routes.find((route) => route.wayId === wayId);
const step = (route, id) => route.milestones.find((milestone) => milestone.id === id);
const toDo = (route) =>
  route.milestones.filter(({ doneBy, kind }) => !doneBy && kind !== 'preparation').map(({ title }) => title);

test('someone of 17 with grade 3 in maths starts towards Electrician with maths, here', () => {
  const [best] = plan('electrician', grade3).routes;
  expect(best).toMatchObject({ wayId: 'apprenticeship', earning: 'paid', uncertain: false });
  expect(lengthInWords(best.months)).toBe('5 years');
  expect(best.startHere).toMatchObject({ title: 'Maths, level 2', course: 'functional-maths' });
  expect(best.nextOutside.action).toBe('Ask a college about a free maths exam');
  expect(best.milestones.map(({ id, status }) => `${id} ${status}`)).toEqual([
    'english-2 done',
    'maths-2 here',
    'site-safety here',
    'electrician_skills selfStudy',
    'electrician_find-apprenticeship elsewhere',
    'ST0152 elsewhere',
    'ecs-card elsewhere',
    'electrician_job elsewhere',
  ]);
});

test('the ladder fills the gap below a nursing degree, and checks come before placements', () => {
  expect(toDo(way('university', 'nurse', nothing))).toEqual([
    'English, level 1',
    'English, level 2',
    'Maths, level 1',
    'Maths, level 2',
    'GCSE Science',
    'Access to Higher Education Diploma',
    'Apply through UCAS',
    'Enhanced DBS check',
    'Medical check',
    'Nursing degree',
    'Register with the Nursing and Midwifery Council (NMC)',
    'Apply for jobs',
    'Nurse',
  ]);
  expect(toDo(way('university', 'nurse', grade3))).toContain('A levels, or another level 3');
});

test('a graduate has a shorter way, and someone who must earn gets a paid one', () => {
  const { routes, reason } = plan('nurse', graduate);
  expect([routes[0].wayId, reason]).toEqual(['graduate', 'Your degree makes this the quickest way.']);
  expect(routes[0].months).toBeLessThan(plan('nurse', nothing).routes[0].months - 12);
  expect(plan('nurse', aLevels).routes[0].wayId).toBe('university');
  expect(plan('nurse', { ...aLevels, needsToEarn: true }).routes[0].wayId).toBe('apprenticeship');
});

test('Functional Skills meets level 2, but not a need for the GCSE', () => {
  const start = { ...aLevels, maths: 'functional2' };
  expect(step(way('university', 'nurse', start), 'maths-2').status).toBe('done');
  expect(toDo(way('university', 'primary-school-teacher', start))).toContain('GCSE Maths');
});

test.each([
  [{}, 'Check what grades you have'],
  [{ ...graduate, highest: 'overseasDegree' }, 'Get your qualifications compared'],
])('a skipped or foreign answer is confirmed first: %o', (start, first) => {
  const [best] = plan('nurse', start).routes;
  expect([best.uncertain, toDo(best)[0]]).toEqual([true, first]);
});

test('a recorded result moves the route, and outranks a tick', () => {
  const maths = step(way('apprenticeship', 'electrician', nothing), 'maths-2');
  const after = (grade) => {
    expect(gradesFor(maths.id, careers.framework)).toContain(grade);
    const marks = withMark({}, maths, { ticked: true, result: { grade, on: today } });
    return toDo(way('apprenticeship', 'electrician', nothing, { marks })).filter((title) =>
      title.startsWith('Maths'),
    );
  };
  expect(after('U')).toEqual(['Maths, level 1', 'Maths, level 2']);
  expect(after('3')).toEqual(['Maths, level 2']);
  expect(after('4')).toEqual([]);
});

test('a qualification counts after a change of job, and an application does not', () => {
  const law = way('university', 'solicitor', aLevels);
  const marks = ['solicitor_ucas', 'solicitor_law-degree'].reduce(
    (made, id) => withMark(made, step(law, id), { ticked: true }),
    {},
  );
  expect(plan('primary-school-teacher', aLevels, { marks }).routes[0].wayId).toBe('graduate');
  expect(toDo(way('university', 'nurse', aLevels, { marks }))).toContain('Apply through UCAS');
});

test('an age limit is a wait, which shrinks as time passes', () => {
  const waitOn = (day) => step(plan('security-officer', grade3, { today: day }).routes[0], 'age-18')?.byMonth;
  expect([today, '2027-07-20', '2028-01-11'].map(waitOn)).toEqual([12, 6, undefined]);
});

test('age decides which ways are open, what they cost and whether they are funded', () => {
  expect(way('tLevel', 'electrician', nothing)).toBeUndefined();
  expect(way('college', 'electrician', grade3).cost).toMatch(/^Free under 19, plus about £/);
  expect(way('college', 'electrician', aLevels).cost).toMatch(/^Fees or a learner loan, plus about £/);
  expect(step(way('apprenticeship', 'solicitor', { ...aLevels, age: '18' }), 'ST0246').unfunded).toBeNull();
  expect(step(plan('solicitor', { ...aLevels, needsToEarn: true }).routes.at(-1), 'ST0246').unfunded).toMatch(
    /over 21/,
  );
});

test('a senior job goes through the junior one, unless the learner has done it', () => {
  const induction = 'Induction and the Care Certificate';
  expect(toDo(way('workingUp', 'senior-care-worker', nothing))).toContain(induction);
  expect(
    toDo(way('workingUp', 'senior-care-worker', nothing, { pastJobs: ['adult-care-worker'] })),
  ).not.toContain(induction);
});

test('a licence gained in an apprenticeship is not paid for again, but what it needs comes first', () => {
  expect(toDo(way('apprenticeship', 'lorry-driver', aLevels))).toEqual([
    'Full car driving licence',
    'Find an apprenticeship',
    'Apprenticeship: Large goods vehicle driver',
    'HGV driver',
  ]);
});

test('an employer’s check waits for an employer, and is not put before a degree', () => {
  expect(toDo(way('university', 'cyber-security-analyst', aLevels)).slice(-4, -1)).toEqual([
    'Cyber security or computer science degree',
    'Apply for jobs',
    'Background checks',
  ]);
});

test('a way’s own selection replaces looking for work, and an earlier job’s application names it', () => {
  for (const wayId of ['direct', 'apprenticeship'])
    expect(toDo(way(wayId, 'police-officer', aLevels)).filter((title) => title.startsWith('Find'))).toEqual(
      [],
    );
  expect(toDo(way('workingUp', 'retail-manager', nothing))[0]).toBe('Apply for jobs: Sales assistant');
});

test.each([
  ['shortCourse', 'airline-pilot', 'spare'],
  ['direct', 'writer', 'spare'],
  ['workingUp', 'tattoo-artist', 'unpaid'],
  ['direct', 'construction-labourer', 'paid'],
])('a way is paid only if the learner earns while learning: %s to %s is %s', (wayId, job, earning) => {
  expect(way(wayId, job, aLevels).earning).toBe(earning);
});

test('high fees count against a quick way, and a graduate is offered the way for graduates', () => {
  const [best, ...others] = plan('gas-engineer', nothing).routes;
  expect(best.wayId).toBe('apprenticeship');
  expect(others.some(({ months }) => months < best.months / 2)).toBe(true);
  expect(plan('data-analyst', graduate).routes[0].wayId).toBe('graduate');
});

test('facts are put in plain words', () => {
  expect([0.5, 9, 12, 18, 22, 66].map(lengthInWords)).toEqual([
    '2 weeks',
    '9 months',
    '1 year',
    '18 months',
    '2 years',
    '5½ years',
  ]);
  expect(payInWords({ pay: 39647 }, careers.framework)).toMatchObject({
    amount: '£40,000',
    source: expect.stringContaining('Office for National Statistics'),
  });
  expect(payInWords(guideTo('gp'), careers.framework).source).toContain('British Medical Association');
  expect(entryInWords(way('university', 'nurse', nothing).entry)).toEqual([
    'English, level 2',
    'Maths, level 2',
    'Science, GCSE grade 4',
    'A levels, or another level 3',
  ]);
  expect(
    needsOf(guideTo('security-officer'), careers.framework).map(({ need, title }) => `${need}: ${title}`),
  ).toEqual(['law: SIA licence', 'law: Be 18 or over', 'usual: Background checks']);
});
