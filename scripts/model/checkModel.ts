import type { ModelSettings } from '@stepwell/backend/model/chatCompletion';
import { Outage } from '@stepwell/backend/model/failures';
import type { Model, ModelReply } from '@stepwell/backend/model/model';
import { openAiModel } from '@stepwell/backend/model/openAiModel';
import { sumBy } from '@stepwell/domain/core/numbers';
import { CONTEXT_NEEDED, fieldsWorthAdding, readLongPrompt } from './probes';
import { SAMPLE_JOBS } from './sampleJobs';

const CONTEXT = 'Context';
const RAISE_CONTEXT = `Give the model a context of at least ${CONTEXT_NEEDED} tokens, and more if it reasons. For Ollama, start its server with OLLAMA_CONTEXT_LENGTH=16384.`;
const LIFT_LIMIT =
  'A reply was cut off. Reasoning counts against a token limit, so remove or raise any in AI_EXTRA_FIELDS. If there is none, set one above the provider’s default.';
const OTHER_MODEL =
  'The endpoint answers, but its work was not usable. Try again, or choose a more able model.';

interface Trial {
  name: string;
  seconds: number;
  replies: ModelReply[];
  error: Error | null;
}

async function tryJob(name: string, job: (model: Model) => Promise<unknown>, model: Model): Promise<Trial> {
  const replies: ModelReply[] = [];
  const reply: Model['reply'] = async (...request) => {
    const next = await model.reply(...request);
    replies.push(next);
    return next;
  };
  const started = performance.now();
  const error = await job({ id: model.id, reply }).then(
    () => null,
    (failure: Error) => failure,
  );
  return { name, seconds: (performance.now() - started) / 1000, replies, error };
}

function lineFor({ name, seconds, replies, error }: Trial): string {
  const [read, written] = (['read', 'written'] as const).map((way) =>
    sumBy(replies, ({ tokens }) => tokens[way]),
  );
  const outcome = `${name.padEnd(10)} ${error ? 'FAILED' : 'worked'} ${seconds.toFixed(1).padStart(6)} s`;
  const cost = `requests answered: ${replies.length}, tokens read: ${read}, written: ${written}`;
  return `${outcome}   ${cost}${error ? `\n${''.padEnd(10)} ${causeOf(error)}` : ''}`;
}

function causeOf(error: Error): string {
  if (!(error instanceof Outage)) return String(error.cause ?? error.message);
  const { reason, status, promptCutTo } = error.details;
  if (promptCutTo) return `The server read only ${promptCutTo} tokens of the prompt.`;
  if (status) return `HTTP ${status}`;
  return reason === 'slow' ? 'No whole reply came in time.' : 'No reply came.';
}

function adviceFor({ name, replies, error }: Trial): string[] {
  if (error instanceof Outage) return [adviceOnOutage(name, error.details)];
  if (replies.some(({ ending }) => ending === 'cutOff')) return [LIFT_LIMIT];
  return error ? [name === CONTEXT ? RAISE_CONTEXT : OTHER_MODEL] : [];
}

function adviceOnOutage(
  name: string,
  { reason, status, refusedFields = [], promptCutTo }: Outage['details'],
): string {
  if (refusedFields.length > 0)
    return `Remove ${refusedFields.join(' and ')} from AI_EXTRA_FIELDS. The endpoint refuses it.`;
  if (status === 404) return 'Check AI_MODEL, and that AI_BASE_URL stops before /chat/completions.';
  if (reason === 'misconfigured')
    return 'Check AI_API_KEY, and that its account has credit and may use this model.';
  if (reason === 'busy') return 'The provider is limiting requests. Raise the account’s rate limit or quota.';
  if (reason === 'slow')
    return 'Choose a faster model, or ask for less reasoning, as in AI_EXTRA_FIELDS=\'{"reasoning_effort":"low"}\'.';
  if (reason !== 'rejected') return 'Check AI_BASE_URL, and that the server is running.';
  return name === CONTEXT || promptCutTo
    ? RAISE_CONTEXT
    : 'Check AI_MODEL, AI_API_KEY and AI_EXTRA_FIELDS against the provider’s docs.';
}

/** Prints each job's result as it ends, and then what to change. True when nothing has to change. */
export async function checkModel(settings: ModelSettings, print: (line: string) => void): Promise<boolean> {
  const model = openAiModel(settings);
  const changes = new Set<string>();
  for (const [name, job] of Object.entries({ ...SAMPLE_JOBS, [CONTEXT]: readLongPrompt })) {
    const trial = await tryJob(name, job, model);
    print(lineFor(trial));
    adviceFor(trial).forEach((change) => changes.add(change));
  }
  if (changes.size > 0) {
    print(['\nTo change:', ...changes].join('\n- '));
    return false;
  }

  print('\nNothing has to change. Now trying optional fields, where a refusal does no harm.');
  const more = await fieldsWorthAdding(settings);
  if (Object.keys(more).length > 0) {
    const setting = `AI_EXTRA_FIELDS='${JSON.stringify({ ...settings.extraFields, ...more })}'`;
    print(`The endpoint also accepts fields that make its replies steadier:\n${setting}`);
  }
  return true;
}
