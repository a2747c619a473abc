import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/theme';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="35%" height={20} />
      <Skeleton height={170} radius={RADIUS.card} />
      <Skeleton width="35%" height={20} />
      <Skeleton height={64} radius={RADIUS.control} />
      <Skeleton height={64} radius={RADIUS.control} />
    </SkeletonGroup>
  );
}
