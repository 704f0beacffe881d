import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { modelMarker } from '@stepwell/backend/assessments/marker';
import { modelForCommand } from '@stepwell/backend/model/environment';
import { seededRandom, shuffled } from '@stepwell/domain/core/random';
import { runCommand } from '../../runCommand';
import { evaluateMarker, parseMarkedAnswers } from './evaluate';

const USAGE = 'Usage: npm run eval:marking -- FILE [--split NAME] [--limit COUNT]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { split: { type: 'string' }, limit: { type: 'string' } },
  });
  const [file] = positionals;
  const limit = Number(values.limit ?? Infinity);
  if (!file || !(limit >= 1)) throw new Error(USAGE);
  const answers = parseMarkedAnswers(readFileSync(file, 'utf8')).filter(
    ({ split }) => split === (values.split ?? split),
  );
  if (answers.length === 0) throw new Error(`${file} has no answers to mark.`);
  const model = modelForCommand(process.env);
  if (!model) throw new Error('This needs a real model. Set AI_BASE_URL, AI_MODEL and AI_API_KEY.');

  const sample = shuffled(answers, seededRandom('marking')).slice(0, limit);
  console.log((await evaluateMarker(modelMarker(model), sample)).join('\n'));
});
