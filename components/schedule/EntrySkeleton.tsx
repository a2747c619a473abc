import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { RADIUS } from '@/constants/theme';

const ROW_COUNT = 4;

/** A summary card over rows, as on the screens of a session, a lesson and a package. */
export function EntrySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={104} radius={RADIUS.card} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={58} radius={RADIUS.control} />
      ))}
    </SkeletonGroup>
  );
}
