import { settingsForCommand } from '@stepwell/backend/model/environment';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { ableModel, TUTOR_REPLY } from '../../test/support/ableModel';
import { LESSON_BLOCKS } from '../../test/support/courseModel';
import { startModelServer } from '../../test/support/modelServer';
import { PROVIDERS } from '../../test/support/providers';
import { checkModel } from '../model/checkModel';
import { SAMPLE_JOBS } from '../model/sampleJobs';

const server = await startModelServer();
afterAll(server.close);
beforeEach(() => {
  server.reset();
  server.respondWith(ableModel());
});

describe.each(Object.keys(PROVIDERS))('with no extra fields, on a server that behaves as %s', (provider) => {
  beforeEach(() => server.behave({ provider }));
  afterEach(() => {
    const cut = server.requests.filter(({ text, body }) => !text.startsWith(body.messages[0].content));
    expect(cut.length, 'prompts that did not fit the context').toBe(0);
  });

  it('the tutor gives the answer alone', async () => {
    expect(await SAMPLE_JOBS.Tutor(server.model)).toBe(TUTOR_REPLY);
  });

  it('the marker marks at the first request', async () => {
    expect(await SAMPLE_JOBS.Marking(server.model)).toMatchObject({ score: 100 });
    expect(server.requests).toHaveLength(1);
  });

  it('the writer writes a lesson at the first request', async () => {
    expect(await SAMPLE_JOBS.Lesson(server.model)).toMatchObject(LESSON_BLOCKS);
    expect(server.requests).toHaveLength(1);
  });

  it('the writer writes a question and solves it again', async () => {
    expect(await SAMPLE_JOBS.Question(server.model)).toMatchObject({ prompt: 'What is 15% of 80?' });
    expect(server.requests).toHaveLength(2);
  });
});

describe('the model check', () => {
  async function check(provider, fields = {}) {
    server.behave({ provider });
    const lines = [];
    const settings = settingsForCommand({ ...server.env, AI_EXTRA_FIELDS: JSON.stringify(fields) });
    const sound = await checkModel(settings, (line) => lines.push(line));
    return { sound, report: lines.join('\n') };
  }

  it.each([
    ['openAiReasoning', ['response_format']],
    ['anthropic', ['temperature']],
    ['mistral', ['temperature', 'response_format']],
  ])('passes %s, and suggests %j, with which it passes again', async (provider, names) => {
    const { sound, report } = await check(provider);
    expect(sound).toBe(true);
    expect(report).toMatch(/^Marking +worked +\d+\.\d s .* tokens read: [1-9]\d+, written: [1-9]\d+$/m);
    const suggested = JSON.parse(/AI_EXTRA_FIELDS='(.*)'/.exec(report)[1]);
    expect(Object.keys(suggested)).toEqual(names);
    expect(await check(provider, suggested)).toMatchObject({ sound: true });
  });

  const strict = (schema) => ({
    response_format: { type: 'json_schema', json_schema: { strict: true, schema } },
  });
  it.each([
    ['openAiReasoning', { temperature: '<temperature>', seed: 1 }, 'Remove temperature from'],
    ['openAiReasoning', strict({ anyOf: [] }), 'Remove response_format from'],
    ['openAiReasoning', strict({ properties: { note: {} } }), 'Remove response_format from'],
    ['anthropic', { response_format: { type: 'json_object' } }, 'Remove response_format from'],
    ['mistral', { max_completion_tokens: '<maxTokens>' }, 'Remove max_completion_tokens from'],
    ['gemini', { max_tokens: 600 }, 'Reasoning counts against a token limit'],
    ['ollama', {}, 'OLLAMA_CONTEXT_LENGTH'],
  ])('fails %s with %j, and says "%s"', async (provider, fields, advice) => {
    expect(await check(provider, fields)).toEqual({ sound: false, report: expect.stringContaining(advice) });
  });

  it.each([
    [{ status: 401 }, 'Check AI_API_KEY'],
    [{ status: 404 }, 'Check AI_MODEL'],
    [{ status: 429 }, 'rate limit'],
    [{ status: 503 }, 'the server is running'],
    ['Hello.', 'a more able model'],
  ])('after %j, says "%s"', async (reply, advice) => {
    server.respondWith(() => reply);
    expect(await check('plain')).toEqual({ sound: false, report: expect.stringContaining(advice) });
  });
});
