// The list comes from the functions that are served, so a new callable is tested as soon as it exists.
import { ENDPOINTS } from '@stepwell/backend/endpoints';
import { DEFAULT_TIMEOUT_SECONDS } from '@stepwell/domain/core/callable';
import { DEFAULT_REGION } from '@stepwell/domain/core/region';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { emulatorAdmin } from '../../dev/emulators/admin';
import { LOOPBACK, PORTS, PROJECT_ID } from '../../dev/emulators/settings';
import { devPorts } from '../../dev/functions/ports';

const ports = devPorts(emulatorAdmin().app, {});
const endpoints = await Promise.all(
  Object.entries(ENDPOINTS).map(async ([name, { load }]) => [name, (await load())(ports)]),
);
const caller = { uid: 'nobody', email: '', signedInAt: Date.now() };

/** The places in a JSON Schema that would take input of any size. */
function unbounded(schema, place = 'input') {
  const fixed =
    schema.enum || 'const' in schema || schema.format || /\{\d+(,\d+)?\}\$$/.test(schema.pattern ?? '');
  const open = {
    string: !fixed && schema.maxLength === undefined,
    array: schema.maxItems === undefined && !schema.prefixItems,
    object: Boolean(schema.additionalProperties),
  }[schema.type];
  const inner = [
    ...Object.entries(schema.properties ?? {}).map(([name, field]) => [field, `${place}.${name}`]),
    ...[schema.items ?? [], schema.anyOf ?? [], schema.oneOf ?? []].flat().map((option) => [option, place]),
  ];
  return [
    ...(open || Object.keys(schema).length === 0 ? [place] : []),
    ...inner.flatMap(([field, at]) => unbounded(field, at)),
  ];
}

it('would notice a field with no limit', () => {
  const loose = z.object({ id: z.string().max(9), notes: z.array(z.string()), extra: z.unknown() });
  expect(unbounded(z.toJSONSchema(loose))).toEqual(['input.notes', 'input.notes', 'input.extra']);
});

describe.each(endpoints)('%s', (name, { callable, run }) => {
  const contract = z.toJSONSchema(callable.input, { io: 'input' });

  it('is listed with the name and the wait of its contract', () => {
    expect(callable).toMatchObject({
      name,
      timeoutSeconds: ENDPOINTS[name].waitSeconds ?? DEFAULT_TIMEOUT_SECONDS,
    });
  });

  it('refuses a stranger', async () => {
    const reply = await fetch(
      `http://${LOOPBACK}:${PORTS.functions}/${PROJECT_ID}/${DEFAULT_REGION}/${name}`,
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: '{"data":{}}',
      },
    );
    expect([reply.status, (await reply.json()).error.details.kind]).toEqual([401, 'signedOut']);
  });

  it('refuses malformed input', async () => {
    for (const input of [null, 'text', [1], { unknownField: true }]) {
      await expect(run(caller, input)).rejects.toMatchObject({
        kind: 'invalid',
        message: expect.stringContaining('not valid'),
      });
    }
  });

  it('states a limit for every field, and refuses input past it', async () => {
    expect(unbounded(contract)).toEqual([]);
    for (const { properties } of contract.oneOf ?? contract.anyOf ?? [contract]) {
      const huge = (field) =>
        field.const ?? (field.type === 'array' ? Array(20_000).fill('a') : 'a'.repeat(1_000_000));
      const fields = Object.entries(properties ?? {});
      if (fields.every(([, field]) => 'const' in field)) continue;
      await expect(
        run(caller, Object.fromEntries(fields.map(([key, field]) => [key, huge(field)]))),
      ).rejects.toMatchObject({ kind: 'invalid' });
    }
  });
});
