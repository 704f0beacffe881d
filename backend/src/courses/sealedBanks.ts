import { Failure } from '@stepwell/domain/core/failure';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import type { PartKey, PartOf } from '@stepwell/domain/courses/part';
import { templatesIn } from '@stepwell/domain/courses/pools';
import { canWrite, type CoursePorts } from './author';
import { fewestSealed } from './questionSlots';
import { requestParts } from './requestParts';
import { partRef } from './store';

const TOO_FEW =
  'This quiz has too few questions to be a fair test, and Stepwell cannot add more now. This has not used a try. Your lessons stay open. Please tell your manager.';

/** A template gives new numbers at every try. */
const isTooSmall = (bank: PartOf<'sealed'> | null | undefined, fewest: number) =>
  !!bank && bank.questions.length < fewest && templatesIn(bank, 'sealed').length === 0;

/**
 * A quiz's sealed questions, once there are enough to defeat a guesser. A bank that 1.0.0 wrote, or that has lost
 * withdrawn questions, can be smaller. It then counts as unfinished until it has been topped up.
 */
export async function requestSealedBanks(
  ports: CoursePorts,
  uid: string,
  { outline, conceptIds, ahead }: { outline: CourseOutline; conceptIds: string[]; ahead?: boolean },
) {
  const keys = conceptIds.map((id): PartKey<'sealed'> => ({ kind: 'sealed', id }));
  const request = () => requestParts(ports, uid, { courseId: outline.id, keys, ahead });
  const delivery = await request();
  const small = keys.filter(({ id }, place) => isTooSmall(delivery.parts[place], fewestSealed(outline, id)));
  if (small.length === 0) return delivery;
  if (!canWrite(ports, outline)) throw new Failure('conflict', TOO_FEW);
  await Promise.all(small.map((key) => partRef(ports.db, outline.id, key).update({ unfinished: true })));
  return request();
}
