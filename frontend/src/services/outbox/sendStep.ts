import { Failure, isFailure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import type { Clocks } from '@stepwell/domain/sync/clock';
import { z } from 'zod';
import type { DeviceStore, FileStorage, Server } from '../services';
import { ownPath, type Step, type WriteStep } from './item';
import { merged } from './overlay';
import { stepWriter } from './writeStep';

interface SenderPorts {
  uid: string;
  server: Server;
  store: DeviceStore;
  files: FileStorage;
  readClocks: () => Promise<Clocks>;
  onUploadProgress: (storagePath: string, share: number) => void;
}

export function stepSender({ uid, server, store, files, readClocks, onUploadProgress }: SenderPorts) {
  const writeStep = stepWriter(uid, server, readClocks);

  // When a reply is lost, the rules may refuse the repeat. Work that is already stored counts as sent.
  async function write(step: WriteStep, madeAt: number | null) {
    const { type, path, data } = step;
    try {
      await writeStep(step, madeAt);
    } catch (error) {
      // Later work must wait too: the server refuses a quiz attempt that overtakes the one before it.
      if (isFailure(error, 'timeout', 'unavailable'))
        throw new Failure('offline', MESSAGES.offline, { cause: error });
      if (!isFailure(error, 'forbidden')) throw error;
      // An owner can always read, so a second refusal is about the sign-in and not about this work.
      const stored = await server.read(ownPath(uid, path)).catch((cause) => {
        throw isFailure(cause, 'forbidden')
          ? new Failure('signedOut', MESSAGES.signInAgain, { cause })
          : cause;
      });
      const unchanged = JSON.stringify(merged(stored, data)) === JSON.stringify(stored);
      if (stored && (type === 'create' || unchanged)) return;
      throw new Failure(
        'forbidden',
        'Stepwell did not accept this change. It may clash with one made on another device.',
      );
    }
  }

  return async function send(step: Step, madeAt: number | null): Promise<void> {
    switch (step.type) {
      case 'create':
      case 'merge':
        return write(step, madeAt);
      case 'call': {
        const { name, timeoutSeconds } = step;
        await server.call({ name, timeoutSeconds, input: z.unknown(), output: z.unknown() }, step.input);
        return;
      }
      case 'upload': {
        const uri = await store.fileUri(step.folder, step.name);
        if (!uri)
          throw new Failure('notFound', 'That file is no longer on this device. Please add it again.');
        return files.upload(step.storagePath, { uri, mime: step.mime }, (share) =>
          onUploadProgress(step.storagePath, share),
        );
      }
    }
  };
}
