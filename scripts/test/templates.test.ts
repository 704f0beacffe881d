import { sourcesIn } from '@stepwell/domain/courses/pools';
import { expect, it } from 'vitest';
import { contentCopy } from '../../test/support/contentCopy';
import { drawSample } from '../content/drawSample';
import { loadCourse } from '../content/loadCourse';

const RATIO = 'functional-maths/concepts/ratio.yaml';
const named = (items, id) => items.find((item) => item.id === id);

it('names the template and the field of each fault', () => {
  const content = contentCopy();
  content.edit(RATIO, ({ templates }) => {
    named(templates, 'mix').unti = 'kg';
    named(templates, 'difference').prompt = 'Share $totl.';
    templates.push({ ...named(templates, 'unit-cost'), id: 'spare' });
    for (const template of templates) if (template.difficulty === 3) template.pool = 'practice';
  });
  const faults = content.faults('functional-maths');
  expect(faults).toContain(`${RATIO}: templates[mix]: unti: There is no such field.`);
  expect(faults).toContain(`${RATIO}: templates[difference]: $totl is not set.`);
  expect(faults).toContain(`${RATIO}: templates[spare]: No lesson lists it`);
  expect(faults).toContain(`${RATIO}: questions: Its quiz needs 6`);
}, 300_000);

it('publishes each question in its own pool, and nothing sealed in an open part', () => {
  const content = contentCopy();
  content.edit(RATIO, ({ templates, questions }) => {
    templates.push({ ...named(templates, 'mix'), id: 'secret', pool: 'sealed' });
    questions.push({ ...named(questions, 'q4'), id: 'paper', pool: 'mock' });
  });
  const parts = content.load('functional-maths').parts.map(({ part }) => part);
  const kindsWith = (id) =>
    parts.filter((part) => JSON.stringify(part).includes(`ratio-${id}`)).map(({ kind }) => kind);
  expect([kindsWith('secret'), kindsWith('paper')]).toEqual([['sealed'], ['bank']]);
  const bank = parts.find(
    (part) => part.kind === 'bank' && named(sourcesIn(part), 'functional-maths-ratio-paper'),
  );
  expect(named(bank.questions, 'functional-maths-ratio-paper')).toBeUndefined();
});

it('samples varied practice, the same for the same seed', () => {
  const maths = loadCourse('functional-maths');
  const sample = (seed, count) => drawSample(maths, { count, seed, only: 'maths-ratio-' });
  const lines = sample('1', 110);
  expect(Object.keys(lines[0])).toEqual(['concept', 'type', 'prompt', 'answer']);
  expect(new Set(lines.map(({ prompt }) => prompt)).size).toBeGreaterThanOrEqual(99);
  expect(lines.filter(({ type }) => type.startsWith('choose')).length).toBeLessThanOrEqual(33);
  expect(sample('1', 5)).toEqual(lines.slice(0, 5));
  expect(sample('2', 5)).not.toEqual(lines.slice(0, 5));
});
