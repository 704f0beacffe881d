// The real handlers over the emulated database. Only JSON passes between this file and the app.
import { ENDPOINTS } from '@stepwell/backend/endpoints';
import type { Query } from 'firebase-admin/firestore';
import type { ListQuery } from '../../src/services/services';
import { ports } from './scenes';

export * from './scenes';

const endpoints = Object.fromEntries(
  Object.entries(ENDPOINTS).map(([name, { load }]) => [name, load().then((make) => make(ports))]),
);

const REQUESTS = {
  call: async (caller, name, input) => (await endpoints[name]).run(caller, input),
  read: async (path) => (await ports.db.doc(path).get()).data() ?? null,
  write: async (path, data) => void (await ports.db.doc(path).set(data, { merge: true })),
  async list(path, { where = {}, newestBy, limit }: ListQuery) {
    let query: Query = ports.db.collection(path).limit(limit);
    for (const [field, values] of Object.entries(where)) query = query.where(field, 'in', values);
    const { docs } = await (newestBy ? query.orderBy(newestBy, 'desc') : query).get();
    return Object.fromEntries(docs.map((document) => [document.id, document.data()]));
  },
};

export async function serve(request: string): Promise<string> {
  const [name, ...values] = JSON.parse(request);
  return JSON.stringify({ reply: await REQUESTS[name](...values) });
}
