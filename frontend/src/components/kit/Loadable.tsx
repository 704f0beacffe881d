import { isFailure } from '@stepwell/domain/core/failure';
import type { ReactNode } from 'react';
import type { Loading } from '../../utils/loading';
import { Announced } from './Announced';
import { BeingWritten } from './BeingWritten';
import { EmptyState } from './EmptyState';
import { messageOf } from './Notice';
import { Skeleton } from './Skeleton';

interface WaitingProps {
  source: Loading<unknown>;
  /** The heights of the skeleton's blocks. */
  skeleton?: number[];
}

/** What stands in for data that is not here: a skeleton, how its writing is going, or why it could not be fetched. */
export function Waiting({ source: { error, refetch, writing }, skeleton }: WaitingProps) {
  if (!error) return writing ? <BeingWritten progress={writing} /> : <Skeleton heights={skeleton} />;
  const look = isFailure(error, 'offline')
    ? ({ icon: 'cloud-offline', hue: 'neutral', title: 'You are offline' } as const)
    : ({ icon: 'alert-circle', hue: 'amber', title: 'That did not load' } as const);
  const retry = isFailure(error, 'notFound') ? undefined : { label: 'Try again', onPress: refetch };
  return (
    <Announced message={messageOf(error)}>
      <EmptyState {...look} message={messageOf(error)} action={retry} />
    </Announced>
  );
}

export function Loadable<T>({
  source,
  skeleton,
  children,
}: WaitingProps & { source: Loading<T>; children: (data: T) => ReactNode }) {
  return source.data === undefined ? <Waiting source={source} skeleton={skeleton} /> : children(source.data);
}
