import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { RADIUS } from '@/constants/theme';

export function FactListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="45%" height={24} />
      <Skeleton height={200} radius={RADIUS.card} />
      <Skeleton width="35%" height={24} />
      <Skeleton height={180} radius={RADIUS.card} />
    </SkeletonGroup>
  );
}
