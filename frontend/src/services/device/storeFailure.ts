import { Failure } from '@stepwell/domain/core/failure';

export function couldNotSave(cause: unknown): never {
  throw new Failure('limit', 'Stepwell could not save to this device. Free some space, then try again.', {
    cause,
  });
}
