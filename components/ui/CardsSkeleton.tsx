import type { ReactElement } from 'react';

import { Card } from './Card';
import { Inline } from './Inline';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

interface CardsSkeletonProps {
  count?: number;
}

export function CardsSkeleton({ count = 4 }: CardsSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Stack>
            <Skeleton width="70%" height={20} />
            <Skeleton width="90%" height={12} />
            <Inline justify="space-between">
              <Skeleton width="25%" height={12} />
              <Skeleton width="35%" height={18} />
            </Inline>
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
