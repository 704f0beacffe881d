import { HOUR_MS } from '@stepwell/domain/core/dates';
import { isFailure } from '@stepwell/domain/core/failure';
import { CLOSE_ENOUGH_MS, readClock, type Clocks } from '@stepwell/domain/sync/clock';
import type { Server } from '../services';

/** Gives the time by both clocks. It asks the server again once the device's clock has moved an hour, either way. */
export function clockReader(server: Pick<Server, 'call'>, deviceNow = () => Date.now()) {
  let known = { askedAt: -Infinity, behindBy: 0 };

  return async function readClocks(): Promise<Clocks> {
    try {
      if (Math.abs(deviceNow() - known.askedAt) > HOUR_MS) {
        const { now } = await server.call(readClock, {});
        const askedAt = deviceNow();
        known = { askedAt, behindBy: Math.abs(now - askedAt) > CLOSE_ENOUGH_MS ? now - askedAt : 0 };
      }
    } catch (error) {
      // Nearly every clock is right, so work does not wait for a function that is down.
      if (!isFailure(error, 'unavailable')) throw error;
    }
    const device = deviceNow();
    return { device, server: device + known.behindBy };
  };
}
