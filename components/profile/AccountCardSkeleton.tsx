import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Stack } from '@/components/ui/Stack';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';

export function AccountCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Stack>
          <Inline gap="md">
            <Skeleton width={88} height={88} radius={RADIUS.full} />
            <Stack fill gap="sm">
              <Skeleton width="60%" height={20} />
              <Skeleton width="75%" height={12} />
            </Stack>
          </Inline>
          <Skeleton height={MIN_TOUCH_TARGET} />
        </Stack>
      </Card>
    </SkeletonGroup>
  );
}
