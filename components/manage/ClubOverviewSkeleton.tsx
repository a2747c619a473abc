import type { ReactElement } from 'react';

import { Inline } from '@/components/ui/Inline';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Stack } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';

const STAT_TILE_COUNT = 3;

export function ClubOverviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Inline>
        {Array.from({ length: STAT_TILE_COUNT }, (_, index) => (
          <Stack key={index} fill>
            <Skeleton height={90} radius={RADIUS.control} />
          </Stack>
        ))}
      </Inline>
      <Skeleton width="30%" height={24} />
      <Skeleton height={134} radius={RADIUS.card} />
      <Skeleton height={76} radius={RADIUS.card} />
      <Skeleton height={76} radius={RADIUS.card} />
    </SkeletonGroup>
  );
}
