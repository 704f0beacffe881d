import type { AccountPorts } from '@stepwell/backend/account/ports';
import type { Caller } from '@stepwell/backend/core/endpoint';
import { z } from 'zod';

const rowsSchema = z.array(
  z.object({ document: z.object({ name: z.string(), fields: z.unknown().optional() }).optional() }),
);

/** Every document in the database, at any depth. The Admin SDK cannot ask for that without naming a collection. */
async function everyDocument(projectId: string) {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const reply = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return rowsSchema
    .parse(await reply.json())
    .flatMap(({ document }) =>
      document ? { path: document.name.slice(root.length + 1), text: JSON.stringify(document) } : [],
    );
}

/** The path of each document and file that has this person's uid or email anywhere in its name or content. */
export async function tracesOf({ files, auth }: AccountPorts, { uid, email }: Caller): Promise<string[]> {
  const stored = (await files.list('')).map(async (path) => ({
    path: `file:${path}`,
    // Another test may remove its own file between the listing and the reading.
    text: `${path} ${await files.read(path).catch(() => '')}`,
  }));
  return [...(await everyDocument(auth.app.options.projectId ?? '')), ...(await Promise.all(stored))]
    .filter(({ text }) => text.includes(uid) || text.includes(email))
    .map(({ path }) => path);
}
