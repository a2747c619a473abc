import type { ReactElement } from 'react';

import { Inline } from '@/components/ui/Inline';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { RADIUS } from '@/constants/theme';

export function FinanceSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Inline justify="space-between">
        <Skeleton width="46%" height={58} />
        <Skeleton width="46%" height={58} />
      </Inline>
      <Skeleton height={100} radius={RADIUS.card} />
      <Skeleton width="30%" height={22} />
      <Skeleton height={68} radius={RADIUS.control} />
      <Skeleton height={68} radius={RADIUS.control} />
    </SkeletonGroup>
  );
}
