import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Stack } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';

import { COVER_SIZE } from './ClubSummary';

export function ClubListingSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_item, index) => (
        <Card key={index}>
          <Inline gap="md">
            <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={RADIUS.control} />
            <Stack fill>
              <Skeleton width="75%" height={20} />
              <Skeleton />
              <Skeleton width="45%" />
            </Stack>
          </Inline>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
