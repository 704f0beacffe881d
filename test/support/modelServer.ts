import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { openAiModel } from '@stepwell/backend/model/openAiModel';
import { z } from 'zod';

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

const unscripted: Responder = () => ({ status: 500 });

/** A local server that speaks the chat completions API from a script, and the real adapter pointed at it. */
export async function startModelServer() {
  const requests: ModelRequest[] = [];
  const queue: ScriptedReply[] = [];
  let responder = unscripted;

  const server = createServer(async (incoming, response) => {
    const body = bodySchema.parse(await json(incoming));
    const text = body.messages.map(({ content }) => content).join('\n');
    const request = { body, text, path: incoming.url, authorization: incoming.headers.authorization };
    requests.push(request);
    await send(response, queue.shift() ?? (await responder(request)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    model: openAiModel({ baseUrl, model: 'test-model', apiKey: 'test-key' }),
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
    reset() {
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

async function send(response: ServerResponse, reply: ScriptedReply): Promise<void> {
  if (typeof reply === 'string') return send(response, { text: reply });
  if ('json' in reply) return send(response, { text: JSON.stringify(reply.json), delayMs: reply.delayMs });
  if ('status' in reply) {
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(JSON.stringify({ error: { message: 'A scripted failure.', type: 'server_error' } }));
    return;
  }
  if ('stall' in reply && reply.stall === 'beforeHeaders') return;
  if ('text' in reply) await pause(reply.delayMs ?? 0);

  response.writeHead(200, { 'content-type': 'application/json' });
  if ('stall' in reply) {
    response.write('{"choices":[');
    return;
  }
  const finish = ('text' in reply && reply.finish) || 'stop';
  const message = {
    role: 'assistant',
    content: null,
    ...('text' in reply ? { content: reply.text } : reply),
  };
  response.end(JSON.stringify({ choices: [{ index: 0, message, finish_reason: finish }] }));
}
