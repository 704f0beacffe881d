import { expect, it } from 'vitest';
import { mergeJobs } from '../../catalogue/jobs/mergeJobs';
import { makeOccupationMatcher } from '../../catalogue/matching/occupationMatcher';

const occupation = (source, title, ...otherTitles) => ({
  ...{ id: title, source, title, otherTitles, sector: 4, level: null, isco: '7126' },
  ...{ keywords: [], description: '', tasks: [], entryRoutes: [] },
  skills: [{ id: 'pipes', name: 'Fit pipes', essential: true }],
});

function otherTitlesAfterMerging(...occupations) {
  const jobs = mergeJobs(occupations, new Map(), makeOccupationMatcher(occupations));
  return jobs.map(({ otherTitles }) => otherTitles);
}

it('gives a title to the UK index, however like it ESCO’s own title is', () => {
  expect(
    otherTitlesAfterMerging(
      occupation('esco', 'Hotel doorman', 'Doorman'),
      occupation('ons', 'Guard', 'Doorman'),
    ),
  ).toEqual([[], ['Doorman']]);
});

it('lets ESCO add no meaning to a title whose settings the UK index lists', () => {
  const [esco] = otherTitlesAfterMerging(
    occupation('esco', 'Petroleum engineer', 'Gas engineer', 'Oil engineer'),
    occupation('ons', 'Heating fitter', 'Gas engineer (domestic)'),
  );
  expect(esco).toEqual(['Oil engineer']);
});

it('does not take an activity for a job title', () => {
  expect(
    otherTitlesAfterMerging(occupation('standard', 'Dispense technician', 'Coding', 'Installer')),
  ).toEqual([['Installer']]);
});
