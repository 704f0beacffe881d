import { startingPointSchema } from '@stepwell/domain/routes/startingPoint';
import { ACTIVITIES, ACTIVITY_IDS } from '@stepwell/domain/suggestions/activities';
import { careerMoves, whatYouBring } from '@stepwell/domain/suggestions/careerMoves';
import { listJobs } from '@stepwell/domain/suggestions/jobList';
import { inReadingOrder, jobsForYou, NO_FILTERS } from '@stepwell/domain/suggestions/jobsForYou';
import { NO_LIKES, strongestInterests } from '@stepwell/domain/suggestions/likes';
import {
  careerGoalReader,
  isTitle,
  isUndecided,
  namesQualification,
} from '@stepwell/domain/suggestions/namedJobs';
import { pastWorkOf, skillsToOffer, ticksToCarry } from '@stepwell/domain/suggestions/pastWork';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { careers, guideTo, plan, today } from './learners';

const start = startingPointSchema.parse({ statedOn: today });
const jobs = listJobs(careers.guides, {
  ...careers,
  courses: new Set(),
  start,
  marks: {},
  pastJobs: [],
  today,
});
const list = { jobs, skills: [...careers.skills.values()] };
const ids = (suggestions) => suggestions.map(({ job }) => job.id);
const liking = (...liked) => ({
  ...NO_LIKES,
  activities: Object.fromEntries(ACTIVITY_IDS.map((id) => [id, liked.includes(id) ? 'yes' : 'no'])),
});

describe('jobs for you', () => {
  it.each(ACTIVITY_IDS)('leads with work that involves %s, when only that is liked', (id) => {
    const { skills, liked } = ACTIVITIES[id];
    expect(skills.filter((skill) => !careers.skills.has(skill))).toEqual([]);
    expect(jobsForYou(jobs, liking(id))[0].reason).toBe(`You liked ${liked}.`);
  });

  it('names no favourite when every answer is the same', () => {
    expect(strongestInterests(liking('tools', 'drive', 'cook'))).toEqual(['making']);
    for (const likes of [NO_LIKES, liking(), liking(...ACTIVITY_IDS)])
      expect(strongestInterests(likes)).toEqual([]);
  });

  it('gives only true reasons, and keeps to the filters', () => {
    const answers = fc.dictionary(fc.constantFrom(...ACTIVITY_IDS), fc.constantFrom('no', 'maybe', 'yes'));
    const filtering = fc.record({
      earning: fc.boolean(),
      withinMonths: fc.constantFrom(null, 6, 24),
      conditions: fc.subarray(['quiet', 'routine', 'outdoors', 'alone'], { maxLength: 2 }),
    });
    fc.assert(
      fc.property(answers, filtering, (activities, filters) => {
        for (const { job, distance, reason } of jobsForYou(jobs, { ...NO_LIKES, activities }, filters).slice(
          0,
          20,
        )) {
          expect(job.conditions).toEqual(expect.arrayContaining(filters.conditions));
          expect(distance.months).toBeLessThanOrEqual(filters.withinMonths ?? Infinity);
          const cited = ACTIVITY_IDS.filter((id) => reason.startsWith(`You liked ${ACTIVITIES[id].liked}`));
          expect(cited.filter((id) => activities[id] !== 'yes')).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('counts time by the best route, or by a paid one for someone who wants to earn', () => {
    const monthsTo = (id, filters) =>
      jobsForYou(jobs, NO_LIKES, filters).find(({ job }) => job.id === id)?.distance.months;
    const { id } = jobs.find(({ distance, earningDistance }) => earningDistance?.months > distance.months);
    const { routes } = plan(id, {});
    const earning = { ...NO_FILTERS, earning: true };
    expect(monthsTo(id, NO_FILTERS)).toBe(routes[0].months);
    expect(monthsTo(id, earning)).toBe(routes.find((route) => route.earning === 'paid').months);
    expect(monthsTo('vet', earning)).toBeUndefined();
  });

  it('moves similar jobs up after a save, and down after "not for me"', () => {
    const place = (opinions) =>
      ids(jobsForYou(jobs, { ...liking('tools', 'faults', 'drive'), jobs: opinions })).indexOf(
        'gas-engineer',
      );
    expect(place({ plumber: 'saved' })).toBeLessThan(place({}));
    expect(place({ plumber: 'notForMe' })).toBeGreaterThan(place({}));
    expect(place({ plumber: null, 'no-such-job': 'saved' })).toBe(place({}));
  });

  it('hides a refused job, but moves nothing that has been read', () => {
    const read = ids(jobsForYou(jobs, liking('care'))).slice(0, 3);
    const likes = { ...liking('care'), jobs: { [read[2]]: 'notForMe' } };
    expect(ids(inReadingOrder(jobsForYou(jobs, likes), likes, read)).slice(0, 3)).toEqual(read);
    expect(ids(inReadingOrder(jobsForYou(jobs, likes), likes, []))).not.toContain(read[2]);
  });
});

describe('career moves', () => {
  const pastWork = (id) => [pastWorkOf({ title: guideTo(id).title, career: { guide: guideTo(id) } }, jobs)];
  const after = (id, opinions?) => careerMoves(list, pastWork(id), new Set(guideTo(id).skills), opinions);

  it('take a shop worker up, across and into other fields, and not to butchery', () => {
    const { up, sideways, fresh } = after('retail-assistant');
    expect(ids(up).slice(0, 2)).toContain('retail-supervisor');
    expect(sideways[0].job.id).toBe('customer-service-adviser');
    expect(new Set(fresh.map(({ job }) => job.field)).size).toBeGreaterThan(3);
    expect(
      ids([...up, ...sideways, ...fresh]).filter((id) => ['butcher', 'retail-assistant'].includes(id)),
    ).toEqual([]);
    const held = new Set(guideTo('retail-assistant').skills);
    expect(whatYouBring(list, pastWork('retail-assistant'), held).jobCount).toBeGreaterThan(30);
  });

  it('call a promotion a step up, though one median covers both jobs', () => {
    expect(ids(after('chef').up)).toContain('head-chef');
    expect(ids(after('chef', { 'head-chef': 'notForMe' }).up)).not.toContain('head-chef');
  });

  it('claim no skill that was not ticked', () => {
    const moves = Object.values(careerMoves(list, pastWork('chef'), new Set())).flat();
    expect(ids(moves).sort()).toEqual([...guideTo('chef').leadsTo].sort());
    expect(moves[0]).toMatchObject({ held: 0, reason: 'It is a usual next job after Chef.' });
  });

  it('give a job with no guide the skills of its kin to tick', () => {
    const past = pastWorkOf({ title: 'Forecourt attendant', soc: '7112' }, jobs);
    const held = new Set(skillsToOffer(past, list).map(({ id }) => id));
    expect(ids(careerMoves(list, [past], held).sideways)).toContain('retail-assistant');
  });

  it('carry ticks over from a job’s earlier list, unless the learner has answered since', () => {
    const job = {
      skills: [{ id: 'sell', heldThrough: [['old-sell']] }, { id: 'teamwork' }],
      listedSkills: ['old-sell', 'old-wrap'].map((id) => ({ id, essential: true })),
    };
    expect(ticksToCarry(job, { 'old-sell': true })).toEqual(['sell']);
    expect(ticksToCarry(job, { 'old-sell': true, 'old-wrap': true, sell: false })).toEqual(['teamwork']);
    expect(ticksToCarry({ ...job, listedSkills: [] }, {})).toEqual([]);
  });
});

describe('a career goal', () => {
  const read = careerGoalReader(careers.guides);

  it.each([
    ['become a nurse or move into IT support', ['nurse', 'it-support-technician']],
    ['plumber/electrician', ['plumber', 'electrician']],
    ['not sure, maybe nursing or welding', ['nurse', 'welder']],
    ['painter and decorator', ['painter-and-decorator']],
    ['I’m a chef but want to be a plumber', ['plumber']],
    ['from teacher to software developer', ['software-developer']],
    ['I want to work in a care home', ['adult-care-worker']],
    ['get into IT', ['it-support-technician']],
  ])('"%s" names %j', (goal, named) => {
    expect(read(goal).guides.map(({ id }) => id)).toEqual(named);
    expect(isUndecided(goal)).toBe(false);
  });

  it.each([
    'I don’t know yet',
    'earn more money',
    'support my family',
    'work from home',
    'anything but retail',
    'I want to travel',
    'building my confidence',
    'I don’t want to be a nurse or doctor',
    '',
  ])('"%s" names no job', (goal) => expect(read(goal).guides).toEqual([]));

  it('leaves a job with no guide to the search', () => {
    expect(read('dolphin trainer or beekeeper')).toEqual({
      guides: [],
      unknown: ['dolphin trainer', 'beekeeper'],
    });
    expect([isTitle('bee keeper', 'Beekeeper'), isTitle('electrican', 'Electrician')]).toEqual([true, true]);
    expect([isTitle('move', 'Mover'), isTitle('university', 'University lecturer')]).toEqual([false, false]);
  });

  it.each(["I don't know yet", 'No idea', 'not really sure'])('"%s" is undecided', (goal) =>
    expect(isUndecided(goal)).toBe(true),
  );

  it.each([
    ['get my GCSEs', true],
    ['pass my maths resit', true],
    ['Re-taking English', true],
    ['I need to pass maths', true],
    ['examiner', false],
    ['passenger assistant', false],
  ])('knows whether “%s” asks for a qualification', (goal, asks) =>
    expect(namesQualification(goal)).toBe(asks),
  );
});
