import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/theme';

import { Inline } from './Inline';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Inline gap="md">
        <Skeleton width={56} height={56} radius={RADIUS.full} />
        <Stack fill gap="sm">
          <Skeleton width="65%" height={20} />
          <Skeleton width="40%" height={12} />
        </Stack>
      </Inline>
      <Skeleton height={100} radius={RADIUS.card} />
      <Skeleton width="35%" height={20} />
      <Skeleton height={64} radius={RADIUS.control} />
      <Skeleton height={64} radius={RADIUS.control} />
    </SkeletonGroup>
  );
}
