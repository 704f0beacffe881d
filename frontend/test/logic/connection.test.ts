import { Failure } from '@stepwell/domain/core/failure';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openConnection } from '../../src/services/account/connection';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function connect() {
  const direct = {
    read: vi.fn(async () => null),
    write: vi.fn(),
    call: vi.fn().mockRejectedValue(new Failure('timeout', '')),
  };
  return { direct, ...openConnection('sam', direct, { watch: () => () => {} }) };
}

it('counts a connection that passes no data as offline, until it passes some', async () => {
  const { direct, server, online } = connect();
  direct.read.mockRejectedValueOnce(new Failure('timeout', ''));
  await expect(server.call()).rejects.toThrow();
  await vi.advanceTimersByTimeAsync(0);
  expect(online.get()).toBe(false);
  await vi.advanceTimersByTimeAsync(5000);
  expect(online.get()).toBe(true);
});

it('stays online when only one function is slow', async () => {
  const { server, online } = connect();
  await expect(server.call()).rejects.toThrow();
  await vi.advanceTimersByTimeAsync(0);
  expect(online.get()).toBe(true);
});

it('waits for a long request while the server can be reached, and gives it up once it cannot', async () => {
  const { direct, server } = connect();
  direct.call.mockReturnValue(new Promise(() => {}));
  const failed = vi.fn();
  void server.call().catch(failed);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(failed).not.toHaveBeenCalled();
  direct.read.mockRejectedValue(new Failure('timeout', ''));
  await vi.advanceTimersByTimeAsync(10_000);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'offline' }));
});

it('sends nothing once its account has signed out', async () => {
  const { direct, server, close } = connect();
  close();
  await expect(server.write('users/sam/sessionLogs/a', {})).rejects.toMatchObject({ kind: 'signedOut' });
  expect(direct.write).not.toHaveBeenCalled();
});
