import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { modelMarker } from '@stepwell/backend/assessments/modelMarker';
import { modelForCommand } from '@stepwell/backend/model/environment';
import { seededRandom, shuffled } from '@stepwell/domain/core/random';
import { runCommand } from '../../runCommand';
import { evaluateMarker, parseMarkedAnswers } from './evaluate';
import { checkMarker, loadOwnAnswers } from './ownSet';

const USAGE = 'Usage: npm run eval:marking -- [FILE] [--split NAME] [--limit COUNT]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { split: { type: 'string' }, limit: { type: 'string' } },
  });
  const [file] = positionals;
  const limit = Number(values.limit ?? Infinity);
  if (!(limit >= 1)) throw new Error(USAGE);
  const model = modelForCommand(process.env);
  if (!model) throw new Error('This needs a real model. Set AI_BASE_URL, AI_MODEL and AI_API_KEY.');
  const marker = modelMarker(model);
  const sampleOf = <Answer>(all: Answer[]) => shuffled(all, seededRandom('marking')).slice(0, limit);

  if (!file) {
    const { lines, sound } = await checkMarker(marker, sampleOf(loadOwnAnswers()));
    console.log(lines.join('\n'));
    if (!sound) throw new Error('This model passed an answer that must not pass, or could not mark one.');
    return;
  }
  const answers = parseMarkedAnswers(readFileSync(file, 'utf8')).filter(
    ({ split }) => split === (values.split ?? split),
  );
  if (answers.length === 0) throw new Error(`${file} has no answers to mark.`);
  console.log((await evaluateMarker(marker, sampleOf(answers))).join('\n'));
});
