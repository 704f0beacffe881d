import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { loadCareers } from '../careers/loadCareers';
import { listBuiltInCourses } from '../content/loadCourse';
import { runCommand } from '../runCommand';
import { linkGoals } from './linkGoals';
import { makeAnswerer } from './searchAnswers';
import { readSources } from './sources/readSources';

const USAGE = 'Usage: npm run -s catalogue:search -- --from FOLDER < QUERIES.jsonl';

async function main(): Promise<void> {
  const { from } = parseArgs({ options: { from: { type: 'string' } } }).values;
  if (!from) throw new Error(USAGE);
  const answer = await makeAnswerer(
    linkGoals((await readSources(from)).sources, listBuiltInCourses(), loadCareers()),
  );
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await answer(line.trim())));
  }
}

runCommand(main);
