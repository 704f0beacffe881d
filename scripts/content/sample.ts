import { parseArgs } from 'node:util';
import { runCommand } from '../runCommand';
import { drawSample } from './drawSample';
import { loadCourse } from './loadCourse';

const MOST = 100_000;

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      count: { type: 'string', default: '20' },
      seed: { type: 'string', default: '1' },
      only: { type: 'string' },
    },
  });
  const [slug, ...others] = positionals;
  const count = Number(values.count);
  if (!slug || others.length > 0)
    throw new Error('Use: content:sample -- COURSE --count N --seed S --only TEXT');
  if (!Number.isInteger(count) || count < 1 || count > MOST)
    throw new Error(`--count is a whole number from 1 to ${MOST}.`);
  for (const line of drawSample(loadCourse(slug), { ...values, count })) console.log(JSON.stringify(line));
});
