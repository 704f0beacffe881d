import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { openAiModel } from '@stepwell/backend/model/openAiModel';
import { z } from 'zod';
import { completion, PROVIDERS, seenBy, type Provider } from './providers';

/** A string is the whole text of a normal reply. */
export type ScriptedReply =
  | string
  | { json: unknown; delayMs?: number }
  | { text: string; finish?: 'stop' | 'length' | 'content_filter'; delayMs?: number }
  | { refusal: string }
  | { status: number; headers?: Record<string, string> }
  | { stall: 'beforeHeaders' | 'midReply' };

const bodySchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
});

export interface ModelRequest {
  body: z.infer<typeof bodySchema>;
  /** Every message's content, joined. */
  text: string;
  path: string | undefined;
  authorization: string | undefined;
}

type Responder = (request: ModelRequest) => ScriptedReply | Promise<ScriptedReply>;

interface Behaviour {
  provider?: keyof typeof PROVIDERS;
  /** Each reply arrives piece by piece at this pace. */
  tokensPerSecond?: number;
}

const JSON_TYPE = { 'content-type': 'application/json' };
const providerOf = ({ provider = 'plain' }: Behaviour): Provider => PROVIDERS[provider];
const unscripted: Responder = () => ({ status: 500 });

/** A local server that speaks the chat completions API from a script, and the real adapter pointed at it. */
export async function startModelServer() {
  const requests: ModelRequest[] = [];
  const queue: ScriptedReply[] = [];
  let responder = unscripted;
  let behaviour: Behaviour = {};

  const server = createServer(async (incoming, response) => {
    const body = bodySchema.parse(await json(incoming));
    const provider = providerOf(behaviour);
    const text = seenBy(provider, body.messages.map(({ content }) => content).join('\n'));
    const request = { body, text, path: incoming.url, authorization: incoming.headers.authorization };
    requests.push(request);
    const refusal = provider.refuses?.(body);
    if (refusal) return sendJson(response, ...refusal);
    await send(response, request, behaviour, queue.shift() ?? (await responder(request)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  const settings = { baseUrl, model: 'test-model', apiKey: 'test-key' };

  return {
    settings,
    model: openAiModel(settings),
    env: { AI_BASE_URL: baseUrl, AI_MODEL: 'test-model', AI_API_KEY: 'test-key' },
    requests,
    /** Queues one reply for each coming request. */
    willReply(...replies: ScriptedReply[]) {
      queue.push(...replies);
    },
    /** Answers whenever the queue is empty. */
    respondWith(next: Responder) {
      responder = next;
    },
    /** Lasts until `reset`. */
    behave(next: Behaviour) {
      behaviour = next;
    },
    reset() {
      behaviour = {};
      requests.length = 0;
      queue.length = 0;
      responder = unscripted;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function send(
  response: ServerResponse,
  request: ModelRequest,
  behaviour: Behaviour,
  scripted: ScriptedReply,
): Promise<void> {
  const reply = typeof scripted === 'string' ? { text: scripted } : scripted;
  if ('status' in reply) {
    const error = { message: 'A scripted failure.', type: 'server_error' };
    // Unless the test gives headers, the adapter's one retry is told not to wait.
    return sendJson(response, reply.status, { error }, reply.headers ?? { 'retry-after-ms': '0' });
  }
  if ('stall' in reply) {
    if (reply.stall === 'midReply') response.writeHead(200, JSON_TYPE).write('{"choices":[');
    return;
  }
  if ('refusal' in reply) {
    const message = { role: 'assistant', content: null, ...reply };
    return sendJson(response, 200, { choices: [{ index: 0, message, finish_reason: 'stop' }] });
  }

  const text = 'json' in reply ? JSON.stringify(reply.json) : reply.text;
  const finish = ('finish' in reply && reply.finish) || 'stop';
  const body = completion(providerOf(behaviour), request.body, request.text, text, finish);
  await pause(reply.delayMs ?? 0);
  const written = body.usage.total_tokens - body.usage.prompt_tokens;
  await trickle(response, JSON.stringify(body), (written / (behaviour.tokensPerSecond ?? Infinity)) * 1000);
}

function sendJson(response: ServerResponse, status: number, body: unknown, headers = {}): void {
  response.writeHead(status, { ...JSON_TYPE, ...headers }).end(JSON.stringify(body));
}

async function trickle(response: ServerResponse, text: string, overMs: number): Promise<void> {
  const bytes = Buffer.from(text);
  const pieces = Math.ceil(overMs / 250);
  const size = Math.ceil(bytes.length / Math.max(pieces, 1));
  response.writeHead(200, JSON_TYPE);
  for (let sent = 0; sent < bytes.length && !response.destroyed; sent += size) {
    if (pieces > 0) await pause(overMs / pieces);
    response.write(bytes.subarray(sent, sent + size));
  }
  response.end();
}
