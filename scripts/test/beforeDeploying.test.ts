import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { afterAll, afterEach, beforeEach, expect, it, vi } from 'vitest';
import { readSettings } from '../../frontend/src/services/firebase/settings';
import { checkBeforeDeploying } from '../release/beforeDeploying';
import { REQUIRED_SETTINGS } from '../release/settings';

const ROLE = 'roles/firebaserules.firestoreServiceAgent';
const STORAGE = 'serviceAccount:service-415104041262@gcp-sa-firebasestorage.iam.gserviceaccount.com';
const SETTINGS = {
  ...Object.fromEntries(REQUIRED_SETTINGS.map((name) => [name, 'demo-college'])),
  EXPO_PUBLIC_OPERATOR_EMAIL: 'help@example.test',
};

let bindings;
const succeeds = vi.fn();
beforeEach(() => {
  bindings = [{ role: ROLE, members: [STORAGE] }];
  succeeds.mockReset().mockResolvedValue(true);
});
afterEach(() => vi.unstubAllEnvs());

// Resource Manager's projects.get and projects.getIamPolicy, as its reference gives them.
const server = createServer(({ method, url, headers }, response) => {
  const reply = {
    'GET /v1/projects/demo-college': { projectId: 'demo-college', projectNumber: '415104041262' },
    'POST /v1/projects/demo-college:getIamPolicy': { version: 1, etag: 'BwWKmjvelug=', bindings },
  }[`${method} ${url}`];
  const allowed = reply && headers.authorization === 'Bearer owner';
  const error = { code: 403, message: 'The caller does not have permission', status: 'PERMISSION_DENIED' };
  response.writeHead(allowed ? 200 : 403).end(JSON.stringify(allowed ? reply : { error }));
}).listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => void server.close());

const check = (changes = {}, accessToken = async () => 'owner') =>
  checkBeforeDeploying(
    { ...SETTINGS, ...changes },
    { succeeds, resourceManager: { address: `http://127.0.0.1:${server.address().port}`, accessToken } },
  );

it('lets a deploy go ahead only once the Storage rules tests pass', async () => {
  await check();
  expect(succeeds).toHaveBeenCalledExactlyOnceWith(['npm', 'run', 'test:storage']);
  succeeds.mockResolvedValue(false);
  await expect(check()).rejects.toThrow('nothing was deployed');
});

it.each([
  [undefined],
  [[{ role: ROLE, members: ['user:owner@example.test'] }]],
  [[{ role: 'roles/firebasestorage.serviceAgent', members: [STORAGE] }]],
  [[{ role: `${ROLE}_withcond_2b17cc25`, members: [STORAGE] }]],
])('gives the command that grants the role, when the policy is %j', async (policy) => {
  bindings = policy;
  await expect(check()).rejects.toThrow(
    `add-iam-policy-binding demo-college --member=${STORAGE} --role=${ROLE}`,
  );
});

it('stops when the roles cannot be read', async () => {
  await expect(check({}, async () => 'stranger')).rejects.toThrow(/403.*does not have permission/);
  await expect(check({}, () => Promise.reject(new Error()))).rejects.toThrow('application-default login');
});

it('needs an operator whom learners can write to', async () => {
  await expect(check({ EXPO_PUBLIC_OPERATOR_NAME: ' ' })).rejects.toThrow('Set EXPO_PUBLIC_OPERATOR_NAME');
  await expect(check({ EXPO_PUBLIC_OPERATOR_EMAIL: 'the office' })).rejects.toThrow('one email address');
});

it.each(['AI_DAILY_CAP', 'AI_WRITING_JOBS', 'FUNCTIONS_MAX_INSTANCES'])(
  'refuses a bad %s, with which no function would start',
  (name) => expect(check({ [name]: 'eight' })).rejects.toThrow(`${name} must be a whole number`),
);

it('requires just the settings that the app does', () => {
  for (const name of REQUIRED_SETTINGS) vi.stubEnv(name, '');
  expect(readSettings().missing.toSorted()).toEqual(REQUIRED_SETTINGS.toSorted());
});

it('gives Metro another cache when a public setting changes, and only then', () => {
  const require = createRequire(import.meta.url);
  const path = require.resolve('../../frontend/metro.config');
  function cacheWith(name, value) {
    vi.stubEnv(name, value);
    delete require.cache[path];
    return require(path).cacheVersion;
  }
  const first = cacheWith('EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'staging');
  expect(cacheWith('AI_MODEL', 'another')).toBe(first);
  expect(cacheWith('EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'live')).not.toBe(first);
});
