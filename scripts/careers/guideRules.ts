import { guidesBefore, wayIdOf, type Guide, type OwnStep } from '@stepwell/domain/careers/guide';
import { OPPOSITE_CONDITIONS } from '@stepwell/domain/careers/vocabulary';
import { groupBy } from '@stepwell/domain/core/lists';
import { textKey } from '../catalogue/text/tidy';
import type { ContentFile, ContentFolder } from '../content/contentFolder';
import type { Careers } from './careers';
import { guideFile, ownStepsOf, stepsNamedBy } from './readGuide';

/** What a default could only guess. */
const MUST_STATE: Partial<Record<OwnStep['type'], (keyof OwnStep)[]>> = {
  apprenticeship: ['standard', 'level', 'months'],
  course: ['level', 'months'],
  tLevel: ['number'],
  training: ['months'],
  paidTraining: ['months'],
  work: ['months'],
  licence: ['link'],
};

const repeated = (ids: string[]) =>
  [...groupBy(ids, (id) => id).values()].flatMap(([, again]) => again ?? []);

function checkLists({ fault }: ContentFile, guide: Guide, { skills, framework, guides }: Careers): void {
  for (const field of ['skills', 'conditions', 'leadsTo'] as const) {
    for (const id of repeated(guide[field])) fault(field, `"${id}" is there twice.`);
  }
  for (const id of guide.skills) if (!skills.has(id)) fault('skills', `There is no shared skill "${id}".`);
  for (const id of guide.prepare) {
    if (framework.milestones[id]?.kind !== 'preparation')
      fault('prepare', `"${id}" is not a preparation milestone.`);
  }
  for (const pair of OPPOSITE_CONDITIONS) {
    if (pair.every((condition) => guide.conditions.includes(condition)))
      fault('conditions', `Choose ${pair.join(' or ')}.`);
  }
  if (guide.leadsTo.includes(guide.id)) fault('leadsTo', 'It names itself.');
  for (const id of guide.leadsTo) {
    if (!guides.some((other) => other.id === id)) fault('leadsTo', `There is no guide "${id}".`);
  }
}

/** A SOC code that ends in 9 gathers the jobs that fit nowhere else. */
function checkPay({ fault }: ContentFile, { id, soc, pay }: Guide, { guides }: Careers): void {
  const coversOthers = soc.endsWith('9') || guides.some((other) => other.soc === soc && other.id !== id);
  if (coversOthers && typeof pay === 'number')
    fault('pay', `${soc} covers other jobs too. Write { group: ${pay} }.`);
}

function checkSteps({ fault }: ContentFile, guide: Guide, { framework }: Careers): void {
  const ownNeeds = [...guide.law, ...guide.usual].flatMap((need) =>
    typeof need === 'string' ? [] : (need.id ?? []),
  );
  for (const { field, step } of stepsNamedBy(guide)) {
    for (const ref of typeof step === 'string' ? [step] : (step.includes ?? [])) {
      if (!framework.milestones[ref] && !ownNeeds.includes(ref))
        fault(field, `There is no milestone "${ref}".`);
    }
  }
  for (const { field, step } of ownStepsOf(guide)) {
    for (const name of MUST_STATE[step.type] ?? [])
      if (step[name] === undefined) fault(field, `State its ${name}.`);
    if (step.cost && !framework.funding.costs[step.cost])
      fault(`${field}.cost`, `There is no cost "${step.cost}".`);
  }
}

function checkWays({ fault }: ContentFile, guide: Guide, { guides, framework }: Careers): void {
  for (const id of repeated(guide.ways.map(wayIdOf)))
    fault('ways', `Two ways are "${id}". Give one an id and a name.`);
  if (guide.ways.every(({ kind, uncommon }) => uncommon || framework.wayKinds[kind].upToAge)) {
    fault('ways', 'Give a usual way in that is open to adults.');
  }
  for (const [place, { id, name, from }] of guide.ways.entries()) {
    if (id && !name) fault(`ways[${place + 1}]`, 'A way with its own id needs a name.');
    if (from && !guides.some((other) => other.id === from.job))
      fault(`ways[${place + 1}].from`, `There is no guide "${from.job}".`);
  }
  if (guidesBefore(guide, guides).includes(guide))
    fault('ways', 'The jobs that come first lead back to this one.');
}

/** A name belongs to one guide, so that a search for it has one answer. */
function checkNames(folder: ContentFolder, guides: Guide[]): void {
  const uses = guides.flatMap(({ id, title, names }) => [title, ...names].map((name) => ({ id, name })));
  for (const same of groupBy(uses, ({ name }) => textKey(name)).values()) {
    for (const { id, name } of same) {
      const other = same.find((use) => use.id !== id);
      if (other) folder.open(guideFile(id)).fault('names', `"${name}" is also a name in ${other.id}.yaml.`);
    }
  }
}

export function checkGuides(folder: ContentFolder, careers: Careers): void {
  for (const guide of careers.guides) {
    for (const rule of [checkLists, checkPay, checkSteps, checkWays])
      rule(folder.open(guideFile(guide.id)), guide, careers);
  }
  checkNames(folder, careers.guides);
}
